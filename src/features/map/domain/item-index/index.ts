import type { ItemQueries } from '../item-queries';
import type { Circle, MapItem, Marker } from '../models/map-item';
import { CircleTrees, compareBySize } from './circle-trees';
import type { Entry } from './entry';
import { EntryTable } from './entry-table';
import { createBoundsFilter, createDistanceFilter } from './filters';
import { selectVisibleItems } from './level-of-detail';
import { Quadtree } from './quadtree';
import { type Filter, findEntries, searchTrees } from './search';

/** Every item in memory, by id and by position. */
export interface ItemIndex {
  /** Always reads the current items. */
  readonly queries: ItemQueries;
  /** Adds an item whose id is known to be new, faster than {@link setItem}. */
  addItem(item: MapItem): void;
  /** Adds or replaces `item`. */
  setItem(item: MapItem): void;
  deleteItem(id: string): void;
  countItems(kind: MapItem['kind']): number;
}

export function createItemIndex(): ItemIndex {
  const table = new EntryTable();
  const markerTree = new Quadtree<Marker>();
  const circleTrees = new CircleTrees();
  const followingCircles = new Map<string, Circle>();
  const itemCounts = { circle: 0, marker: 0 };
  let maxZIndex = 0;
  const cachedLists: {
    circle?: readonly Circle[];
    marker?: readonly Marker[];
    following?: readonly Circle[];
  } = {};

  function getTree(entry: Entry): Quadtree<MapItem> {
    return entry.item.kind === 'marker'
      ? markerTree
      : circleTrees.getTree(entry);
  }

  function attachEntry(entry: Entry): void {
    const { item } = entry;
    getTree(entry).addEntry(entry);
    if (item.kind === 'marker') {
      itemCounts.marker += 1;
      cachedLists.marker = undefined;
      return;
    }
    itemCounts.circle += 1;
    cachedLists.circle = undefined;
    if (item.zIndex > maxZIndex) maxZIndex = item.zIndex;
    if (item.followsLocation) {
      followingCircles.set(item.id, item);
      cachedLists.following = undefined;
    }
  }

  function detachEntry(entry: Entry): void {
    const { id, kind } = entry.item;
    getTree(entry).removeEntry(entry);
    itemCounts[kind] -= 1;
    cachedLists[kind] = undefined;
    if (followingCircles.delete(id)) cachedLists.following = undefined;
  }

  function findCircles(filter: Filter): Circle[] {
    const entries = findEntries(circleTrees.getTrees(), filter);
    return getItems(entries.sort(compareBySize));
  }

  const queries: ItemQueries = {
    getItem: (id) => table.findEntry(id)?.item,
    getCircles: () =>
      (cachedLists.circle ??= table.listItems(
        (item) => item.kind === 'circle'
      )),
    getMarkers: () =>
      (cachedLists.marker ??= table.listItems(
        (item) => item.kind === 'marker'
      )),
    getFollowingCircles: () =>
      (cachedLists.following ??= [...followingCircles.values()]),
    getNextZIndex: () => maxZIndex + 1,

    findSmallestCircleAt: (position) =>
      circleTrees.findSmallestAt(position)?.item,
    findCirclesAt: (position) => findCircles(createDistanceFilter(position, 0)),
    findConcentricCircles: ({ lat, lng }) =>
      findCircles(
        createBoundsFilter({ south: lat, west: lng, north: lat, east: lng })
      ),
    findNearestCircle: (position) => circleTrees.findNearestTo(position)?.item,
    findMarkersWithin: (center, radiusMeters) =>
      getItems(
        findEntries([markerTree], createDistanceFilter(center, radiusMeters))
      ),
    countMarkersWithin: (center, radiusMeters) =>
      searchTrees([markerTree], createDistanceFilter(center, radiusMeters))
        .count,
    findItemsInBounds(bounds) {
      const trees = [markerTree, ...circleTrees.getTrees()];
      return getItems(findEntries<MapItem>(trees, createBoundsFilter(bounds)));
    },

    getVisibleItems(viewport, selectedId) {
      const selected =
        selectedId === undefined ? undefined : table.findEntry(selectedId);
      return selectVisibleItems({
        markerTree,
        circleTrees,
        viewport,
        selected,
      });
    },
  };

  return {
    queries,
    addItem: (item) => attachEntry(table.addEntry(item)),
    setItem(item) {
      const previous = table.findEntry(item.id);
      if (previous?.item === item) return;
      if (previous) detachEntry(previous);
      attachEntry(
        previous ? table.replaceEntry(previous, item) : table.addEntry(item)
      );
    },
    deleteItem(id) {
      const entry = table.findEntry(id);
      if (!entry) return;
      detachEntry(entry);
      table.removeEntry(entry);
    },
    countItems: (kind) => itemCounts[kind],
  };
}

function getItems<Item extends MapItem>(entries: Entry<Item>[]): Item[] {
  return entries.map((entry) => entry.item);
}
