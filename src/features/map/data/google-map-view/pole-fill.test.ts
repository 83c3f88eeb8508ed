import { booleanPointInPolygon, polygon } from '@turf/turf';
import fc from 'fast-check';

import { findEnclosedPole, getCircleOutline } from '@/core/geo/circle-outline';
import { type LatLng, normalizeLongitude } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';

import { enclosesPole, getPoleFillRings } from './pole-fill';

const OPTIONS = { seed: 453, numRuns: 300 };
const MARGIN_METERS = 50_000;

const positions = fc.record({
  lat: fc.integer({ min: -8400, max: 8400 }).map((value) => value / 100),
  lng: fc.integer({ min: -17_999, max: 17_999 }).map((value) => value / 100),
});
const radii = fc.integer({ min: 1000, max: 8_046_720 });

/** Tests a ring as the SDKs draw it: each edge takes the shorter way round. */
function isInsideRing(ring: LatLng[], { lat, lng }: LatLng): boolean {
  let vertexLng = ring[0]!.lng;
  const vertices = ring.map((vertex) => {
    vertexLng += normalizeLongitude(vertex.lng - vertexLng);
    return [vertexLng, vertex.lat];
  });
  const shape = polygon([[...vertices, vertices[0]!]]);
  return [-360, 0, 360].some((offset) =>
    booleanPointInPolygon([lng + offset, lat], shape)
  );
}

it('detects the outlines of the circles that enclose a pole', () => {
  fc.assert(
    fc.property(positions, radii, (center, radiusMeters) => {
      expect(enclosesPole(getCircleOutline(center, radiusMeters, 360))).toBe(
        findEnclosedPole(center, radiusMeters) !== undefined
      );
    }),
    OPTIONS
  );
});

it('covers a position inside a polar circle once, and no other', () => {
  fc.assert(
    fc.property(
      positions,
      radii,
      positions,
      (center, radiusMeters, position) => {
        const distanceMeters = getDistanceMeters(center, position);
        fc.pre(findEnclosedPole(center, radiusMeters) !== undefined);
        fc.pre(Math.abs(distanceMeters - radiusMeters) > MARGIN_METERS);
        const rings = getPoleFillRings(
          getCircleOutline(center, radiusMeters, 360)
        );
        // The offset keeps the position off the two meridians between the rings.
        const samplePosition = { ...position, lng: position.lng + 0.001 };
        expect(rings.some(enclosesPole)).toBe(false);
        expect(
          rings.filter((ring) => isInsideRing(ring, samplePosition))
        ).toHaveLength(distanceMeters < radiusMeters ? 1 : 0);
      }
    ),
    OPTIONS
  );
});
