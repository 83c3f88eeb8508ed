import { buildCircle, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  confirmDialog,
  pressButton,
  runAction,
  toggleSwitch,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { getDestination } from '@/core/geo/sphere';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const TRANSPARENT_RED = `${SWATCH_COLORS.red}00`;

test('8. with location denied, My location explains why and links to the settings', async () => {
  const app = await renderApp({ location: { mode: 'denied' } });

  await pressButton('My location');
  expect(screen.getByText(/Ringmark needs your location/)).toBeOnTheScreen();
  await confirmDialog('Open settings');

  expect(app.location.getUsage().settingsOpenCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Add circle' })).toBeEnabled();
});

test("10. a subscriber's circle follows a move of 500 m, and no banner shows", async () => {
  const app = await renderApp({ entitlement: 'active' });
  const expectedCenter = getDestination(LONDON, 500, 90);
  await pressButton('Add circle');
  await toggleSwitch('Follow my location');
  await pressButton('Save');

  await runAction(() => app.location.moveTo(expectedCenter));

  expect(app.map.props.circles).toMatchObject([{ center: expectedCenter }]);
  expect(screen.queryByLabelText('Advertisement')).toBeNull();
});

test('11. fill turns off for a subscriber; after expiry it returns and Follow is off', async () => {
  const app = await renderApp({
    entitlement: 'active',
    items: [buildCircle({ followsLocation: true })],
    location: { hasAnsweredPrompt: true },
  });
  await pressButton('Settings');
  await toggleSwitch('Circle fill');
  expect(app.map.props.circles).toMatchObject([
    { strokeColor: SWATCH_COLORS.red, fillColor: TRANSPARENT_RED },
  ]);

  app.subscription.server.entitlement = {
    ...app.subscription.server.entitlement,
    status: 'expired',
  };
  await app.restart();
  await runAction(() => app.location.moveTo(getDestination(LONDON, 500, 90)));
  await advanceTime();

  expect(app.map.props.circles).toMatchObject([{ center: LONDON }]);
  expect(app.map.props.circles[0].fillColor).not.toBe(TRANSPARENT_RED);
  expect(await app.readItems()).toMatchObject([{ followsLocation: false }]);
  expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
});

test('12. offline, saved circles draw and the tile banner shows', async () => {
  const items = [buildCircle(), buildCircle({ radiusValue: '3' })];

  const app = await renderApp({
    items,
    isOffline: true,
    prepare: ({ subscription }) =>
      subscription.server.faults.set('/entitlement/refresh', 'unreachable'),
  });

  expect(app.map.props.circles).toHaveLength(2);
  expect(screen.getByText('Map tiles unavailable offline')).toBeOnTheScreen();
});
