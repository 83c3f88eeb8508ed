import {
  buildImportContext,
  describeItem,
  readPreview,
} from '@test/support/import-export';

import { getOpenChoice } from '../import-plan';
import { replanTable } from '../read-import-file';
import { chooseColumn } from './choose-column';
import type { ColumnRole } from './table';

async function readWithColumns(
  text: string,
  selections: [ColumnRole, number][]
) {
  const { table, choices } = (await readPreview(text)).tableSetup!;
  const nextChoices = selections.reduce(
    (current, [role, index]) => chooseColumn(table, current, role, index),
    choices
  );
  const result = await replanTable(table, nextChoices, buildImportContext());
  return result._unsafeUnwrap().plan.items.map(describeItem);
}

it.each([
  ['unnamed', 'Shop,48.85,2.29\nDock,-33.85,151.2'],
  ['unnamed', 'name,a,b\nShop,48.85,2.29'],
  ['several', 'from_lat,from_lon,to_lat,to_lon\n1,2,3,4'],
])('plans nothing while the columns are %s', async (question, text) => {
  const preview = await readPreview(text);

  expect(preview.tableSetup?.table.question).toBe(question);
  expect(getOpenChoice(preview)).toBe('columns');
  expect(preview.plan.items).toEqual([]);
});

it('reads X and Y as longitude and latitude, and says so', async () => {
  const preview = await readPreview('X,Y\n2.29,48.85');

  expect(preview.tableSetup?.table.question).toBe('axes');
  expect(preview.plan.items.map(describeItem)).toEqual(['null @ 48.85, 2.29']);
});

it('keeps the first row of a table without a header', async () => {
  const descriptions = await readWithColumns('Shop;48,85;2,29\nDock;1,5;2,5', [
    ['lat', 1],
    ['lng', 2],
    ['label', 0],
  ]);

  expect(descriptions).toEqual(['Shop @ 48.85, 2.29', 'Dock @ 1.5, 2.5']);
});

it('uses a column of pairs for both coordinates', async () => {
  expect(
    await readWithColumns('name,where\nShop,"48.85, 2.29"', [['lat', 1]])
  ).toEqual(['Shop @ 48.85, 2.29']);
});

it("swaps the coordinates when one takes the other's column", async () => {
  expect(await readWithColumns('lat,lng\n151.2,-33.85', [['lat', 1]])).toEqual([
    'null @ -33.85, 151.2',
  ]);
});

it('asks for the unit of a bare radius, and applies the answer', async () => {
  const preview = await readPreview('lat,lng,radius\n1,2,250\n3,4,5 mi');
  const { table, choices } = preview.tableSetup!;

  const result = await replanTable(
    table,
    { ...choices, unit: 'm' },
    buildImportContext()
  );

  expect(getOpenChoice(preview)).toBe('unit');
  expect(result._unsafeUnwrap().plan.items.map(describeItem)).toEqual([
    'null @ 1, 2 0.25 km',
    'null @ 3, 4 5 mi',
  ]);
});
