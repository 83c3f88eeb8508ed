import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters, RADIANS_PER_DEGREE } from '@/core/geo/sphere';

const RADIUS_TOLERANCE = 0.01;
/**
 * The longest edge, in radii. The corners of any rectangle lie on a circle;
 * this admits a regular polygon from 12 sides.
 */
const MAX_EDGE_RATIO = 0.55;

type Vector = readonly [number, number, number];

export interface FittedCircle {
  readonly center: LatLng;
  readonly radiusMeters: number;
}

/** Returns the circle that every vertex of a closed ring fits within 1%. */
export function fitCircle(ring: readonly LatLng[]): FittedCircle | undefined {
  const center = findRingCenter(ring);
  const radiusMeters = getMeanDistance(ring, center);
  const isCircle = ring.every(
    (vertex, index) =>
      isOnCircle(vertex, { center, radiusMeters }) &&
      getDistanceMeters(vertex, ring.at(index - 1) ?? vertex) <=
        MAX_EDGE_RATIO * radiusMeters
  );
  return isCircle && radiusMeters > 0 ? { center, radiusMeters } : undefined;
}

export function isOnCircle(vertex: LatLng, circle: FittedCircle): boolean {
  const ratio = getDistanceMeters(circle.center, vertex) / circle.radiusMeters;
  return Math.abs(ratio - 1) <= RADIUS_TOLERANCE;
}

export function getMeanDistance(
  ring: readonly LatLng[],
  center: LatLng
): number {
  const distances = ring.map((vertex) => getDistanceMeters(center, vertex));
  return distances.reduce((sum, meters) => sum + meters, 0) / ring.length;
}

/**
 * A circle on a sphere lies in a plane whose normal points at its centre.
 * Newell's method finds that normal however the vertices are spaced.
 */
export function findRingCenter(ring: readonly LatLng[]): LatLng {
  const vectors = ring.map(convertToVector);
  const [originX, originY, originZ] = vectors[0] ?? [1, 0, 0];
  let [x, y, z] = [0, 0, 0];
  let previous: Vector = [0, 0, 0];
  for (const vector of vectors) {
    const [a, b, c] = previous;
    previous = [vector[0] - originX, vector[1] - originY, vector[2] - originZ];
    x += b * previous[2] - c * previous[1];
    y += c * previous[0] - a * previous[2];
    z += a * previous[1] - b * previous[0];
  }
  const sign = x * originX + y * originY + z * originZ < 0 ? -1 : 1;
  return {
    lat: Math.atan2(sign * z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: Math.atan2(sign * y, sign * x) / RADIANS_PER_DEGREE,
  };
}

function convertToVector(position: LatLng): Vector {
  const lat = position.lat * RADIANS_PER_DEGREE;
  const lng = position.lng * RADIANS_PER_DEGREE;
  const cosine = Math.cos(lat);
  return [cosine * Math.cos(lng), cosine * Math.sin(lng), Math.sin(lat)];
}
