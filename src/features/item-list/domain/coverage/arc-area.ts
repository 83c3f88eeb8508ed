import { getDotProduct, subtractVectors, type Vector } from '@/core/geo/vector';

import { type Arc, getEdgePoint } from './cap';

/**
 * Returns the signed area in steradians that `arc` sweeps as seen from `apex`.
 * Over a closed boundary the terms add up to the enclosed area, modulo 4π.
 */
export function getSweptArea({ cap, start, end }: Arc, apex: Vector): number {
  const startPoint = getEdgePoint(cap, start);
  const endPoint = getEdgePoint(cap, end);
  const sweep = end - start;
  const squaredTangent = Math.tan(cap.radius / 2) ** 2;
  const sectorArea = (sweep * cap.chord * cap.chord) / 2;
  const sectorTriangleArea =
    2 *
    Math.atan2(
      squaredTangent * Math.sin(sweep),
      1 + squaredTangent * Math.cos(sweep)
    );
  return (
    sectorArea -
    sectorTriangleArea +
    getTriangleArea(apex, startPoint, endPoint)
  );
}

/** The formula of Van Oosterom and Strackee, on differences for precision. */
function getTriangleArea(apex: Vector, start: Vector, end: Vector): number {
  const first = subtractVectors(start, apex);
  const second = subtractVectors(end, start);
  const tripleProduct =
    apex.x * (first.y * second.z - first.z * second.y) +
    apex.y * (first.z * second.x - first.x * second.z) +
    apex.z * (first.x * second.y - first.y * second.x);
  const denominator =
    1 +
    getDotProduct(apex, start) +
    getDotProduct(start, end) +
    getDotProduct(end, apex);
  return 2 * Math.atan2(tripleProduct, denominator);
}
