import type { LatLng } from './lat-lng';
import { RADIANS_PER_DEGREE } from './sphere';

export interface Vector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export function getUnitVector({ lat, lng }: LatLng): Vector {
  const parallelRadius = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.cos(lng * RADIANS_PER_DEGREE),
    y: parallelRadius * Math.sin(lng * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** The inverse of {@link getUnitVector}, for a vector of any length. */
export function getPosition({ x, y, z }: Vector): LatLng {
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return {
    x: first.x - second.x,
    y: first.y - second.y,
    z: first.z - second.z,
  };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getSquaredDistance(first: Vector, second: Vector): number {
  const x = first.x - second.x;
  const y = first.y - second.y;
  const z = first.z - second.z;
  return x * x + y * y + z * z;
}
