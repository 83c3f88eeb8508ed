import { buildCircle } from '@test/support/item-builders';
import { Decimal } from 'decimal.js';
import fc from 'fast-check';

import type { LatLng } from '@/core/geo/lat-lng';
import { computeCoverage } from '@/features/item-list/domain/coverage/compute-coverage';
import type { Circle } from '@/features/map/domain/models/map-item';

import {
  bearingArbitrary,
  createUniformArbitrary,
  getReferenceDestination,
  positionArbitrary,
  SPHERE_RADIUS_METERS,
} from './arbitraries';

export interface Disc {
  readonly center: LatLng;
  readonly meters: number;
}

export function buildDiscCircle({ center, meters }: Disc): Circle {
  return buildCircle({
    centerLat: center.lat,
    centerLng: center.lng,
    radiusValue: String(meters / 1000),
    unit: 'km',
  });
}

export async function measureDiscs(discs: readonly Disc[]) {
  const coverage = (await computeCoverage(discs.map(buildDiscCircle), []))!;
  return {
    union: coverage.unionSquareMeters,
    common: coverage.commonArea?.squareMeters ?? 0,
    outline: coverage.commonArea?.outline,
  };
}

export function getDiscArea(meters: number): number {
  const halfAngle = meters / SPHERE_RADIUS_METERS / 2;
  return Math.PI * (2 * SPHERE_RADIUS_METERS * Math.sin(halfAngle)) ** 2;
}

/** Discs of up to `scale` metres, within `spread * scale` of one position. */
export function createClusterArbitrary(
  scaleArbitrary: fc.Arbitrary<number>,
  spread: number,
  maxLength: number
): fc.Arbitrary<{ origin: LatLng; discs: Disc[] }> {
  const memberArbitrary = fc.tuple(
    createUniformArbitrary(0, spread),
    bearingArbitrary,
    createUniformArbitrary(0.4, 1)
  );
  return fc
    .tuple(
      positionArbitrary,
      scaleArbitrary,
      fc.array(memberArbitrary, { minLength: 2, maxLength, size: 'max' })
    )
    .map(([origin, scale, members]) => ({
      origin,
      discs: members.map(([offset, bearing, size]) => ({
        center: getReferenceDestination(origin, offset * scale, bearing),
        meters: size * scale,
      })),
    }));
}

const Precise = Decimal.clone({ precision: 60 });

/** The lens of two caps by the Gauss-Bonnet theorem, in 60-digit arithmetic. */
export function getLensArea(...meters: [number, number, number]): number {
  const [first, second, distance] = meters.map((value) => {
    const angle = new Precise(value).div(SPHERE_RADIUS_METERS);
    return { cos: angle.cos(), sin: angle.sin() };
  });
  const getCorner = (
    opposite: typeof first,
    left: typeof first,
    right: typeof first
  ) =>
    opposite.cos
      .minus(left.cos.times(right.cos))
      .div(left.sin.times(right.sin))
      .acos();
  return Precise.acos(-1)
    .minus(getCorner(distance, first, second))
    .minus(getCorner(second, first, distance).times(first.cos))
    .minus(getCorner(first, second, distance).times(second.cos))
    .times(2 * SPHERE_RADIUS_METERS ** 2)
    .toNumber();
}
