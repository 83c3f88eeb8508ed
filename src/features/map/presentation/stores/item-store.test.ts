import { buildCircle, buildMarker } from '@test/support/item-builders';
import { MemoryStorage } from '@test/support/memory-storage';
import {
  openItemStore,
  readStoredItems,
  writeStoredItems,
} from '@test/support/stored-items';

import { createItemServices } from '@/bootstrap/services/item-services';
import { createNotificationStore } from '@/core/notifications/notification-store';
import { FIRST_RETRY_DELAY_MS } from '@/core/storage/write-queue';

const CIRCLE = buildCircle({ id: 'aa', followsLocation: true });
const MARKER = buildMarker({ id: 'bb' });
const MOVED_CIRCLE = { ...CIRCLE, centerLat: 52 };

async function setUpStore() {
  const storage = new MemoryStorage();
  await writeStoredItems(storage, [CIRCLE, MARKER]);
  const store = await openItemStore(storage);
  return { storage, store, ...store.getState() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('applies a small change before the call returns', async () => {
  const { store, items, applyChange } = await setUpStore();
  void applyChange({ deletedIds: [MARKER.id] });
  expect(store.getState()).toMatchObject({ circleCount: 1, markerCount: 0 });
  expect(store.getState().items).not.toBe(items);
});

test('stores a deletion with no flush and no delay', async () => {
  const { storage, applyChange } = await setUpStore();
  await applyChange({ deletedIds: [MARKER.id] });
  await jest.advanceTimersByTimeAsync(0);
  expect(await readStoredItems(storage)).toEqual([CIRCLE]);
});

test('restores the identical records with the reverse change', async () => {
  const { storage, applyChange, flushWrites } = await setUpStore();
  const expectedEntries = new Map(storage.entries);
  const reverseChange = await applyChange({
    savedItems: [MOVED_CIRCLE, buildMarker()],
    deletedIds: [MARKER.id, 'unknown'],
  });
  await applyChange(reverseChange);
  await flushWrites();
  expect(storage.entries).toEqual(expectedEntries);
});

test('keeps a change whose write failed, and stores it on the retry', async () => {
  const { storage, store, applyChange } = await setUpStore();
  storage.shouldFailWrite = () => true;
  await applyChange({ savedItems: [MOVED_CIRCLE] });
  await jest.advanceTimersByTimeAsync(0);
  expect(store.getState().hasWriteError).toBe(true);
  expect(store.getState().items.getItem(CIRCLE.id)).toBe(MOVED_CIRCLE);

  storage.shouldFailWrite = () => false;
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
  expect(store.getState().hasWriteError).toBe(false);
  expect(await readStoredItems(storage)).toEqual([MOVED_CIRCLE, MARKER]);
});

test('applies a change made during loading on top of the stored items', async () => {
  const { storage } = await setUpStore();
  const core = {
    notificationStore: createNotificationStore(),
    generateId: () => 'id',
  };
  const state = createItemServices({ storage, core }).getState();
  const marker = buildMarker({ id: 'bb2' });
  void state.loadItems();
  await state.applyChange({ savedItems: [marker] });
  await state.flushWrites();
  expect(await readStoredItems(storage)).toEqual([CIRCLE, MARKER, marker]);
});

describe('stageItems', () => {
  test('writes nothing until a flush, and then one shard', async () => {
    const { storage, stageItems, flushWrites } = await setUpStore();
    const setItem = jest.spyOn(storage, 'setItem');
    stageItems([{ ...CIRCLE, centerLat: 51.9 }]);
    stageItems([MOVED_CIRCLE]);
    await jest.runAllTimersAsync();
    expect(setItem).not.toHaveBeenCalled();

    await flushWrites();
    expect(setItem).toHaveBeenCalledTimes(1);
    expect(await readStoredItems(storage)).toEqual([MOVED_CIRCLE, MARKER]);
  });

  test('keeps the identity of the other items', async () => {
    const { store, items, stageItems } = await setUpStore();
    const markers = items.getMarkers();
    stageItems([MOVED_CIRCLE]);
    expect(store.getState().items.getMarkers()).toBe(markers);
    expect(store.getState().items.getFollowingCircles()[0]).toBe(MOVED_CIRCLE);
  });

  test('does not bring back a deleted item', async () => {
    const { store, applyChange, stageItems } = await setUpStore();
    await applyChange({ deletedIds: [CIRCLE.id] });
    const expectedState = store.getState();
    stageItems([MOVED_CIRCLE]);
    expect(store.getState()).toBe(expectedState);
  });
});
