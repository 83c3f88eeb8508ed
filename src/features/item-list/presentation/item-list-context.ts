import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { ItemListState, ItemListStore } from './item-list-store';

/** Provide `createItemListStore()` above the routes `/saved` and `/coverage`. */
export const [ItemListContext, useItemListStore] =
  createRequiredContext<ItemListStore>('ItemListContext');

export function useItemListState<Value>(
  select: (state: ItemListState) => Value
): Value {
  return useStore(useItemListStore(), select);
}
