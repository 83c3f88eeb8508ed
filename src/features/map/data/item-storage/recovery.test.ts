import { buildCircle, buildMarker } from '@test/support/item-builders';
import { MemoryStorage } from '@test/support/memory-storage';
import {
  openItemStore,
  readStoredItems,
  writeStoredItems,
} from '@test/support/stored-items';
import fc from 'fast-check';

import { createNotificationStore } from '@/core/notifications/notification-store';

import { QUARANTINE_KEY_PREFIX } from './storage-keys';

const SHARD_KEY = 'items/v1/shard/aa-0';
const FIRST = buildMarker({ id: 'aa1', label: '],["marker",\\' });
const MIDDLE = buildCircle({ id: 'aa2' });
const LAST = buildMarker({ id: 'aa3' });
const OTHER = buildMarker({ id: 'bb1' });

async function createStorage(editShard = (text: string) => text) {
  const storage = new MemoryStorage();
  await writeStoredItems(storage, [FIRST, MIDDLE, LAST, OTHER]);
  storage.entries.set(SHARD_KEY, editShard(storage.entries.get(SHARD_KEY)!));
  return storage;
}

function getQuarantinedValues({ entries }: MemoryStorage): string[] {
  return [...entries]
    .filter(([key]) => key.startsWith(QUARANTINE_KEY_PREFIX))
    .map(([, value]) => value);
}

const truncateText = (text: string) => text.slice(0, -20);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a damaged shard', () => {
  test.each<[string, (text: string) => string, object[]]>([
    ['a truncated end', truncateText, [FIRST, MIDDLE]],
    ['a missing quote', (text) => text.replace('"aa2"', '"aa2'), [FIRST, LAST]],
    [
      'an unknown unit',
      (text) => text.replace('"km"', '"toString"'),
      [FIRST, LAST],
    ],
    ['a zero radius', (text) => text.replace('"2"', '"0"'), [FIRST, LAST]],
    [
      'a latitude of 951.5',
      (text) => text.replace('51.5', '951.5'),
      [MIDDLE, LAST],
    ],
    [
      'a null record',
      (text) => text.replace('[[', '[null,['),
      [FIRST, MIDDLE, LAST],
    ],
    [
      'an id of another prefix',
      (text) => text.replace('"aa2"', '"bb1"'),
      [FIRST, LAST],
    ],
    ['an object', () => '{}', []],
    ['no text', () => '', []],
  ])(
    'with %s keeps its valid records and its bytes',
    async (_, editShard, expected) => {
      const storage = await createStorage(editShard);
      const damagedText = storage.entries.get(SHARD_KEY);
      await (await openItemStore(storage)).getState().flushWrites();
      expect(await readStoredItems(storage)).toEqual([...expected, OTHER]);
      expect(getQuarantinedValues(storage)).toEqual([damagedText]);
    }
  );

  test('loses at most the two records that a corrupt run of bytes touches', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(300),
        fc.string({ maxLength: 8 }),
        async (offset, bytes) => {
          const storage = await createStorage(
            (text) =>
              text.slice(0, offset) + bytes + text.slice(offset + bytes.length)
          );
          expect(
            (await readStoredItems(storage)).length
          ).toBeGreaterThanOrEqual(2);
        }
      ),
      { seed: 4, numRuns: 500 }
    );
  });

  test('is reported to the user at one launch only', async () => {
    const storage = await createStorage(truncateText);
    const notificationStore = createNotificationStore();
    await (
      await openItemStore(storage, notificationStore)
    )
      .getState()
      .flushWrites();
    await openItemStore(storage, notificationStore);
    expect(notificationStore.getState().confirmations).toMatchObject([
      { title: { key: 'storage.damaged.title' } },
    ]);
  });

  test('is not overwritten until its bytes have been copied', async () => {
    const storage = await createStorage(truncateText);
    const damagedText = storage.entries.get(SHARD_KEY);
    storage.shouldFailWrite = (key) => key.startsWith(QUARANTINE_KEY_PREFIX);
    const store = await openItemStore(storage);
    await store.getState().applyChange({ deletedIds: [FIRST.id] });
    await store.getState().flushWrites();
    expect(storage.entries.get(SHARD_KEY)).toBe(damagedText);
    expect(store.getState().hasWriteError).toBe(true);

    storage.shouldFailWrite = () => false;
    await store.getState().flushWrites();
    expect(getQuarantinedValues(storage)).toEqual([damagedText]);
    expect(await readStoredItems(storage)).toEqual([MIDDLE, OTHER]);
  });
});

describe.each<[string, string, (storage: MemoryStorage) => void]>([
  [
    'a failed read',
    'storage.readFailed',
    (storage) => {
      storage.shouldFailRead = (key) => key === SHARD_KEY;
    },
  ],
  [
    'a failed key listing',
    'storage.readFailed',
    (storage) => {
      storage.getAllKeys = () => Promise.reject(new Error('getAllKeys failed'));
    },
  ],
  [
    'data in a newer format',
    'storage.newerFormat',
    (storage) => {
      storage.entries.set('items/v2/anything', 'new');
    },
  ],
])('after %s', (_, key, breakStorage) => {
  test('reports the cause and changes no key', async () => {
    const storage = await createStorage(truncateText);
    breakStorage(storage);
    const expectedEntries = new Map(storage.entries);
    const state = (await openItemStore(storage)).getState();

    await state.applyChange({ savedItems: [buildMarker({ id: 'aa4' })] });
    const importResult = await state.importItems([buildMarker()]);
    state.stageItems([FIRST]);
    await state.flushWrites();

    expect(state).toMatchObject({ status: 'failed', loadError: { key } });
    expect(importResult._unsafeUnwrapErr()).toEqual({ key });
    expect(storage.entries).toEqual(expectedEntries);
  });
});

test('loads every item when a failed read is tried again', async () => {
  const storage = await createStorage();
  storage.shouldFailRead = (key) => key === SHARD_KEY;
  const store = await openItemStore(storage);
  storage.shouldFailRead = () => false;
  await store.getState().loadItems();
  expect(store.getState()).toMatchObject({
    status: 'ready',
    loadError: undefined,
    circleCount: 1,
    markerCount: 3,
  });
});
