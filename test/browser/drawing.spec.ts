import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

import { expect, test } from './support/fixtures';

const MARKER_POINT = { x: 150, y: 300 };
const COORDINATES = /^-?\d+\.\d{6}, -?\d+\.\d{6}$/;

test.beforeEach(({ app }) => app.open());

test('1. a fresh install shows the empty hint and no items', async ({
  app,
  map,
}) => {
  await expect(
    app.getText('Long-press to drop a marker, or tap + to add a circle.')
  ).toBeVisible();
  await expect(map.circles).toHaveCount(0);
  await expect(map.markers).toHaveCount(0);
});

test('2. a red 2 km circle at the map centre has an area of 12.566 km²', async ({
  app,
  map,
}) => {
  await app.addCircle({ radius: '2', unit: 'km', color: 'Red' });
  await app.tapMap();

  await expect(map.circles).toHaveAttribute('stroke', SWATCH_COLORS.red);
  await expect(app.getText('12.566 km²')).toBeInViewport();
});

test('3. a radius of 0 or 9000 km shows an error and disables Save', async ({
  app,
}) => {
  await app.pressButton('Add circle');

  await app.fillCircleEditor({ radius: '0', unit: 'km' });
  await expect(app.getText('Enter a radius greater than 0.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();

  await app.getField('Radius').fill('9000');
  await expect(app.getText('The largest radius is 8,000 km.')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
});

test('4. a marker dropped by a long press is there after a restart', async ({
  app,
  map,
}) => {
  await map.longPress(MARKER_POINT);
  await expect(map.markers).toHaveCount(1);

  await app.restart();

  await expect(map.markers).toHaveCount(1);
});

test('5. a dragged marker shows its new coordinates', async ({ app, map }) => {
  await map.longPress(MARKER_POINT);
  await map.markers.click();
  const oldCoordinates = await app.getText(COORDINATES).innerText();
  await app.pressButton('Close');

  await map.dragMarker(map.markers, { x: 60, y: 40 });
  await map.markers.click();

  await expect(app.getText(COORDINATES)).not.toHaveText(oldCoordinates);
});

test('6. a marker turns blue, is deleted, and comes back with Undo', async ({
  app,
  map,
}) => {
  await map.longPress(MARKER_POINT);
  await map.markers.click();

  await app.selectOption('Blue');
  await expect(map.markers).toHaveAttribute('data-color', SWATCH_COLORS.blue);

  await app.pressButton('Delete');
  await app.confirmDialog('Delete');
  await expect(map.markers).toHaveCount(0);

  await app.pressButton('Undo');
  await expect(map.markers).toHaveAttribute('data-color', SWATCH_COLORS.blue);
});

test('7. the Satellite style persists after a restart', async ({
  app,
  map,
}) => {
  await app.pressButton('Map style');
  await app.selectOption('Satellite');

  await app.restart();

  expect(await map.getMapStyle()).toBe('satellite');
});
