import type { Bounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';

import { containsLongitude } from './bounds-geometry';
import type { ItemTable } from './item-table';
import type { Filter } from './search';

/** Matches the items whose position or centre lies in `bounds`. */
export function createBoundsFilter(bounds: Bounds): Filter {
  const { south, west, north, east } = bounds;
  const crossesAntimeridian = west > east;
  return {
    matchTile(box) {
      const overlapsLongitudes = crossesAntimeridian
        ? box.east >= west || box.west <= east
        : box.east >= west && box.west <= east;
      if (!overlapsLongitudes || box.north < south || box.south > north) {
        return 'none';
      }
      const isWithinLongitudes = crossesAntimeridian
        ? box.west >= west || box.east <= east
        : box.west >= west && box.east <= east;
      return isWithinLongitudes && box.south >= south && box.north <= north
        ? 'all'
        : 'some';
    },
    matchItem: (lat, lng) =>
      lat >= south && lat <= north && containsLongitude(bounds, lng),
  };
}

/**
 * Matches the markers and circles that come within `maxMeters` of `center`.
 * Tiles are judged by the triangle inequality, which holds on all the sphere.
 */
export function createDistanceFilter(
  center: LatLng,
  maxMeters: number
): Filter {
  return {
    matchTile(summary) {
      const { extentMeters, minRadiusMeters, maxRadiusMeters } = summary;
      const gapMeters = getDistanceMeters(center, summary) - maxMeters;
      if (gapMeters - extentMeters > maxRadiusMeters) return 'none';
      return gapMeters + extentMeters < minRadiusMeters ? 'all' : 'some';
    },
    matchItem: (lat, lng, radiusMeters) =>
      getDistanceMeters(center, { lat, lng }) <= maxMeters + radiusMeters,
  };
}

/** Matches what `filter` does, except `excludedRow`. */
export function excludeRow(
  filter: Filter,
  table: ItemTable,
  excludedRow?: number
): Filter {
  if (excludedRow === undefined) return filter;
  const { lat, lng } = table.getPosition(excludedRow);
  return {
    matchTile(box, level) {
      const match = filter.matchTile(box, level);
      const mayHoldRow =
        lat >= box.south && lat <= box.north && containsLongitude(box, lng);
      return match === 'all' && mayHoldRow ? 'some' : match;
    },
    matchItem: (itemLat, itemLng, radiusMeters, row) =>
      row !== excludedRow &&
      filter.matchItem(itemLat, itemLng, radiusMeters, row),
  };
}
