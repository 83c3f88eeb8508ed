import type { LatLng } from '@/core/geo/lat-lng';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '@/core/geo/sphere';
import { getUnitVector, type Vector } from '@/core/geo/vector';

export const FULL_TURN = 2 * Math.PI;

/** A circle on the unit sphere, smaller than a hemisphere, around its vector. */
export interface Cap extends Vector {
  /** In radians. */
  readonly radius: number;
  /** The radius as a chord, which stays precise where a cosine rounds to 1. */
  readonly chord: number;
  /** The tangent axes at the centre. */
  readonly east: Vector;
  readonly north: Vector;
}

/** A part of a cap's edge, in radians counter-clockwise from east. */
export interface Arc {
  readonly cap: Cap;
  readonly start: number;
  readonly end: number;
}

export function createCap(center: LatLng, radiusMeters: number): Cap {
  const { x, y, z } = getUnitVector(center);
  const lngSine = Math.sin(center.lng * RADIANS_PER_DEGREE);
  const lngCosine = Math.cos(center.lng * RADIANS_PER_DEGREE);
  const radius = radiusMeters / EARTH_RADIUS_METERS;
  return {
    x,
    y,
    z,
    radius,
    chord: 2 * Math.sin(radius / 2),
    east: { x: -lngSine, y: lngCosine, z: 0 },
    north: { x: -z * lngCosine, y: -z * lngSine, z: Math.hypot(x, y) },
  };
}

export function getEdgePoint(cap: Cap, angle: number): Vector {
  const { east, north, radius } = cap;
  const height = Math.cos(radius);
  const eastOffset = Math.sin(radius) * Math.cos(angle);
  const northOffset = Math.sin(radius) * Math.sin(angle);
  return {
    x: height * cap.x + eastOffset * east.x + northOffset * north.x,
    y: height * cap.y + eastOffset * east.y + northOffset * north.y,
    z: height * cap.z + northOffset * north.z,
  };
}
