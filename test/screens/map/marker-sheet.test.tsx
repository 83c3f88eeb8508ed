import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  confirmDialog,
  fillField,
  pressButton,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { getDestination } from '@/core/geo/sphere';

async function openSheet(metersFromCenter: number) {
  const marker = buildMarker(getDestination(LONDON, metersFromCenter, 90));
  const app = await renderApp({
    items: [buildCircle({ label: 'Depot' }), marker],
  });
  await app.tapMarker(marker.id);
  return app;
}

test('names the colour and the covering circle', async () => {
  await openSheet(500);

  expect(screen.getByText('Orange · inside Depot')).toBeOnTheScreen();
});

test("gives the distance to a covering circle's centre", async () => {
  await openSheet(500);

  expect(
    screen.getByText('2 km circle · 0.5 km from its centre')
  ).toBeOnTheScreen();
});

test('gives the distance outside the nearest circle', async () => {
  await openSheet(2750);

  expect(
    screen.getByText('2 km circle · 0.75 km outside it')
  ).toBeOnTheScreen();
});

test('saves a label', async () => {
  const app = await openSheet(500);

  await pressButton('Edit label');
  await fillField('Label', 'Warehouse');
  await confirmDialog('Save');

  expect(await app.readItems()).toContainEqual(
    expect.objectContaining({ kind: 'marker', label: 'Warehouse' })
  );
});

test('"Move here" moves the marker without a drag', async () => {
  const app = await openSheet(500);
  await app.panMap(LONDON);

  await pressButton('Move here');

  expect(app.map.props.markers).toMatchObject([LONDON]);
});

test('a link to a deleted marker returns to the map', async () => {
  await renderApp({ url: '/marker/missing' });

  expect(screen).toHavePathname('/');
});
