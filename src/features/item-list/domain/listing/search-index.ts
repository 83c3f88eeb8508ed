import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';
import { mapInSlices, type TaskOptions } from '@/core/scheduling/time-slicing';
import {
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';

import { getNaturalSortKey, normalizeSearchText } from './label-text';
import { sortInSlices } from './sort-in-slices';

export const SORT_ORDERS = ['newest', 'name', 'distance'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface SearchIndexOptions {
  readonly sortOrder: SortOrder;
  /** The position from which `distance` is measured. */
  readonly origin: LatLng;
  /** Returns the text that the item's row shows as its name. */
  readonly getTitle: (item: MapItem) => string;
}

/** Items in list order, with their normalised titles at the same indexes. */
export interface SearchIndex {
  readonly items: readonly MapItem[];
  readonly searchTexts: readonly string[];
}

interface SortEntry {
  readonly item: MapItem;
  readonly searchText: string;
  /** Ascending. Equal ranks are ordered by name. */
  readonly rank: number;
  /** Computed at the first tie. */
  nameKey: string | undefined;
}

/** The share of the work that is done before sorting starts. */
const NORMALIZATION_SHARE = 0.25;

/** Sorts `items` and normalises their titles, yielding to the UI. */
export async function buildSearchIndex(
  items: readonly MapItem[],
  options: SearchIndexOptions,
  onProgress?: TaskOptions['onProgress']
): Promise<SearchIndex> {
  const entries = await mapInSlices(
    items,
    (item): SortEntry => ({
      item,
      searchText: normalizeSearchText(options.getTitle(item)),
      rank: getRank(item, options),
      nameKey: undefined,
    }),
    (fraction) => onProgress?.(fraction * NORMALIZATION_SHARE)
  );
  const sortedEntries = await sortInSlices(
    entries,
    compareEntries,
    (fraction) =>
      onProgress?.(NORMALIZATION_SHARE + fraction * (1 - NORMALIZATION_SHARE))
  );
  return {
    items: sortedEntries.map((entry) => entry.item),
    searchTexts: sortedEntries.map((entry) => entry.searchText),
  };
}

/** Returns the items whose title contains `query`, in list order. */
export function searchItems(
  { items, searchTexts }: SearchIndex,
  query: string
): readonly MapItem[] {
  const searchText = normalizeSearchText(query).trim();
  if (searchText === '') return items;
  const matches: MapItem[] = [];
  for (let index = 0; index < searchTexts.length; index += 1) {
    if (searchTexts[index]?.includes(searchText)) {
      const item = items[index];
      if (item) matches.push(item);
    }
  }
  return matches;
}

function getRank(
  item: MapItem,
  { sortOrder, origin }: SearchIndexOptions
): number {
  switch (sortOrder) {
    case 'newest':
      return -Date.parse(item.createdAt);
    case 'distance':
      return getDistanceMeters(origin, getItemPosition(item));
    case 'name':
      return item.label === null ? 1 : 0;
  }
}

function compareEntries(first: SortEntry, second: SortEntry): number {
  if (first.rank !== second.rank) return first.rank < second.rank ? -1 : 1;
  const firstKey = (first.nameKey ??= getNaturalSortKey(first.searchText));
  const secondKey = (second.nameKey ??= getNaturalSortKey(second.searchText));
  if (firstKey < secondKey) return -1;
  return firstKey === secondKey ? 0 : 1;
}
