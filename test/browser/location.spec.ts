import { DEFAULT_SIMULATED_POSITION } from '@dev/adapters/simulated-location';

import { getDestination } from '@/core/geo/sphere';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

import { expect, test } from './support/fixtures';
import {
  addFollowingCircle,
  expectCenter,
  moveSimulatedPosition,
} from './support/simulated-position';

const NEXT_POSITION = getDestination(DEFAULT_SIMULATED_POSITION, 500, 90);
const TRANSPARENT_RED = `${SWATCH_COLORS.red}00`;
const BADGE = 'Following your location';

test('8. with location denied, My location explains why and links to the settings', async ({
  app,
  map,
  page,
}) => {
  await app.open({ location: 'denied' });

  await app.pressButton('My location');
  await expect(app.getText(/Ringmark needs your location/)).toBeVisible();
  await expect(map.userLocation).toHaveCount(0);

  page.once('dialog', (systemSettings) => systemSettings.accept());
  await app.confirmDialog('Open settings');
  await expect(map.userLocation).toBeVisible();
});

test("10. a subscriber's circle follows a move of 500 m, and no banner shows", async ({
  app,
  map,
  page,
}) => {
  await app.open({ entitlement: 'active' });
  await addFollowingCircle(app);

  await moveSimulatedPosition(page, NEXT_POSITION);

  await expectCenter(map.circles, NEXT_POSITION);
  await expect(page.getByLabel('Advertisement')).toHaveCount(0);
});

test('11. fill turns off for a subscriber; after expiry it returns and Follow is off', async ({
  app,
  map,
  page,
}) => {
  await app.open({ entitlement: 'active' });
  await addFollowingCircle(app);
  await app.pressButton('Settings');
  await page.getByRole('switch', { name: 'Circle fill' }).click();
  await app.pressButton('Back');
  await expect(map.circles).toHaveAttribute('fill', TRANSPARENT_RED);
  await expect(map.circles).toHaveAttribute('stroke', SWATCH_COLORS.red);

  await app.restart({ entitlement: 'expired' });
  await expect(map.circles).not.toHaveAttribute('fill', TRANSPARENT_RED);
  await moveSimulatedPosition(page, NEXT_POSITION);
  await app.tapMap();

  await expect(app.getButton('Edit')).toBeVisible();
  await expect(app.getText(BADGE)).toHaveCount(0);
  await expectCenter(map.circles, DEFAULT_SIMULATED_POSITION);
});

test('12. offline, saved circles draw and the tile banner shows', async ({
  app,
  map,
}) => {
  await app.open({ seed: 'sample' });

  await app.restart({ seed: undefined, network: 'offline' });

  await expect(map.circles).toHaveCount(3);
  await expect(app.getText('Map tiles unavailable offline')).toBeVisible();
});

test('My location centres the map and shows the dot', async ({ app, map }) => {
  await app.open();

  await app.pressButton('My location');

  await expect(map.userLocation).toBeVisible();
  await expect
    .poll(() => map.getCamera())
    .toMatchObject({
      lat: expect.closeTo(DEFAULT_SIMULATED_POSITION.lat, 5),
      lng: expect.closeTo(DEFAULT_SIMULATED_POSITION.lng, 5),
    });
});

test('Follow resumes after a restart', async ({ app, map, page }) => {
  await app.open({ entitlement: 'active' });
  await addFollowingCircle(app);

  await app.restart();
  await moveSimulatedPosition(page, NEXT_POSITION);

  await expectCenter(map.circles, NEXT_POSITION);
});

test('dragging the centre handle turns Follow off', async ({
  app,
  map,
  page,
}) => {
  await app.open({ entitlement: 'active' });
  await addFollowingCircle(app);
  await app.tapMap();
  await expect(app.getText(BADGE)).toBeVisible();
  await map.waitUntilIdle();

  await page.getByTestId('center-handle').hover();
  await page.mouse.down();
  await page.mouse.move(120, 200, { steps: 4 });
  await page.mouse.up();

  await expect(app.getText('Circle moved')).toBeVisible();
  await expect(app.getText(BADGE)).toHaveCount(0);
});

test('drawing, editing and locating send no network request', async ({
  app,
  map,
  page,
}) => {
  await app.open({ entitlement: 'active' });
  await page.waitForLoadState('networkidle');
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));

  await map.longPress({ x: 150, y: 300 });
  await app.pressButton('My location');
  await addFollowingCircle(app);
  await moveSimulatedPosition(page, NEXT_POSITION);
  await app.tapMap();
  await app.pressButton('Move to my location');
  await app.pressButton('Edit');
  await app.fillCircleEditor({ radius: '3', label: 'Home' });
  await app.pressButton('Save');

  await expect(map.circles).toHaveAttribute('data-radius-meters', '3000');
  expect(requestUrls).toEqual([]);
});

test('a wide window has buttons that move the simulated position', async ({
  app,
  map,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open({ entitlement: 'active' });
  await addFollowingCircle(app);

  await app.pressButton(/^East 500 m$/i);

  await expectCenter(map.circles, NEXT_POSITION);
  await expect(map.root).toHaveJSProperty('clientWidth', 390);
});
