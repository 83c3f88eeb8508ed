import fc from 'fast-check';

import {
  assertProperty,
  bearingArbitrary,
  createLogUniformArbitrary,
  createUniformArbitrary,
  expectRelativelyClose,
  getReferenceDestination,
  MAX_RADIUS_METERS,
  positionArbitrary,
} from './arbitraries';
import { getDiscArea, getLensArea, measureDiscs } from './coverage-support';

const TOLERANCE = 1e-4;
const MIN_RADIUS_METERS = 0.0003048;
const radiusArbitrary = createLogUniformArbitrary(
  MIN_RADIUS_METERS,
  MAX_RADIUS_METERS
);

/** Two discs of any two sizes, `getDistance` apart. */
function assertPairProperty(
  getDistance: (small: number, large: number, fraction: number) => number,
  getExpectedCommon: (small: number, large: number, distance: number) => number
) {
  return assertProperty(
    fc.asyncProperty(
      positionArbitrary,
      bearingArbitrary,
      fc.tuple(radiusArbitrary, radiusArbitrary),
      createUniformArbitrary(0.05, 0.95),
      async (center, bearing, radii, fraction) => {
        const [small, large] = [Math.min(...radii), Math.max(...radii)];
        const distance = getDistance(small, large, fraction);
        const { union, common } = await measureDiscs([
          { center, meters: large },
          {
            center: getReferenceDestination(center, distance, bearing),
            meters: small,
          },
        ]);
        const expectedCommon = getExpectedCommon(small, large, distance);
        const expectedUnion =
          getDiscArea(small) + getDiscArea(large) - expectedCommon;
        expectRelativelyClose(union, expectedUnion, TOLERANCE);
        expect(Math.abs(common - expectedCommon)).toBeLessThan(
          TOLERANCE * (expectedCommon || getDiscArea(small))
        );
      }
    ),
    300
  );
}

describe('coverage of two circles from 0.001 ft to 5,000 mi', () => {
  it('matches the lens formula when they cross', () =>
    assertPairProperty(
      (small, large, fraction) => large + small * (2 * fraction - 1),
      getLensArea
    ));

  it('has the inner circle in common when they are nested', () =>
    assertPairProperty(
      (small, large, fraction) => (large - small) * fraction,
      getDiscArea
    ));

  it('has the inner circle in common when it touches from inside', () =>
    assertPairProperty((small, large) => large - small, getDiscArea));

  it('has nothing in common when they touch from outside', () =>
    assertPairProperty(
      (small, large) => large + small,
      () => 0
    ));

  it('has nothing in common when they are apart', () =>
    assertPairProperty(
      (small, large, fraction) => (large + small) * (1 + fraction / 5),
      () => 0
    ));
});
