import type { LatLng } from './lat-lng';
import { getDestination, getDistanceMeters } from './sphere';

/** Returns an open ring of `vertexCount` positions, clockwise from north. */
export function getCircleOutline(
  center: LatLng,
  radiusMeters: number,
  vertexCount: number
): LatLng[] {
  return Array.from({ length: vertexCount }, (_, index) =>
    getDestination(center, radiusMeters, (360 * index) / vertexCount)
  );
}

/** Returns the latitude of the pole inside a circle, if there is one. */
export function findEnclosedPole(
  center: LatLng,
  radiusMeters: number
): 90 | -90 | undefined {
  const lat = center.lat >= 0 ? 90 : -90;
  const distanceMeters = getDistanceMeters(center, { lat, lng: center.lng });
  return distanceMeters < radiusMeters ? lat : undefined;
}
