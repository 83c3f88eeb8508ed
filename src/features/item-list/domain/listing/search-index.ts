import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';
import {
  createSubtask,
  forEachInSlices,
  mapInSlices,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';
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

export interface SearchIndex {
  /** In list order. */
  readonly items: readonly MapItem[];
  /** Every normalised title, so that a search is one native scan. */
  readonly text: string;
  /** For each item, the offset in `text` at which the next title starts. */
  readonly endOffsets: readonly number[];
}

const TITLE_SEPARATOR = '\0';

interface SortEntry {
  readonly item: MapItem;
  readonly searchText: string;
  /** Ascending. Equal ranks are ordered by name. */
  readonly rank: number;
  /** Computed at the first tie. */
  nameKey: string | undefined;
}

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
    createSubtask({ onProgress }, 0, 0.25).onProgress
  );
  const sortedEntries = await sortInSlices(
    entries,
    compareEntries,
    createSubtask({ onProgress }, 0.25, 1).onProgress
  );
  const sortedItems: MapItem[] = [];
  const titles: string[] = [];
  const endOffsets: number[] = [];
  let offset = 0;
  await forEachInSlices(sortedEntries, ({ item, searchText }) => {
    offset += searchText.length + TITLE_SEPARATOR.length;
    sortedItems.push(item);
    titles.push(searchText);
    endOffsets.push(offset);
  });
  return { items: sortedItems, text: titles.join(TITLE_SEPARATOR), endOffsets };
}

/** Returns the items whose title contains `query`, in list order. */
export function searchItems(
  { items, text, endOffsets }: SearchIndex,
  query: string
): readonly MapItem[] {
  const searchText = normalizeSearchText(query).trim();
  if (searchText === '') return items;
  const matches: MapItem[] = [];
  let index = 0;
  let offset = text.indexOf(searchText);
  while (offset >= 0) {
    while ((endOffsets[index] ?? Infinity) <= offset) index += 1;
    const item = items[index];
    if (item !== undefined) matches.push(item);
    offset = text.indexOf(searchText, endOffsets[index]);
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
