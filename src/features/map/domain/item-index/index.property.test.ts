import {
  buildIndex,
  type ItemDataset,
  itemDatasetArbitrary,
} from '@test/support/item-arbitraries';
import {
  getRadiusMeters,
  getSortedIds,
  isInBounds,
} from '@test/support/linear-scan';
import fc from 'fast-check';

import { getCircleBounds } from '@/core/geo/bounds';
import { isSamePosition, type LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';

import type { ItemQueries } from '../item-queries';
import { moveItem } from '../models/item-factory';
import { getItemPosition, type MapItem } from '../models/map-item';

type Check = (
  queries: ItemQueries,
  dataset: ItemDataset,
  position: LatLng
) => void;

/** Runs `check` on a new index, and again after deletions and moves. */
function assertProperty(check: Check): void {
  fc.assert(
    fc.property(itemDatasetArbitrary, (dataset) => {
      const index = buildIndex(dataset.items);
      const checkItems = (items: MapItem[]) =>
        [dataset.center, ...dataset.positions].forEach((position) =>
          check(index.queries, { ...dataset, items }, position)
        );
      checkItems(dataset.items);

      const editedItems = dataset.items.flatMap((item, itemIndex) => {
        if (itemIndex % 3 === 0) return [item];
        if (itemIndex % 3 === 1) {
          index.deleteItem(item.id);
          return [];
        }
        const movedItem = moveItem(
          item,
          getItemPosition(dataset.items[itemIndex >> 1]!)
        );
        index.setItem(movedItem);
        return [movedItem];
      });
      checkItems(editedItems);
    }),
    { seed: 2, numRuns: 40 }
  );
}

function getGapMeters(item: MapItem, position: LatLng): number {
  return (
    getDistanceMeters(position, getItemPosition(item)) - getRadiusMeters(item)
  );
}

function getCirclesBySize(items: readonly MapItem[]) {
  return items
    .filter((item) => item.kind === 'circle')
    .sort(
      (a, b) => getRadiusMeters(a) - getRadiusMeters(b) || b.zIndex - a.zIndex
    );
}

const getIds = (items: readonly MapItem[]) => items.map(({ id }) => id);

describe('against a linear scan', () => {
  test('finds the circles at a position, smallest first', () => {
    assertProperty((queries, { items }, position) => {
      const expected = getCirclesBySize(
        items.filter((item) => getGapMeters(item, position) <= 0)
      );
      expect(getIds(queries.findCirclesAt(position))).toEqual(getIds(expected));
      expect(queries.findSmallestCircleAt(position)).toBe(expected[0]);
    });
  });

  test('finds concentric circles', () => {
    assertProperty((queries, { items }, position) => {
      const expected = getCirclesBySize(
        items.filter((item) => isSamePosition(getItemPosition(item), position))
      );
      const actual = queries.findConcentricCircles(position);
      expect(getIds(actual)).toEqual(getIds(expected));
    });
  });

  test('finds the circle with the nearest edge', () => {
    assertProperty((queries, { items }, { lat, lng }) => {
      for (const position of [
        { lat, lng },
        { lat: -lat, lng: lng / 2 },
      ]) {
        const gaps = items
          .filter(({ kind }) => kind === 'circle')
          .map((item) => getGapMeters(item, position));
        const actual = queries.findNearestCircle(position);
        const actualGap = actual ? getGapMeters(actual, position) : Infinity;
        expect(actualGap).toBe(Math.min(...gaps));
      }
    });
  });

  test('finds and counts the markers within a distance', () => {
    assertProperty((queries, { items, spreadMeters }, position) => {
      for (const radiusMeters of [0, spreadMeters / 20, spreadMeters / 2.5]) {
        const expected = items.filter(
          (item) =>
            item.kind === 'marker' &&
            getGapMeters(item, position) <= radiusMeters
        );
        const actual = queries.findMarkersWithin(position, radiusMeters);
        expect(getSortedIds(actual)).toEqual(getSortedIds(expected));
        expect(queries.countMarkersWithin(position, radiusMeters)).toBe(
          expected.length
        );
      }
    });
  });

  test('finds the items in bounds', () => {
    assertProperty((queries, { items, spreadMeters }, position) => {
      const bounds = getCircleBounds(position, spreadMeters / 4);
      const expected = items.filter((item) => isInBounds(item, bounds));
      expect(getSortedIds(queries.findItemsInBounds(bounds))).toEqual(
        getSortedIds(expected)
      );
    });
  });
});
