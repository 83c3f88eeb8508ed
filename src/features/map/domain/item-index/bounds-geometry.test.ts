import { positionArbitrary } from '@test/support/item-arbitraries';
import fc from 'fast-check';

import { getLongitudeSpan } from '@/core/geo/bounds';
import { getDistanceMeters } from '@/core/geo/sphere';

import { getDistanceToBounds, METERS_PER_DEGREE } from './bounds-geometry';

const STEP_COUNT = 45;

test('agrees with the nearest point of a grid over the bounds', () => {
  fc.assert(
    fc.property(
      positionArbitrary,
      positionArbitrary,
      positionArbitrary,
      (position, first, second) => {
        const south = Math.min(first.lat, second.lat);
        const north = Math.max(first.lat, second.lat);
        const bounds = { south, west: first.lng, north, east: second.lng };
        const latStep = (north - south) / STEP_COUNT;
        const lngStep = getLongitudeSpan(bounds) / STEP_COUNT;
        let gridMeters = Infinity;
        for (let row = 0; row <= STEP_COUNT; row += 1) {
          for (let column = 0; column <= STEP_COUNT; column += 1) {
            const lat = south + row * latStep;
            const lng = bounds.west + column * lngStep;
            const meters = getDistanceMeters(position, { lat, lng });
            gridMeters = Math.min(gridMeters, meters);
          }
        }

        const actualMeters = getDistanceToBounds(position, bounds);
        const halfStepMeters = ((latStep + lngStep) / 2) * METERS_PER_DEGREE;
        expect(actualMeters).toBeLessThan(gridMeters + 1);
        expect(actualMeters).toBeGreaterThan(gridMeters - halfStepMeters - 1);
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});
