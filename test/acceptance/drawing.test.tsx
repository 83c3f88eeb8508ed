import { buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  confirmDialog,
  fillField,
  pressButton,
  runAction,
  selectOption,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

test('1. a fresh install shows the empty hint and no items', async () => {
  const { map } = await renderApp();

  expect(
    screen.getByText('Long-press to drop a marker, or tap + to add a circle.')
  ).toBeOnTheScreen();
  expect(map.props).toMatchObject({ circles: [], markers: [] });
});

test('2. a red 2 km circle at the map centre has an area of 12.566 km²', async () => {
  const app = await renderApp();

  await pressButton('Add circle');
  await fillField('Radius', '2');
  await selectOption('km');
  await selectOption('Red');
  await pressButton('Save');
  await app.tapMap(LONDON);

  expect(app.map.props.circles).toMatchObject([
    { center: LONDON, radiusMeters: 2000, strokeColor: SWATCH_COLORS.red },
  ]);
  expect(screen.getByText('12.566 km²')).toBeOnTheScreen();
});

test('3. a radius of 0 or 9000 km shows an error and disables Save', async () => {
  await renderApp();
  await pressButton('Add circle');

  await fillField('Radius', '0');
  expect(screen.getByText('Enter a radius greater than 0.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await fillField('Radius', '9000');
  expect(screen.getByText('The largest radius is 8,000 km.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('4. a marker dropped by a long press is there after a restart', async () => {
  const app = await renderApp();

  await app.longPressMap(LONDON);
  await app.restart();

  expect(app.map.props.markers).toMatchObject([LONDON]);
});

test('5. a dragged marker shows its new coordinates', async () => {
  const marker = buildMarker();
  const app = await renderApp({ items: [marker] });

  await runAction(() => app.map.props.onMarkerDragStart(marker.id));
  await runAction(() =>
    app.map.props.onMarkerDragEnd(marker.id, { lat: 51.51, lng: -0.13 })
  );
  await app.tapMarker();

  expect(screen.getByText('51.510000, -0.130000')).toBeOnTheScreen();
});

test('6. a marker turns blue, is deleted, and comes back with Undo', async () => {
  const app = await renderApp({ items: [buildMarker()] });
  await app.tapMarker();

  await selectOption('Blue');
  const [blueMarker] = app.map.props.markers;
  expect(blueMarker?.color).toBe(SWATCH_COLORS.blue);

  await pressButton('Delete');
  await confirmDialog('Delete');
  expect(app.map.props.markers).toEqual([]);

  await advanceTime(4900);
  await pressButton('Undo');
  expect(app.map.props.markers).toEqual([blueMarker]);
});

test('7. the Satellite style persists after a restart', async () => {
  const app = await renderApp();

  await pressButton('Map style');
  await selectOption('Satellite');
  await app.restart();

  expect(app.map.props.mapStyle).toBe('satellite');
});
