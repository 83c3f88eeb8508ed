import { buildMarker } from '@test/support/item-builders';
import * as turf from '@turf/turf';
import { geoAzimuthalEqualArea } from 'd3-geo';
import fc from 'fast-check';

import type { LatLng } from '@/core/geo/lat-lng';
import { computeCoverage } from '@/features/item-list/domain/coverage/compute-coverage';

import {
  assertProperty,
  createLogUniformArbitrary,
  createUniformArbitrary,
  expectRelativelyClose,
  getReferenceDestination,
  getReferenceDistance,
  MAX_RADIUS_METERS,
  positionArbitrary,
  referenceSphere,
  SPHERE_RADIUS_METERS,
} from './arbitraries';
import {
  buildDiscCircle,
  createClusterArbitrary,
  type Disc,
  measureDiscs,
} from './coverage-support';

const VERTEX_COUNT = 256;
const TOLERANCE = 0.001;
const scaleArbitrary = createLogUniformArbitrary(10, MAX_RADIUS_METERS);

type Shape = ReturnType<typeof turf.union>;

/** Draws discs with GeographicLib, in d3-geo's equal-area projection. */
function projectDiscs(origin: LatLng, discs: readonly Disc[]) {
  const project = geoAzimuthalEqualArea()
    .rotate([-origin.lng, -origin.lat])
    .scale(SPHERE_RADIUS_METERS)
    .translate([0, 0]);
  return turf.featureCollection(
    discs.map(({ center, meters }) => {
      const ring = Array.from({ length: VERTEX_COUNT }, (_, index) => {
        const bearing = (360 * index) / VERTEX_COUNT;
        const { lat, lng } = getReferenceDestination(center, meters, bearing);
        return project([lng, lat])!;
      });
      return turf.polygon([[...ring, ring[0]]]);
    })
  );
}

/** The shoelace formula. Turf winds holes the other way. */
function getPlanarArea(shape: Shape): number {
  if (!shape) return 0;
  return turf.segmentReduce(
    shape,
    (area = 0, segment) => {
      const [[x1, y1], [x2, y2]] = segment!.geometry.coordinates;
      return area + (x1 * y2 - x2 * y1) / 2;
    },
    0
  );
}

describe('coverage against independent libraries', () => {
  it("matches Turf's union", () =>
    assertProperty(
      fc.asyncProperty(
        createClusterArbitrary(createLogUniformArbitrary(10, 4e6), 3, 20),
        async ({ origin, discs }) => {
          const expected = getPlanarArea(
            turf.union(projectDiscs(origin, discs))
          );
          expectRelativelyClose(
            (await measureDiscs(discs)).union,
            expected,
            TOLERANCE
          );
        }
      ),
      20
    ));

  it("matches Turf's intersection", () =>
    assertProperty(
      fc.asyncProperty(
        createClusterArbitrary(scaleArbitrary, 0.35, 12),
        async ({ origin, discs }) => {
          const expected = getPlanarArea(
            turf.intersect(projectDiscs(origin, discs))
          );
          expectRelativelyClose(
            (await measureDiscs(discs)).common,
            expected,
            TOLERANCE
          );
        }
      ),
      20
    ));

  it('matches a count of grid points for huge circles all over the Earth', () => {
    const pointCount = 20_000;
    const grid = Array.from({ length: pointCount }, (_, index) => [
      ((index * 137.50776405) % 360) - 180,
      (Math.asin((2 * index + 1) / pointCount - 1) * 180) / Math.PI,
    ]);
    const discArbitrary = fc.record({
      center: positionArbitrary,
      meters: createUniformArbitrary(5e6, MAX_RADIUS_METERS),
    });
    return assertProperty(
      fc.asyncProperty(
        fc.array(discArbitrary, { minLength: 3, maxLength: 14 }),
        async (discs) => {
          const coveredCount = grid.filter((point) =>
            discs.some(
              ({ center, meters }) =>
                turf.distance(point, [center.lng, center.lat]) <= meters / 1000
            )
          ).length;
          const expected =
            (4 * Math.PI * SPHERE_RADIUS_METERS ** 2 * coveredCount) /
            pointCount;
          expectRelativelyClose(
            (await measureDiscs(discs)).union,
            expected,
            0.003
          );
        }
      ),
      15
    );
  });

  it('outlines the common area, as GeographicLib measures the ring', () =>
    assertProperty(
      fc.asyncProperty(
        createClusterArbitrary(scaleArbitrary, 0.39, 30),
        async ({ discs }) => {
          const { common, outline } = await measureDiscs(discs);
          const polygon = referenceSphere.Polygon(false);
          outline!.forEach(({ lat, lng }) => polygon.AddPoint(lat, lng));
          expectRelativelyClose(
            polygon.Compute(true, true).area!,
            common,
            0.005
          );
        }
      ),
      100
    ));

  it('lists the markers that GeographicLib puts outside every circle', () =>
    assertProperty(
      fc.asyncProperty(
        createClusterArbitrary(scaleArbitrary, 3, 40),
        async ({ discs }) => {
          const markers = discs.flatMap(({ center, meters }, index) =>
            [0.999, 1.001].map((share) =>
              buildMarker(
                getReferenceDestination(center, share * meters, index * 50)
              )
            )
          );
          const coverage = await computeCoverage(
            discs.map(buildDiscCircle),
            markers
          );
          expect(coverage!.uncoveredMarkers).toEqual(
            markers.filter((marker) =>
              discs.every(
                ({ center, meters }) =>
                  getReferenceDistance(center, marker) > meters
              )
            )
          );
        }
      ),
      100
    ));
});
