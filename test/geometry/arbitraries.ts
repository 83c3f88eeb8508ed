import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import type { LatLng } from '@/core/geo/lat-lng';

export const SPHERE_RADIUS_METERS = 6_371_008.8;
export const MAX_RADIUS_METERS = 8_046_720;

/** GeographicLib on the app's sphere: the independent reference. */
export const referenceSphere = new Geodesic.Geodesic(SPHERE_RADIUS_METERS, 0);

export function getReferenceDistance(from: LatLng, to: LatLng): number {
  return referenceSphere.Inverse(from.lat, from.lng, to.lat, to.lng).s12!;
}

export function getReferenceDestination(
  origin: LatLng,
  meters: number,
  bearing: number
): LatLng {
  const result = referenceSphere.Direct(
    origin.lat,
    origin.lng,
    bearing,
    meters
  );
  return { lat: result.lat2!, lng: result.lon2! };
}

/** Uniform in [min, max]. `fc.double` favours values near zero. */
export function createUniformArbitrary(
  min: number,
  max: number
): fc.Arbitrary<number> {
  return fc
    .noBias(fc.integer({ min: 0, max: 1e9 }))
    .map((step) => min + ((max - min) * step) / 1e9);
}

export function createLogUniformArbitrary(
  min: number,
  max: number
): fc.Arbitrary<number> {
  return createUniformArbitrary(Math.log(min), Math.log(max)).map(Math.exp);
}

export const bearingArbitrary = createUniformArbitrary(0, 360);

/** Positions anywhere, with extra weight on the poles and the antimeridian. */
export const positionArbitrary: fc.Arbitrary<LatLng> = fc.record(
  {
    lat: fc.oneof(
      { weight: 3, arbitrary: createUniformArbitrary(-90, 90) },
      fc.constantFrom(90, -90, 89.999, 0)
    ),
    lng: fc.oneof(
      { weight: 3, arbitrary: createUniformArbitrary(-180, 180) },
      fc.constantFrom(180, -180, 179.999, 0)
    ),
  },
  { noNullPrototype: true }
);

export const radiusArbitrary = createLogUniformArbitrary(1, MAX_RADIUS_METERS);

export function assertProperty<Values>(
  property: fc.IRawProperty<Values>,
  runCount = 500
): void | Promise<void> {
  return fc.assert(property, { seed: 1, numRuns: runCount });
}

export function expectRelativelyClose(
  actual: number,
  expected: number,
  tolerance: number
): void {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance * expected);
}
