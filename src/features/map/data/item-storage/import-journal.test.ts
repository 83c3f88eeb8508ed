import { buildMarker } from '@test/support/item-builders';
import { getSortedIds } from '@test/support/linear-scan';
import { MemoryStorage } from '@test/support/memory-storage';
import {
  openItemStore,
  readStoredItems,
  writeStoredItems,
} from '@test/support/stored-items';

const EXISTING = buildMarker({ id: '00-existing' });
const IMPORTED = ['00', '11', '22', '33'].map((id) => buildMarker({ id }));
/** The journal, four shards, and the journal's removal. */
const WRITE_INDEXES = [0, 1, 2, 3, 4, 5];

async function setUpStore() {
  const storage = new MemoryStorage();
  await writeStoredItems(storage, [EXISTING]);
  const initialEntries = new Map(storage.entries);
  return { storage, initialEntries, store: await openItemStore(storage) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stores every item and reports progress up to 1', async () => {
  const { storage, store } = await setUpStore();
  const onProgress = jest.fn();
  const result = await store.getState().importItems(IMPORTED, { onProgress });
  expect(result._unsafeUnwrap()).toBe('completed');
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  expect(store.getState().markerCount).toBe(5);
  expect(await readStoredItems(storage)).toEqual([EXISTING, ...IMPORTED]);
});

test('skips an id that is saved or appears earlier in the import', async () => {
  const { storage, store } = await setUpStore();
  const marker = buildMarker();
  await store
    .getState()
    .importItems([
      { ...EXISTING, label: 'Older' },
      marker,
      { ...marker, label: 'Duplicate' },
    ]);
  expect(store.getState().items.getMarkers()).toEqual([EXISTING, marker]);
  expect(await readStoredItems(storage)).toEqual([EXISTING, marker]);
});

test.each(WRITE_INDEXES)(
  'adds nothing when write %i fails once',
  async (failingIndex) => {
    const { storage, initialEntries, store } = await setUpStore();
    let writeIndex = 0;
    storage.shouldFailWrite = () => writeIndex++ === failingIndex;
    const result = await store.getState().importItems(IMPORTED);
    expect(result._unsafeUnwrapErr()).toEqual({ key: 'storage.importFailed' });
    expect(store.getState()).toMatchObject({
      markerCount: 1,
      hasWriteError: false,
    });
    expect(storage.entries).toEqual(initialEntries);
  }
);

test.each(WRITE_INDEXES)(
  'drops the import at launch after a crash at write %i',
  async (crashIndex) => {
    const { storage, initialEntries, store } = await setUpStore();
    let writeIndex = 0;
    storage.shouldFailWrite = () => writeIndex++ >= crashIndex;
    await store.getState().importItems(IMPORTED);

    const relaunchStorage = storage.clone();
    const relaunchedStore = await openItemStore(relaunchStorage);
    await jest.advanceTimersByTimeAsync(0);
    expect(relaunchedStore.getState().items.getMarkers()).toEqual([EXISTING]);
    expect(relaunchStorage.entries).toEqual(initialEntries);
  }
);

test('adds nothing when cancelled, and can then be repeated', async () => {
  const { storage, initialEntries, store } = await setUpStore();
  const controller = new AbortController();
  const result = await store.getState().importItems(IMPORTED, {
    signal: controller.signal,
    onProgress: (fraction) => fraction === 0.5 && controller.abort(),
  });
  expect(result._unsafeUnwrap()).toBe('cancelled');
  expect(storage.entries).toEqual(initialEntries);

  await store.getState().importItems(IMPORTED);
  expect(await readStoredItems(storage)).toHaveLength(5);
});

test('keeps an edit made during an import that is then cancelled', async () => {
  const { storage, store } = await setUpStore();
  const controller = new AbortController();
  const savedItems = [buildMarker({ id: '11' }), buildMarker({ id: '22-new' })];
  await store.getState().importItems(IMPORTED, {
    signal: controller.signal,
    onProgress() {
      void store.getState().applyChange({ savedItems });
      controller.abort();
    },
  });
  expect(getSortedIds(await readStoredItems(storage))).toEqual(
    getSortedIds([EXISTING, ...savedItems])
  );
});
