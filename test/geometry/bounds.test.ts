import fc from 'fast-check';

import {
  type Bounds,
  getCircleBounds,
  getLongitudeSpan,
  mergeBounds,
} from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';

import {
  assertProperty,
  expectRelativelyClose,
  getReferenceDestination,
  positionArbitrary,
  radiusArbitrary,
} from './arbitraries';

const TOLERANCE_DEGREES = 1e-7;

function isInBounds(bounds: Bounds, { lat, lng }: LatLng): boolean {
  const offset = (lng - bounds.west + TOLERANCE_DEGREES + 720) % 360;
  return (
    lat >= bounds.south - TOLERANCE_DEGREES &&
    lat <= bounds.north + TOLERANCE_DEGREES &&
    offset <= getLongitudeSpan(bounds) + 2 * TOLERANCE_DEGREES
  );
}

function sampleEdge(center: LatLng, meters: number, count: number): LatLng[] {
  return Array.from({ length: count }, (_, index) =>
    getReferenceDestination(center, meters, (360 * index) / count)
  );
}

describe('getCircleBounds', () => {
  it('contains the edge that GeographicLib gives', () =>
    assertProperty(
      fc.property(positionArbitrary, radiusArbitrary, (center, meters) => {
        const bounds = getCircleBounds(center, meters);
        const edge = sampleEdge(center, meters, 36);
        expect(edge.filter((point) => !isInBounds(bounds, point))).toEqual([]);
      })
    ));

  it('is no wider than the circle', () => {
    const center = { lat: 60, lng: 0 };
    const edge = sampleEdge(center, 2_000_000, 3600);
    expectRelativelyClose(
      getCircleBounds(center, 2_000_000).east,
      Math.max(...edge.map(({ lng }) => lng)),
      1e-5
    );
  });

  it('has west > east across the antimeridian', () => {
    const { west, east } = getCircleBounds({ lat: 0, lng: 180 }, 111_195);
    expect(west).toBeCloseTo(179, 4);
    expect(east).toBeCloseTo(-179, 4);
  });

  it('spans every longitude around a pole', () => {
    expect(getCircleBounds({ lat: -89, lng: 30 }, 200_000)).toMatchObject({
      south: -90,
      west: -180,
      east: 180,
    });
  });
});

describe('mergeBounds', () => {
  it('returns undefined for no box', () => {
    expect(mergeBounds([])).toBeUndefined();
  });

  it('takes the short way across the antimeridian', () => {
    expect(
      mergeBounds([
        { south: 0, west: 170, north: 1, east: 175 },
        { south: -5, west: -178, north: 0, east: -172 },
      ])
    ).toEqual({ south: -5, west: 170, north: 1, east: -172 });
  });

  it('contains every merged circle', () =>
    assertProperty(
      fc.property(
        fc.array(fc.tuple(positionArbitrary, radiusArbitrary), {
          minLength: 1,
        }),
        (circles) => {
          const bounds = mergeBounds(
            circles.map(([center, meters]) => getCircleBounds(center, meters))
          )!;
          const edge = circles.flatMap(([center, meters]) =>
            sampleEdge(center, meters, 8)
          );
          expect(edge.filter((point) => !isInBounds(bounds, point))).toEqual(
            []
          );
        }
      )
    ));
});
