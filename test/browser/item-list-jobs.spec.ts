import { readFile } from 'node:fs/promises';

import { getReferenceDestination } from '@test/geometry/arbitraries';

import { expect, test } from './support/fixtures';
import {
  getValue,
  importMarkers,
  openCoverage,
  openSaved,
  readArea,
  selectAll,
} from './support/saved-driver';

const DEGREES_PER_KM = 1 / 111.19508;

test('a restaurant counts 400 customers in three delivery tiers', async ({
  app,
  page,
}) => {
  // One customer in every 25 m of distance, up to 10 km.
  const customers = Array.from({ length: 400 }, (_, index) => ({
    name: `Customer ${index + 1}`,
    ...getReferenceDestination(
      { lat: 51.5, lng: -0.12 },
      25 * index + 12,
      137.5 * index
    ),
  }));
  await app.open();
  await importMarkers(app, customers);

  await openSaved(app, "51°30'N 0°7'12\"W");
  await app.pressButton('Add a circle');
  await app.fillCircleEditor({ radius: '2', label: 'Free delivery' });
  await app.pressButton('Save');
  await openSaved(app, 'free');
  await app.pressButton(/^Free delivery, 2 km · 80 markers inside/);
  for (const radius of ['5', '8']) {
    await app.expandSheet();
    await app.pressButton('Add ring');
    await app.fillCircleEditor({ radius });
    await app.pressButton('Save');
  }
  await app.expandSheet();

  await expect(getValue(app, 'Up to 2 km')).toHaveText('80 markers');
  await expect(getValue(app, '2 km to 5 km')).toHaveText('120 markers');
  await expect(getValue(app, '5 km to 8 km')).toHaveText('120 markers');

  await app.pressButton('Close');
  await openCoverage(app, '3 circles');
  await expect(app.getText('80 markers not covered')).toBeVisible();
  await app.pressButton('Export markers not covered');
  const download = page.waitForEvent('download');
  await app.pressButton(/^CSV/);
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/Customer \d+/g)!.sort()).toEqual(
    customers.slice(320).map(({ name }) => name)
  );
});

test('a radio planner measures the coverage of 2,000 masts', async ({
  app,
}) => {
  // A grid of 50 by 40 masts, 3 km apart, on the equator.
  const masts = Array.from({ length: 2000 }, (_, index) => ({
    name: `Mast ${index + 1}`,
    lat: (Math.floor(index / 50) - 20) * 3 * DEGREES_PER_KM,
    lng: 32 + (index % 50) * 3 * DEGREES_PER_KM,
  }));
  const villages = [
    { name: 'Near village', lat: 0, lng: 32 + 1.4 * DEGREES_PER_KM },
    {
      name: 'Gap village',
      lat: 1.5 * DEGREES_PER_KM,
      lng: 32 + 1.5 * DEGREES_PER_KM,
    },
  ];
  await app.open();
  await importMarkers(app, [...masts, ...villages]);

  await openSaved(app, 'mast');
  await selectAll(app, '2,000 markers');
  await app.pressButton('Draw circles');
  await app.getField('Radius').fill('1');
  await app.selectOption('km');
  await app.confirmDialog('Draw circles');
  await app.selectOption('Circles');
  await selectAll(app, '2,000 circles');
  await app.pressButton('Coverage');

  await expect(getValue(app, 'Covered in total')).toHaveText('6,283.185 km²');
  await expect(app.getText('2 markers not covered')).toBeVisible();

  await openSaved(app);
  await app.selectOption('Circles');
  await selectAll(app, '2,000 circles');
  await app.pressButton('Set radius');
  await app.getField('Radius').fill('2');
  await app.confirmDialog('Set radius');
  await expect(
    app.getText('Changed the radius of 2,000 circles')
  ).toBeVisible();
  await app.pressButton('Coverage');

  await expect(app.getText('1 marker not covered')).toBeVisible();
  const lensArea = 8 * Math.acos(3 / 4) - 1.5 * Math.sqrt(7);
  const expectedArea = 2000 * 4 * Math.PI - (49 * 40 + 50 * 39) * lensArea;
  expect((await readArea(app, 'Covered in total')) / expectedArea).toBeCloseTo(
    1,
    3
  );
  await app.expandSheet();
  await expect(app.getButton(/^Gap village, .*,.*,/)).toBeVisible();
});

test('a house hunter finds where three circles overlap', async ({
  app,
  map,
}) => {
  // Each centre lies on the other two edges, which gives a Reuleaux triangle.
  const office = { lat: 48.85, lng: 2.3 };
  const centers = {
    Office: office,
    School: getReferenceDestination(office, 5000, 90),
    Station: getReferenceDestination(office, 5000, 30),
  };
  await app.open();
  for (const [label, center] of Object.entries(centers)) {
    await app.addCircle({ radius: '5', label, center });
  }

  await openCoverage(app, '3 circles');

  await expect(map.highlightedArea).toBeVisible();
  expect(await readArea(app, 'Common to all')).toBeCloseTo(
    ((Math.PI - Math.sqrt(3)) / 2) * 25,
    2
  );
  expect(await readArea(app, 'Covered in total')).toBeCloseTo(
    (1.5 * Math.PI + Math.sqrt(3)) * 25,
    2
  );

  const { zoom } = await map.getCamera();
  await app.pressButton('Zoom to the common area');
  await expect
    .poll(async () => (await map.getCamera()).zoom)
    .toBeGreaterThan(zoom + 1);

  await app.pressButton('Close');
  await expect(map.highlightedArea).toBeHidden();
});
