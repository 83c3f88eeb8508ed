import { buildCircle, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  fill,
  press,
  runAction,
  toggle,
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
  await press('Edit');
  await fill('Radius', '7');
  await press('Save');

  expect(await app.readItems()).toMatchObject([{ radiusValue: '7' }]);
});

it.each(['none', 'active'] as const)(
  'calls no API while a user with status %s draws, edits and locates',
  async (entitlement) => {
    const app = await renderApp({ entitlement });
    const launchRequests = [...app.subscription.server.requests];

    await app.longPressMap();
    await press('My location');
    await press('Add circle');
    if (entitlement === 'active') await toggle('Follow my location');
    await press('Save');
    await runAction(() => app.location.moveTo({ ...LONDON, lat: 51.501 }));
    await app.tapMap();
    await press('Move to my location');
    await press('Edit');
    await fill('Label', 'Home');
    await press('Save');
    await advanceTime(10_000);

    expect(await app.readItems()).toHaveLength(2);
    expect(app.subscription.server.requests).toEqual(launchRequests);
  }
);
