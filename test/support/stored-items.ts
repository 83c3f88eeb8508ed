import { randomUUID } from 'node:crypto';

import { createItemServices } from '@/bootstrap/services/item-services';
import { createNotificationStore } from '@/core/notifications/notification-store';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createItemRepository } from '@/features/map/data/item-storage';
import type { MapItem } from '@/features/map/domain/models/map-item';

async function openRepository(storage: KeyValueStorage) {
  const repository = createItemRepository({ storage, generateId: randomUUID });
  return (await repository.loadItems(() => {}))._unsafeUnwrap();
}

/** Adds `items` to `storage`, as an earlier launch would have. */
export async function writeStoredItems(
  storage: KeyValueStorage,
  items: readonly MapItem[]
): Promise<void> {
  const { writer } = await openRepository(storage);
  for (const item of items) writer.saveItem(item);
  if (!(await writer.flushWrites())) throw new Error('Writing items failed');
}

/** Returns the items that a launch would find, and changes no key. */
export async function readStoredItems(
  storage: KeyValueStorage
): Promise<MapItem[]> {
  const { items } = await openRepository({
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: async () => {},
    removeItem: async () => {},
  });
  return [...items];
}

/** Returns an item store on `storage` whose `loadItems` has finished. */
export async function openItemStore(
  storage: KeyValueStorage,
  notificationStore = createNotificationStore()
) {
  const core = { notificationStore, generateId: randomUUID };
  const itemStore = createItemServices({ storage, core });
  await itemStore.getState().loadItems();
  return itemStore;
}
