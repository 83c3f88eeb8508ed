import { createStore, type StoreApi } from 'zustand/vanilla';

import { isSamePosition } from '@/core/geo/lat-lng';
import type { MapItem } from '@/features/map/domain/models/map-item';

import type { ItemKind } from '../domain/listing/list-rows';
import {
  buildSearchIndex,
  type SearchIndex,
  type SearchIndexOptions,
  type SortOrder,
} from '../domain/listing/search-index';

export interface IndexRequest extends SearchIndexOptions {
  readonly kind: ItemKind;
  readonly items: readonly MapItem[];
}

export interface IndexResult {
  readonly request: IndexRequest;
  readonly index: SearchIndex;
}

/** What outlives the Saved screen. None of it is stored. */
export interface ItemListState {
  readonly sortOrder: SortOrder;
  /** The last index of each kind, so that reopening the list sorts nothing. */
  readonly results: Partial<Record<ItemKind, IndexResult>>;
  /** The completed fraction, while an index takes long enough to yield. */
  readonly progress?: number;
  /** The circles that the coverage sheet measures; too many for a route. */
  readonly coverageCircleIds: readonly string[];

  /**
   * Builds the index after the running one, replacing a waiting request of the
   * same kind. Nothing is cancelled, so a moving circle cannot starve the list.
   */
  requestIndex(request: IndexRequest): Promise<void>;
}

export type ItemListStore = StoreApi<ItemListState>;

export function isResultCurrent(
  result: IndexResult | undefined,
  { items, sortOrder, origin }: IndexRequest
): boolean {
  return (
    result?.request.items === items &&
    result.request.sortOrder === sortOrder &&
    (sortOrder !== 'distance' || isSamePosition(result.request.origin, origin))
  );
}

export function createItemListStore(): ItemListStore {
  const waitingRequests = new Map<ItemKind, IndexRequest>();
  let isBuilding = false;

  return createStore<ItemListState>((set, get) => ({
    sortOrder: 'newest',
    results: {},
    coverageCircleIds: [],

    async requestIndex(newRequest) {
      waitingRequests.set(newRequest.kind, newRequest);
      if (isBuilding) return;
      isBuilding = true;
      // A Map iterator also visits the entries added while it runs.
      for (const [kind, request] of waitingRequests) {
        waitingRequests.delete(kind);
        if (isResultCurrent(get().results[kind], request)) continue;
        const index = await buildSearchIndex(
          request.items,
          request,
          (progress) => set({ progress })
        );
        set({
          results: { ...get().results, [kind]: { request, index } },
          progress: undefined,
        });
      }
      isBuilding = false;
    },
  }));
}
