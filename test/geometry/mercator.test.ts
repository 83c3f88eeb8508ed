import { geoMercator } from 'd3-geo';
import fc from 'fast-check';

import {
  getMetersPerDp,
  getWorldSize,
  projectPosition,
  unprojectPoint,
} from '@/core/geo/mercator';

import {
  assertProperty,
  createUniformArbitrary,
  expectRelativelyClose,
  getReferenceDistance,
} from './arbitraries';

const positionArbitrary = fc.record({
  lat: createUniformArbitrary(-85, 85),
  lng: createUniformArbitrary(-179.9, 179.9),
});
const zoomArbitrary = createUniformArbitrary(1, 21);

describe('Web Mercator', () => {
  it('projects like d3-geo', () =>
    assertProperty(
      fc.property(positionArbitrary, zoomArbitrary, (position, zoom) => {
        const worldSize = 256 * 2 ** zoom;
        const [x, y] = geoMercator()
          .scale(worldSize / (2 * Math.PI))
          .translate([worldSize / 2, worldSize / 2])([
          position.lng,
          position.lat,
        ])!;
        const point = projectPosition(position, getWorldSize(zoom));
        expect(point.x).toBeCloseTo(x, 3);
        expect(point.y).toBeCloseTo(y, 3);
      })
    ));

  it('unprojects a projected position to itself', () =>
    assertProperty(
      fc.property(positionArbitrary, (position) => {
        const actual = unprojectPoint(projectPosition(position, 512), 512);
        expect(getReferenceDistance(actual, position)).toBeLessThan(0.001);
      })
    ));

  it('puts the poles on the edges of the square', () => {
    expect(projectPosition({ lat: 90, lng: 0 }, 256).y).toBeCloseTo(0, 4);
    expect(projectPosition({ lat: -90, lng: 0 }, 256).y).toBeCloseTo(256, 4);
  });

  it('wraps a point beyond the antimeridian', () => {
    expect(unprojectPoint({ x: 320, y: 128 }, 256)).toEqual({
      lat: 0,
      lng: -90,
    });
  });

  it('gives the ground length of one dp', () =>
    assertProperty(
      fc.property(positionArbitrary, (position) => {
        const worldSize = getWorldSize(12);
        const { x, y } = projectPosition(position, worldSize);
        const neighbor = unprojectPoint({ x: x + 1, y }, worldSize);
        expectRelativelyClose(
          getMetersPerDp(position.lat, 12),
          getReferenceDistance(position, neighbor),
          1e-6
        );
      })
    ));
});
