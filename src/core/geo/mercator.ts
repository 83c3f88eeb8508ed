import { type LatLng, normalizeLongitude } from './lat-lng';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from './sphere';

/** A point in dp; `y` grows downwards. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export const MAX_MERCATOR_LATITUDE = 85.051129;

const TILE_SIZE = 256;

/** Returns the width of the world in dp at a Google Maps zoom level. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Projects `position` with Web Mercator onto a square `worldSize` wide. */
export function projectPosition(position: LatLng, worldSize: number): Point {
  const lat = Math.min(
    MAX_MERCATOR_LATITUDE,
    Math.max(-MAX_MERCATOR_LATITUDE, position.lat)
  );
  const mercatorY = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE));
  return {
    x: (position.lng / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

/** The inverse of {@link projectPosition}. */
export function unprojectPoint(point: Point, worldSize: number): LatLng {
  const mercatorY = (0.5 - point.y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: normalizeLongitude((point.x / worldSize - 0.5) * 360),
  };
}

export function getMetersPerDp(lat: number, zoom: number): number {
  const parallelLengthMeters =
    2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelLengthMeters / getWorldSize(zoom);
}
