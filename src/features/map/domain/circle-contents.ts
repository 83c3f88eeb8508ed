import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';
import { mapInSlices } from '@/core/scheduling/time-slicing';

import type { ItemQueries } from './item-queries';
import { type Circle, getItemPosition, type Marker } from './models/map-item';
import { convertRadiusToMeters } from './models/radius';

export interface MarkerDistance {
  readonly marker: Marker;
  readonly distanceMeters: number;
}

/** The area between two rings; the first band has no inner ring. */
export interface RingBand {
  readonly innerRing?: Circle;
  readonly outerRing: Circle;
  readonly markerCount: number;
}

export function countMarkersInside(items: ItemQueries, circle: Circle): number {
  return items.countMarkersWithin(
    getItemPosition(circle),
    convertRadiusToMeters(circle)
  );
}

/** `rings` share a centre and are sorted smallest first. */
export function countMarkersByBand(
  items: ItemQueries,
  rings: readonly Circle[]
): RingBand[] {
  const counts = rings.map((ring) => countMarkersInside(items, ring));
  return rings.map((outerRing, index) => ({
    innerRing: rings[index - 1],
    outerRing,
    markerCount: (counts[index] ?? 0) - (counts[index - 1] ?? 0),
  }));
}

/** Returns the `limit` markers nearest to `center`, nearest first. */
export async function findNearestMarkers(
  markers: readonly Marker[],
  center: LatLng,
  limit: number
): Promise<MarkerDistance[]> {
  const entries = await mapInSlices(markers, (marker) => ({
    marker,
    distanceMeters: getDistanceMeters(center, marker),
  }));
  // A typed array sorts natively, so only the rows that show need a comparator.
  const sortedDistances = new Float64Array(
    entries.map((entry) => entry.distanceMeters)
  ).sort();
  const maxDistance = sortedDistances[limit - 1] ?? Infinity;
  return entries
    .filter((entry) => entry.distanceMeters <= maxDistance)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, limit);
}

/** Returns the rings of `circle` and the circles at `tapPosition`, smallest first. */
export function findRelatedCircles(
  items: ItemQueries,
  circle: Circle,
  tapPosition?: LatLng
): Circle[] {
  const rings = items.findConcentricCircles(getItemPosition(circle));
  const tappedCircles = tapPosition ? items.findCirclesAt(tapPosition) : [];
  return [...new Set([...tappedCircles, ...rings])].sort(
    (first, second) =>
      convertRadiusToMeters(first) - convertRadiusToMeters(second)
  );
}
