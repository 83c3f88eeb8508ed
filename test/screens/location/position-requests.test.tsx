import type { SimulatedLocationMode } from '@dev/adapters/simulated-location';
import { buildCircle } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  confirmDialog,
  pressButton,
  runAction,
  selectOption,
  toggleSwitch,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { POSITION_TIMEOUT_MS } from '@/features/location/domain/locate-device';
import { getItemPosition } from '@/features/map/domain/models/map-item';

type App = Awaited<ReturnType<typeof renderApp>>;

const USER_POSITION = { lat: 51.6, lng: -0.3 };
const UNAVAILABLE_MESSAGE = "Can't get your position right now";
const circle = buildCircle();

async function openEditor(app: App) {
  await app.tapMap();
  await pressButton('Edit');
}

async function getStoredCenter(app: App) {
  return getItemPosition((await app.readItems())[0]);
}

async function saveCenter(app: App) {
  await pressButton('Save');
  return getStoredCenter(app);
}

/** `getResult` returns the position that the control sets. */
const CONTROLS = [
  {
    name: 'My location on the map',
    open: async () => {},
    activate: () => pressButton('My location'),
    getResult: async ({ map }: App) => {
      const { lat, lng } = map.cameraMoves.at(-1) ?? map.props.initialCamera;
      return { lat, lng };
    },
  },
  {
    name: 'Move to my location',
    open: (app: App) => app.tapMap(),
    activate: () => pressButton('Move to my location'),
    getResult: getStoredCenter,
  },
  {
    name: 'My location as a centre',
    open: openEditor,
    activate: () => selectOption('My location'),
    getResult: saveCenter,
  },
  {
    name: 'Follow my location',
    open: openEditor,
    activate: () => toggleSwitch('Follow my location'),
    getResult: saveCenter,
  },
];

describe.each(CONTROLS)('$name', ({ open, activate, getResult }) => {
  async function renderControl(mode: SimulatedLocationMode) {
    const app = await renderApp({
      items: [circle],
      entitlement: 'active',
      location: { mode, position: USER_POSITION },
    });
    await open(app);
    return app;
  }

  async function expectNoChange(app: App) {
    expect(await getResult(app)).toEqual(getItemPosition(circle));
    expect(await app.readItems()).toMatchObject([{ followsLocation: false }]);
  }

  it('prompts at the first tap, not before, and uses the position', async () => {
    const app = await renderControl('granted');
    expect(app.location.getUsage().promptCount).toBe(0);

    await activate();

    expect(await getResult(app)).toEqual(USER_POSITION);
    expect(app.location.getUsage().promptCount).toBe(1);
  });

  it('explains a denial and changes nothing', async () => {
    const app = await renderControl('denied');

    await activate();

    expect(screen.getByText(/Ringmark needs your location/)).toBeOnTheScreen();
    await confirmDialog('Not now');
    await expectNoChange(app);
  });

  it('works after the permission is granted in the system settings', async () => {
    const app = await renderControl('denied');
    await activate();
    await confirmDialog('Open settings');
    await app.setAppState('background');
    app.location.setMode('granted');
    await app.setAppState('active');
    expect(app.map.props.showsUserLocation).toBe(true);

    await activate();

    expect(await getResult(app)).toEqual(USER_POSITION);
  });

  it.each(['unavailable', 'disabled'] as const)(
    'shows the failure and changes nothing when location is %s',
    async (mode) => {
      const app = await renderControl(mode);

      await activate();

      expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
      await expectNoChange(app);
    }
  );

  it('times out, and discards a position that arrives later', async () => {
    const app = await renderControl('pending');
    await activate();
    expect(screen.getAllByText('Finding your position…')).not.toEqual([]);

    await advanceTime(POSITION_TIMEOUT_MS);
    await runAction(() => app.location.setMode('granted'));

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Finding your position…')).toBeNull();
    await expectNoChange(app);
  });
});

describe('the location dot', () => {
  it('shows only after the permission is granted', async () => {
    const app = await renderApp();
    expect(app.map.props.showsUserLocation).toBe(false);

    await pressButton('My location');

    expect(app.map.props.showsUserLocation).toBe(true);
  });

  it('shows at launch when the permission was granted before', async () => {
    const app = await renderApp({ location: { hasAnsweredPrompt: true } });

    expect(app.map.props.showsUserLocation).toBe(true);
    expect(app.location.getUsage().promptCount).toBe(0);
  });

  it('hides on return when the permission was revoked', async () => {
    const app = await renderApp({ location: { hasAnsweredPrompt: true } });

    await app.setAppState('background');
    app.location.setMode('denied');
    await app.setAppState('active');

    expect(app.map.props.showsUserLocation).toBe(false);
  });
});
