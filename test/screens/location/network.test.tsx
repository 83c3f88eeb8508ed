import { buildCircle, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  fillField,
  pressButton,
  runAction,
  toggleSwitch,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

const BANNER = 'Map tiles unavailable offline';

it('shows and hides the offline banner with the connection', async () => {
  const { network } = await renderApp();
  expect(screen.queryByText(BANNER)).toBeNull();

  await runAction(() => network.setOffline(true));
  expect(screen.getByText(BANNER)).toBeOnTheScreen();

  await runAction(() => network.setOffline(false));
  expect(screen.queryByText(BANNER)).toBeNull();
});

it('saves an edit offline', async () => {
  const app = await renderApp({ items: [buildCircle()], isOffline: true });

  await app.tapMap();
  await pressButton('Edit');
  await fillField('Radius', '7');
  await pressButton('Save');

  expect(await app.readItems()).toMatchObject([{ radiusValue: '7' }]);
});

it.each(['none', 'active'] as const)(
  'calls no API while a user with status %s draws, edits and locates',
  async (entitlement) => {
    const app = await renderApp({ entitlement });
    const launchRequests = [...app.subscription.server.requests];

    await app.longPressMap();
    await pressButton('My location');
    await pressButton('Add circle');
    if (entitlement === 'active') await toggleSwitch('Follow my location');
    await pressButton('Save');
    await runAction(() => app.location.moveTo({ ...LONDON, lat: 51.501 }));
    await app.tapMap();
    await pressButton('Move to my location');
    await pressButton('Edit');
    await fillField('Label', 'Home');
    await pressButton('Save');
    await advanceTime(10_000);

    expect(await app.readItems()).toHaveLength(2);
    expect(app.subscription.server.requests).toEqual(launchRequests);
  }
);
