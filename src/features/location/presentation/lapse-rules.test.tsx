import { DEFAULT_SIMULATED_POSITION } from '@dev/adapters/simulated-location';
import { buildCircle, LONDON } from '@test/support/item-builders';
import {
  flushPromises,
  startLocationServices,
} from '@test/support/location-harness';
import { MemoryStorage } from '@test/support/memory-storage';
import { readStoredItems } from '@test/support/stored-items';
import {
  readStoredSettings,
  writeStoredSettings,
} from '@test/support/stored-settings';

const circle = buildCircle({ followsLocation: true });
const FREE_ENTITLEMENT = {
  status: 'ready',
  isKnown: true,
  isPremium: false,
} as const;

async function createStorageWithoutFill() {
  const storage = new MemoryStorage();
  await writeStoredSettings(storage, { fillEnabled: false });
  return storage;
}

beforeEach(() => jest.useFakeTimers());

it('freezes a circle at its last position when premium lapses', async () => {
  const app = await startLocationServices({ items: [circle] });

  app.entitlementStore.setState(FREE_ENTITLEMENT);
  app.location.moveTo(LONDON);
  await flushPromises();

  expect(app.getWatchCount()).toBe(0);
  expect(await readStoredItems(app.storage)).toMatchObject([
    { followsLocation: false, centerLat: DEFAULT_SIMULATED_POSITION.lat },
  ]);
});

it('tells the user how many circles stopped following', async () => {
  const app = await startLocationServices({
    items: [circle, buildCircle({ followsLocation: true }), buildCircle()],
    entitlement: FREE_ENTITLEMENT,
  });

  expect(app.getNotifications().snackbar?.message).toEqual({
    key: 'location.follow.lapsed',
    params: { count: 2 },
  });
});

it('turns fill back on when premium lapses', async () => {
  const storage = await createStorageWithoutFill();
  const app = await startLocationServices({ storage });

  app.entitlementStore.setState(FREE_ENTITLEMENT);
  await flushPromises();

  expect((await readStoredSettings(storage)).fillEnabled).toBe(true);
});

it('changes nothing while the entitlement is loading', async () => {
  const app = await startLocationServices({
    items: [circle],
    storage: await createStorageWithoutFill(),
    entitlement: { status: 'loading', isPremium: false },
  });

  expect(app.getCircle(circle)).toEqual(circle);
  expect(app.settingsStore.getState().settings.fillEnabled).toBe(false);
});

it('freezes a following circle that Undo restores after a lapse', async () => {
  const app = await startLocationServices({ items: [circle] });
  const { applyChange } = app.itemStore.getState();
  const reverseChange = await applyChange({ deletedIds: [circle.id] });
  app.entitlementStore.setState(FREE_ENTITLEMENT);

  await applyChange(reverseChange);
  await flushPromises();

  expect(await readStoredItems(app.storage)).toMatchObject([
    { id: circle.id, followsLocation: false },
  ]);
});

it('freezes more circles than one synchronous change holds', async () => {
  const items = Array.from({ length: 2000 }, () =>
    buildCircle({ followsLocation: true })
  );

  const app = await startLocationServices({ entitlement: FREE_ENTITLEMENT });
  void app.itemStore.getState().importItems(items);
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.itemStore.getState().circleCount).toBe(2000);
  expect(app.itemStore.getState().items.getFollowingCircles()).toEqual([]);
});

it('does not resume Follow when premium returns', async () => {
  const app = await startLocationServices({
    items: [circle],
    entitlement: FREE_ENTITLEMENT,
  });

  app.entitlementStore.setState({ isPremium: true });
  await flushPromises();

  expect(app.getWatchCount()).toBe(0);
});
