import {
  exportText,
  readDescriptions,
  readError,
  readPlan,
  readSkips,
} from '@test/support/import-export';
import { buildCircle } from '@test/support/item-builders';
import { circle, ellipse, transformTranslate } from '@turf/turf';

import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const CENTER = [2.25, 48.5];
const POINT = { type: 'Point', coordinates: CENTER };

const createFeature = (geometry: object | null, properties: object = {}) => ({
  type: 'Feature',
  geometry,
  properties,
});
const writeCollection = (features: unknown[], members = {}) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...members }, null, 1);

it.each([
  ['a bare geometry', POINT, 'null @ 48.5, 2.25'],
  ['a title', createFeature(POINT, { title: 'Pin' }), 'Pin @ 48.5, 2.25'],
  [
    'a radius in metres',
    createFeature(POINT, { name: 'Zone', radius: 1234.4 }),
    'Zone @ 48.5, 2.25 1.234 km',
  ],
  [
    'a radius with a unit',
    createFeature(POINT, { radius: '5', unit: 'miles' }),
    'null @ 48.5, 2.25 5 mi',
  ],
  [
    'a Terra Draw circle',
    circle(CENTER, 3, { steps: 8, properties: { radiusKilometers: 3 } }),
    'null @ 48.5, 2.25 3 km',
  ],
  [
    'a geojson.io circle',
    circle(CENTER, 3, {
      steps: 8,
      properties: { '@circle': { center: CENTER } },
    }),
    'null @ 48.5, 2.25 3 km',
  ],
  ['a polygon that fits a circle', circle(CENTER, 3), 'null @ 48.5, 2.25 3 km'],
])('reads %s', async (_description, value, expected) => {
  expect(await readDescriptions(JSON.stringify(value))).toEqual([expected]);
});

it('reads each point of a MultiPoint in the nearest swatch', async () => {
  const geometry = { type: 'MultiPoint', coordinates: [CENTER, [1, 2]] };
  const feature = createFeature(geometry, { 'marker-color': '#0000ff' });

  expect((await readPlan(writeCollection([feature]))).items).toMatchObject([
    { lat: 48.5, color: SWATCH_COLORS.blue },
    { lat: 2, color: SWATCH_COLORS.blue },
  ]);
});

it('counts each feature that it does not import', async () => {
  const text = writeCollection([
    createFeature({ type: 'LineString', coordinates: [CENTER, [1, 2]] }),
    circle(CENTER, 3, { steps: 4 }),
    ellipse(CENTER, 3, 3.1, {}),
    createFeature(null),
    null,
    createFeature({ type: 'Point', coordinates: [500000, 4649776] }),
    createFeature({ type: 'Point', coordinates: [null, 2] }),
    createFeature(POINT, { radius: 'wide' }),
  ]);

  expect(await readSkips(text)).toEqual({
    track: [1],
    shape: [2, 3],
    noPosition: [4, 5],
    outOfRange: [6],
    invalidPosition: [7],
    invalidRadius: [8],
  });
});

it('follows an exported polygon that another tool has moved', async () => {
  const text = await exportText([buildCircle()], 'geojson');
  const moved = transformTranslate(JSON.parse(text), 10, 90);

  const { items } = await readPlan(JSON.stringify(moved));

  expect(items).toMatchObject([
    { centerLng: expect.closeTo(0.024, 2), radiusValue: '2' },
  ]);
});

it('reads features whose properties look like feature boundaries', async () => {
  const parts = Array(20).fill({ id: 1 });
  const features = Array(500).fill(createFeature(POINT, { parts }));

  expect((await readPlan(writeCollection(features))).markerCount).toBe(500);
});

it('refuses a projected coordinate system', async () => {
  const crs = { type: 'name', properties: { name: 'EPSG:3857' } };

  expect(await readError(writeCollection([POINT], { crs }))).toEqual({
    key: 'import.error.crs',
    params: { name: 'EPSG:3857' },
  });
});
