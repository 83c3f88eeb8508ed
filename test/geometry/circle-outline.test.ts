import fc from 'fast-check';

import { findEnclosedPole, getCircleOutline } from '@/core/geo/circle-outline';

import {
  assertProperty,
  getReferenceDestination,
  getReferenceDistance,
  positionArbitrary,
  radiusArbitrary,
} from './arbitraries';

describe('getCircleOutline', () => {
  it('returns evenly spaced edge points, clockwise from north', () =>
    assertProperty(
      fc.property(positionArbitrary, radiusArbitrary, (center, meters) => {
        const outline = getCircleOutline(center, meters, 12);
        expect(outline).toHaveLength(12);
        outline.forEach((vertex, index) => {
          const expected = getReferenceDestination(center, meters, 30 * index);
          expect(getReferenceDistance(vertex, expected)).toBeLessThan(0.001);
        });
      })
    ));
});

describe('findEnclosedPole', () => {
  it('returns the pole that GeographicLib puts within the radius', () =>
    assertProperty(
      fc.property(positionArbitrary, radiusArbitrary, (center, meters) => {
        const expectedPole = [90, -90].find(
          (lat) => getReferenceDistance(center, { lat, lng: 0 }) < meters
        );
        expect(findEnclosedPole(center, meters)).toBe(expectedPole);
      })
    ));
});
