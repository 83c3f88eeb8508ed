import type { LatLng } from '@/core/geo/lat-lng';
import { getBearingDegrees, RADIANS_PER_DEGREE } from '@/core/geo/sphere';
import { getPosition, type Vector } from '@/core/geo/vector';

import { type Arc, getEdgePoint } from './cap';

const MAX_STEP_RADIANS = 2 * RADIANS_PER_DEGREE;
/** Shared among the arcs, so that a lens of two short arcs is still curved. */
const MIN_VERTEX_COUNT = 96;

/** Joins the arcs around a convex region into an open, clockwise ring. */
export function getConvexOutline(arcs: readonly Arc[]): LatLng[] {
  const points = arcs.flatMap((arc) =>
    sampleArc(arc, MIN_VERTEX_COUNT / arcs.length)
  );
  const centroid = getPosition(sumVectors(points));
  return points
    .map(getPosition)
    .map((position) => ({
      position,
      bearing: getBearingDegrees(centroid, position),
    }))
    .sort((first, second) => first.bearing - second.bearing)
    .map(({ position }) => position);
}

function sampleArc({ cap, start, end }: Arc, minStepCount: number): Vector[] {
  const sweep = end - start;
  const stepCount = Math.ceil(Math.max(minStepCount, sweep / MAX_STEP_RADIANS));
  return Array.from({ length: stepCount }, (_, index) =>
    getEdgePoint(cap, start + (sweep * index) / stepCount)
  );
}

function sumVectors(vectors: readonly Vector[]): Vector {
  const sum = { x: 0, y: 0, z: 0 };
  for (const { x, y, z } of vectors) {
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }
  return sum;
}
