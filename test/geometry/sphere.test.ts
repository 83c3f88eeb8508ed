import { geoArea, geoCircle } from 'd3-geo';
import fc from 'fast-check';

import {
  getBearingDegrees,
  getCapAreaSquareMeters,
  getDestination,
  getDistanceMeters,
} from '@/core/geo/sphere';

import {
  assertProperty,
  bearingArbitrary,
  createLogUniformArbitrary,
  expectRelativelyClose,
  getReferenceDestination,
  getReferenceDistance,
  MAX_RADIUS_METERS,
  positionArbitrary,
  radiusArbitrary,
  SPHERE_RADIUS_METERS,
} from './arbitraries';

const QUARTER_TURN_METERS = (Math.PI / 2) * SPHERE_RADIUS_METERS;

describe('getDistanceMeters', () => {
  it.each([
    [{ lat: 0, lng: 0 }, { lat: 90, lng: 77 }, 1],
    [{ lat: 0, lng: 135 }, { lat: 0, lng: -135 }, 1],
    [{ lat: 0, lng: 0 }, { lat: 0, lng: 180 }, 2],
    [{ lat: 10, lng: 180 }, { lat: 10, lng: -180 }, 0],
  ])('measures %j to %j as %d quarter turns', (from, to, turnCount) => {
    expect(getDistanceMeters(from, to)).toBeCloseTo(
      turnCount * QUARTER_TURN_METERS,
      3
    );
  });

  it('matches GeographicLib to a millimetre up to the largest radius', () =>
    assertProperty(
      fc.property(
        positionArbitrary,
        radiusArbitrary,
        bearingArbitrary,
        (from, meters, bearing) => {
          const to = getReferenceDestination(from, meters, bearing);
          expect(getDistanceMeters(from, to)).toBeCloseTo(meters, 3);
        }
      )
    ));
});

describe('getBearingDegrees', () => {
  it('matches GeographicLib and lies in [0, 360)', () =>
    assertProperty(
      fc.property(
        positionArbitrary,
        radiusArbitrary,
        bearingArbitrary,
        (from, meters, expectedBearing) => {
          const to = getReferenceDestination(from, meters, expectedBearing);
          const bearing = getBearingDegrees(from, to);
          expect(((bearing - expectedBearing + 540) % 360) - 180).toBeCloseTo(
            0,
            4
          );
          expect(bearing).toBeGreaterThanOrEqual(0);
          expect(bearing).toBeLessThan(360);
        }
      )
    ));
});

describe('getDestination', () => {
  it('matches GeographicLib to a millimetre, with longitude in range', () =>
    assertProperty(
      fc.property(
        positionArbitrary,
        radiusArbitrary,
        bearingArbitrary,
        (origin, meters, bearing) => {
          const actual = getDestination(origin, meters, bearing);
          const expected = getReferenceDestination(origin, meters, bearing);
          expect(getReferenceDistance(actual, expected)).toBeLessThan(0.001);
          expect(Math.abs(actual.lng)).toBeLessThanOrEqual(180);
        }
      )
    ));
});

describe('getCapAreaSquareMeters', () => {
  it('gives 2πR² for a hemisphere', () => {
    expectRelativelyClose(
      getCapAreaSquareMeters(QUARTER_TURN_METERS),
      2 * Math.PI * SPHERE_RADIUS_METERS ** 2,
      1e-12
    );
  });

  it('gives πr² for a millimetre', () => {
    expectRelativelyClose(getCapAreaSquareMeters(0.001), Math.PI * 1e-6, 1e-12);
  });

  it('matches the area of a d3-geo circle', () =>
    assertProperty(
      fc.property(
        createLogUniformArbitrary(100, MAX_RADIUS_METERS),
        (meters) => {
          const degrees = (90 * meters) / QUARTER_TURN_METERS;
          const polygon = geoCircle().radius(degrees).precision(0.5)();
          expectRelativelyClose(
            getCapAreaSquareMeters(meters),
            geoArea(polygon) * SPHERE_RADIUS_METERS ** 2,
            1e-4
          );
        }
      ),
      100
    ));
});
