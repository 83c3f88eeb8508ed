import { createFakeFileAccess } from '@test/support/fake-file-access';
import { exportText, exportTexts, readPlan } from '@test/support/import-export';
import { buildCircle, buildMarker } from '@test/support/item-builders';

import { MAX_FILE_BYTE_COUNT, MAX_FILE_ITEM_COUNT } from '../file-limits';
import { createExportRequest } from './export-requests';
import { writeExportFiles } from './write-export-files';

const request = createExportRequest([buildMarker()], 'csv');

it('restores a backup of 100,000 items, and adds none a second time', async () => {
  const items = Array.from({ length: 100_000 }, (_, index) =>
    (index % 2 ? buildMarker : buildCircle)({ label: `Site ${index}` })
  );
  const [backup = '', ...otherFiles] = await exportTexts(items, 'backup');

  const firstPlan = await readPlan(backup);
  const secondPlan = await readPlan(backup, firstPlan.items);

  expect(otherFiles).toHaveLength(0);
  expect(JSON.stringify(firstPlan.items.map(sortFields))).toBe(
    JSON.stringify(items.map(sortFields))
  );
  expect(secondPlan.items).toHaveLength(0);
  expect(secondPlan.skips).toMatchObject([{ count: 100_000 }]);
}, 180_000);

it('continues in a second file past the item limit of an import', async () => {
  const items = Array(MAX_FILE_ITEM_COUNT + 1).fill(buildMarker());

  const texts = await exportTexts(items, 'backup');

  expect(texts.map((text) => JSON.parse(text).features.length)).toEqual([
    MAX_FILE_ITEM_COUNT,
    1,
  ]);
});

it('keeps each file within the byte limit of an import', async () => {
  const circle = buildCircle({ label: '語'.repeat(40) });
  const items = Array(MAX_FILE_ITEM_COUNT).fill(circle);

  const texts = await exportTexts(items, 'backup');

  expect(texts).toHaveLength(2);
  expect(Buffer.byteLength(texts[0])).toBeLessThanOrEqual(MAX_FILE_BYTE_COUNT);
});

it('deletes the files of the previous export', async () => {
  const fileAccess = createFakeFileAccess();

  await writeExportFiles(fileAccess, request);
  await writeExportFiles(fileAccess, request);

  expect(fileAccess.exportFiles).toHaveLength(1);
});

it('leaves no file when cancelled', async () => {
  const fileAccess = createFakeFileAccess();
  const signal = AbortSignal.abort();

  expect(await writeExportFiles(fileAccess, request, { signal })).toEqual([]);
  expect(fileAccess.exportFiles).toEqual([]);
});

it('writes a backup circle as a Point with its radius in metres', async () => {
  const circle = buildCircle({ radiusValue: '2', unit: 'mi' });

  const { features } = JSON.parse(await exportText([circle], 'backup'));

  expect(features).toMatchObject([
    { geometry: { type: 'Point' }, properties: { radius: 3218.688 } },
  ]);
});

it.each(['=1+1', '+1', '-1', '@A1'])(
  'neutralises the CSV label %s',
  async (label) => {
    const text = await exportText([buildMarker({ label })], 'csv');

    expect(text).toContain(`\r\n"'${label}",51.5,-0.12,`);
  }
);

it.each(['kml', 'gpx'] as const)('escapes a label in %s', async (format) => {
  const marker = buildMarker({ label: '<b>A & B\u0007</b>' });

  expect(await exportText([marker], format)).toContain(
    '<name>&lt;b&gt;A &amp; B &lt;/b&gt;</name>'
  );
});

function sortFields(item: object) {
  return Object.entries(item).sort(([a], [b]) => (a < b ? -1 : 1));
}
