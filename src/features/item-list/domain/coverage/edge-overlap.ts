import {
  getDotProduct,
  getSquaredDistance,
  subtractVectors,
} from '@/core/geo/vector';

import type { Cap } from './cap';

/**
 * Returns half the angle of `cap`'s edge that lies inside `other`: 0 for none
 * of it and π for all. The half-angle formula, unlike the law of cosines, stays
 * precise for tangent circles and for radii that differ by many magnitudes.
 */
export function getOverlapHalfAngle(cap: Cap, other: Cap): number {
  const halfChord = Math.sqrt(getSquaredDistance(cap, other)) / 2;
  const distance = halfChord < 1 ? 2 * Math.asin(halfChord) : Math.PI;
  const radiusSum = cap.radius + other.radius;
  const radiusDifference = cap.radius - other.radius;
  if (distance >= radiusSum || distance <= radiusDifference) return 0;
  if (distance <= -radiusDifference) return Math.PI;

  const inside =
    Math.sin((distance - radiusDifference) / 2) *
    Math.sin((radiusSum - distance) / 2);
  const outside =
    Math.sin((distance + radiusDifference) / 2) *
    Math.sin((radiusSum + distance) / 2);
  return 2 * Math.atan2(Math.sqrt(inside), Math.sqrt(outside));
}

/** Returns the angle on `cap`'s edge that faces `other`, in [-π, π]. */
export function getDirection(cap: Cap, other: Cap): number {
  // The difference is exact for close centres, so that two caps agree on their
  // common axis however close they are.
  const offset = subtractVectors(other, cap);
  return Math.atan2(
    getDotProduct(offset, cap.north),
    getDotProduct(offset, cap.east)
  );
}
