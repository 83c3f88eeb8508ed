import type { CoreServices } from '@/core/context/core-context';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createItemRepository } from '@/features/map/data/item-storage';
import type { ItemStore } from '@/features/map/presentation/stores/item-state';
import { createItemStore } from '@/features/map/presentation/stores/item-store';

interface ItemServicesOptions {
  readonly storage: KeyValueStorage;
  readonly core: Pick<CoreServices, 'generateId' | 'notificationStore'>;
}

export function createItemServices({
  storage,
  core,
}: ItemServicesOptions): ItemStore {
  return createItemStore({
    repository: createItemRepository({ storage, generateId: core.generateId }),
    notifications: core.notificationStore.getState(),
  });
}
