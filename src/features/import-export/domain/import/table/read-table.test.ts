import {
  readDescriptions,
  readError,
  readPlan,
  readSkips,
} from '@test/support/import-export';

const EXPECTED = ['Café @ 48.85, 2.29 1.5 km', 'Dock @ -33.85, 151.2'];
const CLEAN =
  'name,lat,lng,radius_km\nCafé,48.85,2.29,1.5\nDock,-33.85,151.2,\n';
const SEMICOLONS = CLEAN.replaceAll(',', ';');
const TABS = CLEAN.replaceAll(',', '\t');

it.each(
  Object.entries({
    commas: CLEAN,
    semicolons: SEMICOLONS,
    tabs: TABS,
    'semicolons and decimal commas': SEMICOLONS.replaceAll('.', ','),
    'tabs and decimal commas': TABS.replaceAll('.', ','),
    'quoted decimal commas': CLEAN.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"'),
    'a byte-order mark': `\ufeff${CLEAN}`,
    CRLF: CLEAN.replaceAll('\n', '\r\n'),
    CR: CLEAN.replaceAll('\n', '\r'),
    'mixed line endings': CLEAN.replace('\n', '\r').replace('\n', '\r\n'),
    'quoted cells and CRLF': CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(
      '\n',
      '\r\n'
    ),
    'no final line ending': CLEAN.trimEnd(),
    'padded cells': CLEAN.replaceAll(',', ' , '),
    'padded, quoted cells': CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(
      ',',
      ', '
    ),
    'empty rows': CLEAN.replaceAll('\n', '\n\n,,,\n'),
    'a title': `Shops: latitude, longitude\n\n${CLEAN}`,
    'a sep line': `sep=;\n${SEMICOLONS}`,
    'a repeated header': CLEAN.replace('Dock', 'name,lat,lng,radius_km\nDock'),
    'other header names and order':
      'LONGITUDE,Radius (km),Site Name,Latitude\n2.29,1.5,Café,48.85\n151.2,,Dock,-33.85',
    'a Unicode minus': CLEAN.replace('-', '−'),
    'hemisphere letters': CLEAN.replace('-33.85', '33°51′S'),
    'one column of pairs':
      'Name,Coordinates,Radius\nCafé,"48.85, 2.29",1.5 km\nDock,"-33.85, 151.2",',
    'unquoted pairs between semicolons':
      'Name;Location;Radius\nCafé;48.85, 2.29;1.5 km\nDock;-33.85, 151.2;',
    'pairs with longitude first':
      'name,lon_lat,radius\nCafé,2.29 48.85,1500 m\nDock,151.2 -33.85,',
    'WKT points':
      'WKT,name,radius_m\n"POINT (2.29 48.85)",Café,1500\n"POINT (151.2 -33.85)",Dock,',
  })
)('reads a table with %s', async (_description, text) => {
  expect(await readDescriptions(text)).toEqual(EXPECTED);
});

it.each([
  ['radius_km', '5', '5 km'],
  ['Radius (miles)', '5', '5 mi'],
  ['radiusMeters', '1234.4', '1.234 km'],
  ['Radius (nautical miles)', '2', '3.704 km'],
  ['radius', '5 mi', '5 mi'],
  ['radius', '100yd', '300 ft'],
  ['radius_km', '500 m', '0.5 km'],
  ['radius,unit', '5,Feet', '5 ft'],
  ['radius_km,Unit', '5,Flat 4', '5 km'],
  ['radius_ft', '"1,500"', '1500 ft'],
  ['radius_km', '1.500', '1.5 km'],
  ['radius_mi', '0.33333', '0.333 mi'],
])('reads the header %s and cell %s as %s', async (header, cell, expected) => {
  expect(await readDescriptions(`lat,lng,${header}\n1.5,2.5,${cell}`)).toEqual([
    `null @ 1.5, 2.5 ${expected}`,
  ]);
});

it('reads a radius with the decimal separator of the coordinates', async () => {
  expect(
    await readDescriptions('lat;lng;radius_ft\n1,5;2,5;1,500\n1,5;2,5;1.500')
  ).toEqual(['null @ 1.5, 2.5 1.5 ft', 'null @ 1.5, 2.5 1500 ft']);
});

it('skips a radius with two readings when nothing shows the decimals', async () => {
  expect(await readSkips('lat;lng;radius_km\n1;2;1,500')).toEqual({
    ambiguousRadius: [2],
  });
});

it('names each skipped row by its number in the file', async () => {
  const rows = [
    'Title',
    'name,lat,lng,radius_km',
    'Valid,1.5,2.5,',
    '',
    'Far,95.5,200.5,',
    'Swapped,151.2,-33.8,',
    'Text,north,2.5,',
    'Missing,,,',
    'Huge,1.5,2.5,9000',
    'Negative,1.5,2.5,-1',
    'Decimal commas,1,5,2,5,3',
    'Truncated,1.5,2.',
  ];

  expect(await readSkips(rows.join('\n'))).toEqual({
    outOfRange: [5],
    swapped: [6],
    invalidPosition: [7],
    noPosition: [8],
    invalidRadius: [9, 10],
    extraCells: [11],
    cutShort: [12],
  });
});

it('cuts a long label between characters, and reports it', async () => {
  const plan = await readPlan(`name,lat,lng\n${'a'.repeat(39)}😀,1,2`);

  expect(plan.items[0].label).toBe('a'.repeat(39));
  expect(plan.changes).toEqual([
    { reason: 'labelCut', count: 1, recordNumbers: [2] },
  ]);
});

it('reports a colour that it does not know', async () => {
  const plan = await readPlan('lat,lng,colour\n1,2,plaid\n1,2,');

  expect(plan.changes).toEqual([
    { reason: 'unknownColor', count: 1, recordNumbers: [2] },
  ]);
});

it('skips a row that repeats the id of an earlier row', async () => {
  const row = '1,2,0B9F6B0E-5C1A-4E52-9A55-3F0F3B7C2D11\n';

  expect(await readSkips(`lat,lng,id\n${row}${row}`)).toEqual({
    repeatedId: [3],
  });
});

it('gives every row without a UUID a distinct one', async () => {
  const { items } = await readPlan(`id,lat,lng\n${'7,1,2\n'.repeat(1000)}`);

  expect(new Set(items.map(({ id }) => id)).size).toBe(1000);
  expect(items[999].id).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

it.each(['"Open,1,2\nNext,3,4\n', '"A" shop,1,2\n"Next",3,4\n'])(
  'refuses a stray quote, which would swallow later rows: %j',
  async (rows) => {
    expect(await readError(`name,lat,lng\nFirst,1,2\n${rows}`)).toEqual({
      key: 'import.error.quotes',
      params: { row: 3 },
    });
  }
);
