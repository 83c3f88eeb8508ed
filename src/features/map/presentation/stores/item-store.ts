import { err } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import type { NotificationActions } from '@/core/notifications/notification-store';
import { forEachInSlices } from '@/core/scheduling/time-slicing';

import { createItemIndex } from '../../domain/item-index';
import { ItemEditor } from '../../domain/item-index/item-editor';
import type { ItemRepository } from '../../domain/item-repository';
import type { ItemState, ItemStore } from './item-state';

interface ItemStoreOptions {
  readonly repository: ItemRepository;
  readonly notifications: NotificationActions;
}

export function createItemStore({
  repository,
  notifications,
}: ItemStoreOptions): ItemStore {
  const index = createItemIndex();
  let editor: ItemEditor | undefined;
  let loadTask: Promise<void> | undefined;

  const getItemFields = () => ({
    items: { ...index.queries },
    circleCount: index.countItems('circle'),
    markerCount: index.countItems('marker'),
  });

  return createStore<ItemState>((set, get) => {
    async function readItems(): Promise<void> {
      set({ status: 'loading', loadError: undefined });
      const result = await repository.loadItems((hasWriteError) =>
        set({ hasWriteError })
      );
      if (result.isErr()) {
        loadTask = undefined;
        set({ status: 'failed', loadError: result.error });
        return;
      }

      const { items, hasDamagedData, writer } = result.value;
      await forEachInSlices(items, index.addItem);
      editor = new ItemEditor(index, writer, () => set(getItemFields()));
      set({ status: 'ready', ...getItemFields() });
      if (hasDamagedData) {
        void notifications.requestConfirmation({
          title: { key: 'storage.damaged.title' },
          body: { key: 'storage.damaged.body' },
          confirmKey: 'storage.damaged.confirm',
          cancelKey: null,
        });
      }
    }

    const loadItems = (): Promise<void> => (loadTask ??= readItems());
    const getLoadError = () =>
      get().loadError ?? ({ key: 'storage.readFailed' } as const);

    return {
      status: 'loading',
      hasWriteError: false,
      ...getItemFields(),
      loadItems,

      async applyChange(change, onProgress) {
        if (get().status === 'loading') await loadItems();
        if (editor) return editor.applyChange(change, onProgress);
        notifications.showSnackbar(getLoadError());
        return {};
      },

      async importItems(items, options = {}) {
        if (get().status === 'loading') await loadItems();
        return editor?.importItems(items, options) ?? err(getLoadError());
      },

      stageItems: (items) => editor?.stageItems(items),
      flushWrites: async () => editor?.flushWrites(),
    };
  });
}
