import type { Bounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';
import { RADIANS_PER_DEGREE } from '@/core/geo/sphere';

import { METERS_PER_DEGREE } from './bounds-geometry';
import type { ItemTable } from './item-table';

/** Covers the rounding error of the distances that an extent is added to. */
const EXTENT_TOLERANCE_METERS = 0.001;

/**
 * The aggregate of some items: their mean position, and their box, which
 * never crosses the antimeridian.
 */
export interface Summary extends LatLng, Bounds {
  readonly count: number;
  readonly minRadiusMeters: number;
  readonly maxRadiusMeters: number;
  /** No item is further than this from the mean position. */
  readonly extentMeters: number;
}

export function summarizeRows(
  { lats, lngs, radiiMeters }: ItemTable,
  rows: readonly number[]
): Summary {
  let latSum = 0;
  let lngSum = 0;
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  let minRadiusMeters = Infinity;
  let maxRadiusMeters = 0;
  // Without a JIT, this form is much faster than an iterator and Math.min.
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] ?? 0;
    const lat = lats[row] ?? 0;
    const lng = lngs[row] ?? 0;
    const radiusMeters = radiiMeters[row] ?? 0;
    latSum += lat;
    lngSum += lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (radiusMeters < minRadiusMeters) minRadiusMeters = radiusMeters;
    if (radiusMeters > maxRadiusMeters) maxRadiusMeters = radiusMeters;
  }
  return createSummary(
    { count: rows.length, latSum, lngSum, minRadiusMeters, maxRadiusMeters },
    { south, west, north, east }
  );
}

export function mergeSummaries(first: Summary, second: Summary): Summary {
  if (first.count === 0) return second;
  if (second.count === 0) return first;
  return createSummary(
    {
      count: first.count + second.count,
      latSum: first.lat * first.count + second.lat * second.count,
      lngSum: first.lng * first.count + second.lng * second.count,
      minRadiusMeters: Math.min(first.minRadiusMeters, second.minRadiusMeters),
      maxRadiusMeters: Math.max(first.maxRadiusMeters, second.maxRadiusMeters),
    },
    {
      south: Math.min(first.south, second.south),
      west: Math.min(first.west, second.west),
      north: Math.max(first.north, second.north),
      east: Math.max(first.east, second.east),
    }
  );
}

interface Totals {
  readonly count: number;
  readonly latSum: number;
  readonly lngSum: number;
  readonly minRadiusMeters: number;
  readonly maxRadiusMeters: number;
}

function createSummary(
  { count, latSum, lngSum, minRadiusMeters, maxRadiusMeters }: Totals,
  { south, west, north, east }: Bounds
): Summary {
  // Rounding can put a mean just outside its box.
  const lat = Math.min(north, Math.max(south, latSum / count));
  const lng = Math.min(east, Math.max(west, lngSum / count));
  const widestLat = Math.max(south, Math.min(north, 0));
  const extentDegrees = Math.hypot(
    Math.max(lat - south, north - lat),
    Math.max(lng - west, east - lng) * Math.cos(widestLat * RADIANS_PER_DEGREE)
  );
  return {
    count,
    lat,
    lng,
    south,
    west,
    north,
    east,
    minRadiusMeters,
    maxRadiusMeters,
    extentMeters: extentDegrees * METERS_PER_DEGREE + EXTENT_TOLERANCE_METERS,
  };
}
