import { exportText, readPlan } from '@test/support/import-export';
import { buildCircle, buildMarker } from '@test/support/item-builders';
import fc from 'fast-check';

import {
  MAX_RADIUS_BY_UNIT,
  RADIUS_UNITS,
} from '@/features/map/domain/models/radius';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

import { replaceControlCharacters } from './label-text';

const FORMATS = ['backup', 'geojson', 'kml', 'csv', 'gpx'] as const;
const SYNTAX_TOKENS = [
  ...`'"=+-@,;|&<>\\ a1é😀`,
  ']]>',
  '<!--',
  '&amp;',
  '</Placemark>',
  '},{"id"',
  'lat',
  'lon',
  '1.5',
];

const createDegrees = (limit: number) =>
  fc.oneof(
    fc.double({ min: -limit, max: limit, noNaN: true }).map((x) => x + 0),
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((x) => x / 1e6),
    fc.integer({ min: -limit, max: limit })
  );
const label = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 10 }),
    fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS), maxLength: 8 })
  )
  .filter((text) => text.length <= 40)
  .map((text) => replaceControlCharacters(text) || null);
const timestamp = fc
  .integer({ min: 0, max: 4e12 })
  .map((time) => new Date(time).toISOString());
const commonFields = {
  id: fc.uuid(),
  label,
  color: fc.constantFrom(...Object.values(SWATCH_COLORS)),
  createdAt: timestamp,
  updatedAt: timestamp,
};
const marker = fc
  .record({ ...commonFields, lat: createDegrees(90), lng: createDegrees(180) })
  .map(buildMarker);
const circle = fc
  .constantFrom(...RADIUS_UNITS)
  .chain((unit) =>
    fc.record({
      ...commonFields,
      centerLat: createDegrees(90),
      centerLng: createDegrees(180),
      unit: fc.constant(unit),
      radiusValue: fc
        .integer({ min: 1, max: MAX_RADIUS_BY_UNIT[unit] * 1000 })
        .map((thousandths) => String(thousandths / 1000)),
      zIndex: fc.nat(1_000_000),
    })
  )
  .map(buildCircle);
const items = fc.uniqueArray(fc.oneof(marker, circle), {
  minLength: 1,
  maxLength: 8,
  selector: ({ id }) => id,
});

describe.each(FORMATS)('%s', (format) => {
  it('restores every field of the exported items', async () => {
    await fc.assert(
      fc.asyncProperty(items, async (expectedItems) => {
        const plan = await readPlan(await exportText(expectedItems, format));

        expect(plan).toMatchObject({ skips: [], changes: [] });
        expect(plan.items).toEqual(expectedItems);
      }),
      { seed: 20260109, numRuns: 200 }
    );
  });

  it('skips and counts items that are already saved', async () => {
    const [saved, unsaved] = [buildCircle(), buildMarker()];
    const text = await exportText([saved, unsaved], format);

    const plan = await readPlan(text, [{ ...saved, label: 'Edited' }]);

    expect(plan.items).toEqual([unsaved]);
    expect(plan.skips).toMatchObject([{ reason: 'alreadySaved', count: 1 }]);
  });

  it('imports a following circle as a fixed one', async () => {
    const following = buildCircle({ followsLocation: true });

    const plan = await readPlan(await exportText([following], format));

    expect(plan.items).toEqual([{ ...following, followsLocation: false }]);
  });

  it('restores a file that spans many parser chunks', async () => {
    const expectedItems = fc
      .sample(marker, { seed: 7, numRuns: 1500 })
      .map((item) => ({ ...item, id: buildMarker().id }));

    const plan = await readPlan(await exportText(expectedItems, format));

    expect(plan.items).toEqual(expectedItems);
  });
});
