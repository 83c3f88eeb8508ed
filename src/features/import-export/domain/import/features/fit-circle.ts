import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';
import {
  getDotProduct,
  getPosition,
  getUnitVector,
  subtractVectors,
} from '@/core/geo/vector';

const RADIUS_TOLERANCE = 0.01;
/**
 * The longest edge, in radii. The corners of any rectangle lie on a circle;
 * this admits a regular polygon from 12 sides.
 */
const MAX_EDGE_RATIO = 0.55;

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
  const vectors = ring.map(getUnitVector);
  const origin = vectors[0] ?? { x: 1, y: 0, z: 0 };
  let [x, y, z] = [0, 0, 0];
  let previous = { x: 0, y: 0, z: 0 };
  for (const vector of vectors) {
    const offset = subtractVectors(vector, origin);
    x += previous.y * offset.z - previous.z * offset.y;
    y += previous.z * offset.x - previous.x * offset.z;
    z += previous.x * offset.y - previous.y * offset.x;
    previous = offset;
  }
  const sign = getDotProduct({ x, y, z }, origin) < 0 ? -1 : 1;
  return getPosition({ x: sign * x, y: sign * y, z: sign * z });
}
