import { getPointBounds } from '@/core/geo/bounds';

import type { ItemQueries } from '../item-queries';
import type { Circle, MapItem, Marker } from '../models/map-item';
import { CircleTrees } from './circle-trees';
import { createBoundsFilter, createDistanceFilter } from './filters';
import { isCircle, isMarker, ItemTable } from './item-table';
import { selectVisibleItems } from './level-of-detail';
import { Quadtree } from './quadtree';
import { type Filter, findRows, searchTrees } from './search';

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
  const table = new ItemTable();
  const markerTree = new Quadtree(table);
  const circleTrees = new CircleTrees(table);
  const followingCircles = new Map<string, Circle>();
  const itemCounts = { circle: 0, marker: 0 };
  let maxZIndex = 0;
  const cachedLists: {
    circle?: readonly Circle[];
    marker?: readonly Marker[];
    following?: readonly Circle[];
  } = {};

  function attachItem(item: MapItem, row: number): void {
    if (item.kind === 'marker') {
      markerTree.addRow(row);
      itemCounts.marker += 1;
      cachedLists.marker = undefined;
      return;
    }
    circleTrees.getTree(row).addRow(row);
    itemCounts.circle += 1;
    cachedLists.circle = undefined;
    if (item.zIndex > maxZIndex) maxZIndex = item.zIndex;
    if (item.followsLocation) {
      followingCircles.set(item.id, item);
      cachedLists.following = undefined;
    }
  }

  function detachItem(id: string, row: number): void {
    const kind = isCircle(table.items[row]) ? 'circle' : 'marker';
    (kind === 'circle' ? circleTrees.getTree(row) : markerTree).removeRow(row);
    itemCounts[kind] -= 1;
    cachedLists[kind] = undefined;
    if (followingCircles.delete(id)) cachedLists.following = undefined;
  }

  function addItem(item: MapItem): void {
    attachItem(item, table.addRow(item));
  }

  function findMarkers(filter: Filter): Marker[] {
    return table.getItems(findRows([markerTree], filter), isMarker);
  }

  const queries: ItemQueries = {
    getItem(id) {
      const row = table.findRow(id);
      return row === undefined ? undefined : table.items[row];
    },
    getCircles: () => (cachedLists.circle ??= table.items.filter(isCircle)),
    getMarkers: () => (cachedLists.marker ??= table.items.filter(isMarker)),
    getFollowingCircles: () =>
      (cachedLists.following ??= [...followingCircles.values()]),
    getNextZIndex: () => maxZIndex + 1,

    findSmallestCircleAt: (position) => circleTrees.findSmallestAt(position),
    findCirclesAt: (position) =>
      circleTrees.findCirclesBySize(createDistanceFilter(position, 0)),
    findConcentricCircles: (center) =>
      circleTrees.findCirclesBySize(createBoundsFilter(getPointBounds(center))),
    findNearestCircle: (position) => circleTrees.findNearestTo(position),
    findMarkersWithin: (center, radiusMeters) =>
      findMarkers(createDistanceFilter(center, radiusMeters)),
    countMarkersWithin: (center, radiusMeters) =>
      searchTrees([markerTree], createDistanceFilter(center, radiusMeters))
        .count,
    findItemsInBounds(bounds) {
      const trees = [markerTree, ...circleTrees.getTrees()];
      const rows = findRows(trees, createBoundsFilter(bounds));
      return table.getItems(rows, (item) => item !== undefined);
    },

    getVisibleItems: (viewport, selectedId) =>
      selectVisibleItems({
        table,
        markerTree,
        circleTrees,
        viewport,
        selectedRow:
          selectedId === undefined ? undefined : table.findRow(selectedId),
      }),
  };

  return {
    queries,
    addItem,
    setItem(item) {
      const row = table.findRow(item.id);
      if (row === undefined) return addItem(item);
      if (table.items[row] === item) return;
      detachItem(item.id, row);
      table.setRow(row, item);
      attachItem(item, row);
    },
    deleteItem(id) {
      const row = table.findRow(id);
      if (row === undefined) return;
      detachItem(id, row);
      table.removeRow(row, id);
    },
    countItems: (kind) => itemCounts[kind],
  };
}
