import { area, booleanClockwise, multiPolygon } from '@turf/turf';
import fc from 'fast-check';

import { getCapAreaSquareMeters } from '@/core/geo/sphere';

import { getCircleRings } from './circle-rings';

const circles = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lng: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
  radiusMeters: fc.integer({ min: 1000, max: 8_046_720 }),
});

it('encloses the area of the circle in anticlockwise rings within range', () => {
  fc.assert(
    fc.property(circles, ({ radiusMeters, ...center }) => {
      const rings = getCircleRings(center, radiusMeters).map((ring) =>
        ring.map((vertex) => [...vertex])
      );
      const actualArea = area(multiPolygon(rings.map((ring) => [ring])));

      expect(actualArea / getCapAreaSquareMeters(radiusMeters)).toBeCloseTo(
        1,
        2
      );
      expect(rings.some((ring) => booleanClockwise(ring))).toBe(false);
      expect(rings.flat().every(([lng]) => Math.abs(lng) <= 180)).toBe(true);
    }),
    { seed: 180, numRuns: 500 }
  );
});

it('splits a circle at the antimeridian', () => {
  expect(getCircleRings({ lat: -17, lng: 179.9 }, 100_000)).toHaveLength(2);
});

it.each([90, -90])('closes a circle at the pole of latitude %d', (poleLat) => {
  const [ring] = getCircleRings({ lat: poleLat * 0.9, lng: 20 }, 2_000_000);

  expect(ring).toContainEqual([180, poleLat]);
  expect(ring).toContainEqual([-180, poleLat]);
});
