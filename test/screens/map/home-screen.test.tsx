import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  pressButton,
  runAction,
} from '@test/support/user-actions';
import { fireEvent, screen } from 'expo-router/testing-library';

import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const PARIS = { lat: 48.85, lng: 2.35 };

test.each([
  ['Zoom in', 13],
  ['Zoom out', 11],
])('%s moves to zoom %d', async (name, expectedZoom) => {
  const { map } = await renderApp();

  await pressButton(name);

  expect(map.cameraMoves.at(-1)?.zoom).toBe(expectedZoom);
});

test('opens on the camera of the previous launch', async () => {
  const app = await renderApp();
  await app.panMap(PARIS, 9);

  await app.restart();

  expect(app.map.props.initialCamera).toEqual({ ...PARIS, zoom: 9 });
});

test('drops a marker in the default colour', async () => {
  const app = await renderApp({
    settings: { defaultMarkerColor: SWATCH_COLORS.teal },
  });

  await app.longPressMap();

  expect(await app.readItems()).toMatchObject([{ color: SWATCH_COLORS.teal }]);
});

test('a tap opens the smallest circle under it', async () => {
  const app = await renderApp({
    items: [
      buildCircle({ label: 'Large', radiusValue: '2', unit: 'mi' }),
      buildCircle({ label: 'Small', radiusValue: '3', unit: 'km' }),
    ],
  });

  await app.tapMap();

  expect(screen.getByRole('heading', { name: 'Small' })).toBeOnTheScreen();
});

test('a tap on empty map closes the sheet', async () => {
  const app = await renderApp({ items: [buildCircle()] });
  await app.tapMap();

  await app.tapMap(PARIS);

  expect(screen).toHavePathname('/');
});

test('draws a large circle whose centre is off screen, and no distant item', async () => {
  const largeCircle = buildCircle({
    centerLat: PARIS.lat,
    centerLng: PARIS.lng,
    radiusValue: '500',
  });
  const { map } = await renderApp({ items: [largeCircle, buildMarker(PARIS)] });

  expect(map.props).toMatchObject({
    circles: [{ id: largeCircle.id }],
    markers: [],
  });
});

test('Undo puts a dragged marker back', async () => {
  const marker = buildMarker();
  const app = await renderApp({ items: [marker] });
  await runAction(() => app.map.props.onMarkerDragEnd(marker.id, PARIS));

  await pressButton('Undo');

  expect(await app.readItems()).toEqual([marker]);
});

test('Undo is withdrawn after 5 seconds', async () => {
  const marker = buildMarker();
  const app = await renderApp({ items: [marker] });
  await runAction(() => app.map.props.onMarkerDragEnd(marker.id, PARIS));

  await advanceTime(5000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('ignores the drag of a marker that is being deleted', async () => {
  const marker = buildMarker();
  const app = await renderApp({ items: [marker] });
  await app.tapMarker();
  await pressButton('Delete');

  expect(app.map.props.onMarkerDragEnd(marker.id, PARIS)).toBe(false);
  expect(await app.readItems()).toEqual([marker]);
});

test('shows a failed save', async () => {
  const app = await renderApp();
  app.storage.shouldFailWrite = () => true;

  await app.longPressMap();

  expect(
    screen.getByText('Changes not saved yet. Trying again…')
  ).toBeOnTheScreen();
});

test('stores the item once storage works again', async () => {
  const app = await renderApp();
  app.storage.shouldFailWrite = () => true;
  await app.longPressMap();

  app.storage.shouldFailWrite = () => false;
  await advanceTime(60_000);

  expect(await app.readItems()).toMatchObject([LONDON]);
});

test('"Try again" opens the items after a failed read', async () => {
  const marker = buildMarker();
  const app = await renderApp({
    items: [marker],
    prepare: ({ storage }) => (storage.shouldFailRead = () => true),
  });

  app.storage.shouldFailRead = () => false;
  await pressButton('Try again');

  expect(app.map.props.markers).toEqual([marker]);
});

test('a screen reader can drop a marker at the crosshair', async () => {
  const app = await renderApp();

  fireEvent(screen.getByLabelText(/^Crosshair at/), 'accessibilityAction', {
    nativeEvent: { actionName: 'map.dropMarker' },
  });
  await advanceTime();

  expect(await app.readItems()).toMatchObject([LONDON]);
});

test('a screen reader can pan the map', async () => {
  const { map } = await renderApp();

  fireEvent(screen.getByLabelText(/^Crosshair at/), 'accessibilityAction', {
    nativeEvent: { actionName: 'map.panNorth' },
  });
  await advanceTime();

  expect(map.cameraMoves.at(-1)?.lat).toBeGreaterThan(LONDON.lat);
});
