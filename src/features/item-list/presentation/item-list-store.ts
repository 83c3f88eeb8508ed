import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SortOrder } from '../domain/listing/search-index';

/** What outlives the Saved screen. None of it is stored. */
export interface ItemListState {
  readonly sortOrder: SortOrder;
  /** The circles that the coverage sheet measures; too many for a route. */
  readonly coverageCircleIds: readonly string[];
}

export type ItemListStore = StoreApi<ItemListState>;

export function createItemListStore(): ItemListStore {
  return createStore<ItemListState>(() => ({
    sortOrder: 'newest',
    coverageCircleIds: [],
  }));
}
