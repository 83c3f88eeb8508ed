import type { Bounds } from '@/core/geo/bounds';
import { type LatLng, MAX_LATITUDE } from '@/core/geo/lat-lng';
import {
  EARTH_RADIUS_METERS,
  getDistanceMeters,
  RADIANS_PER_DEGREE,
} from '@/core/geo/sphere';

export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

export function containsLongitude(
  { west, east }: Bounds,
  lng: number
): boolean {
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

/** Returns the great-circle distance to `bounds`, which is 0 inside it. */
export function getDistanceToBounds(position: LatLng, bounds: Bounds): number {
  const { lat, lng } = position;
  const { south, west, north, east } = bounds;
  if (containsLongitude(bounds, lng)) {
    return Math.max(south - lat, lat - north, 0) * METERS_PER_DEGREE;
  }

  const westGap = (west - lng + 360) % 360;
  const eastGap = (lng - east + 360) % 360;
  const edgeLng = westGap < eastGap ? west : east;
  const gapCosine = Math.cos((edgeLng - lng) * RADIANS_PER_DEGREE);
  const latRadians = lat * RADIANS_PER_DEGREE;
  // The latitude at which the edge's great circle passes nearest to position.
  const nearestLat =
    Math.atan2(Math.sin(latRadians), Math.cos(latRadians) * gapCosine) /
    RADIANS_PER_DEGREE;

  if (Math.abs(nearestLat) > MAX_LATITUDE) {
    return Math.min(
      getDistanceMeters(position, { lat: south, lng: edgeLng }),
      getDistanceMeters(position, { lat: north, lng: edgeLng })
    );
  }
  const edgeLat = Math.min(north, Math.max(south, nearestLat));
  return getDistanceMeters(position, { lat: edgeLat, lng: edgeLng });
}
