import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  confirmDialog,
  pressButton,
  selectOption,
} from '@test/support/user-actions';
import * as Clipboard from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { getDestination } from '@/core/geo/sphere';
import type { MapItem } from '@/features/map/domain/models/map-item';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const NEW_CENTER = { lat: 51.51, lng: -0.1 };

const buildMarkerAt = (label: string, meters: number, bearing = 90) =>
  buildMarker({ label, ...getDestination(LONDON, meters, bearing) });
const buildRings = () =>
  ['1', '2', '3'].map((radiusValue) => buildCircle({ radiusValue }));

async function openSheet(items: MapItem[]) {
  const app = await renderApp({ items });
  await app.tapMap();
  return app;
}

test('shows the centre to six decimals', async () => {
  await openSheet([buildCircle()]);

  expect(screen.getByText('51.500000, -0.120000')).toBeOnTheScreen();
});

test("gives a large circle's area on the Earth's surface", async () => {
  await openSheet([buildCircle({ radiusValue: '8000' })]);

  expect(screen.getByText(/km² on the Earth's surface$/)).toBeOnTheScreen();
});

test('copies the coordinates', async () => {
  await openSheet([buildCircle()]);

  await pressButton('Copy coordinates');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('51.500000, -0.120000');
});

test('"Move here" moves the centre to the map centre', async () => {
  const app = await openSheet([buildCircle()]);
  await app.panMap(NEW_CENTER);

  await pressButton('Move here');

  expect(app.map.props.circles).toMatchObject([{ center: NEW_CENTER }]);
});

test('a cancelled deletion keeps the circle', async () => {
  const app = await openSheet([buildCircle()]);

  await pressButton('Delete');
  await confirmDialog('Cancel');

  expect(await app.readItems()).toHaveLength(1);
});

test('a confirmed deletion closes the sheet', async () => {
  await openSheet([buildCircle()]);

  await pressButton('Delete');
  await confirmDialog('Delete');

  expect(screen).toHavePathname('/');
});

test('lists the markers inside, nearest first, with distance and bearing', async () => {
  await openSheet([
    buildCircle(),
    buildMarkerAt('Far', 1500, 225),
    buildMarkerAt('Near', 500),
    buildMarkerAt('Outside', 2100),
  ]);

  const rows = screen.getAllByRole('button', { name: /°, Orange$/ });

  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName('Near, 0.5 km · E 90°, Orange');
  expect(rows[1]).toHaveAccessibleName('Far, 1.5 km · SW 225°, Orange');
});

test('"Add ring" saves a larger circle on the same centre', async () => {
  const app = await openSheet([buildCircle()]);

  await pressButton('Add ring');
  await pressButton('Save');

  expect(app.map.props.circles).toMatchObject([
    { center: LONDON, radiusMeters: 2000 },
    { center: LONDON, radiusMeters: 4000 },
  ]);
});

test('counts the markers in each band', async () => {
  await openSheet([
    ...buildRings(),
    buildMarkerAt('A', 500),
    buildMarkerAt('B', 2200),
    buildMarkerAt('C', 2800),
  ]);

  expect(
    screen.getAllByText(/^\d markers?$/).map((text) => text.props.children)
  ).toEqual(['1 marker', '0 markers', '2 markers']);
});

test('switches to another circle under the same tap', async () => {
  await openSheet([
    buildCircle(),
    buildCircle({ label: 'Depot', radiusValue: '5', centerLat: 51.51 }),
  ]);

  await selectOption('Depot · 5 km');

  expect(screen.getByRole('heading', { name: 'Depot' })).toBeOnTheScreen();
});

test('one tap brings the other rings along after a move', async () => {
  const app = await openSheet(buildRings());
  await app.panMap(NEW_CENTER);
  await pressButton('Move here');

  await pressButton('Bring the other 2 rings along');

  expect(app.map.props.circles.map(({ center }) => center)).toEqual([
    NEW_CENTER,
    NEW_CENTER,
    NEW_CENTER,
  ]);
});
