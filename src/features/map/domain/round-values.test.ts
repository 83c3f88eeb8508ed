import fc from 'fast-check';

import { RADIUS_UNITS, validateRadius } from './models/radius';
import {
  getNextRingRadius,
  getRoundRadius,
  getScaleLength,
  snapRadius,
} from './round-values';

test.each([
  [1999, '1'],
  [2000, '2'],
  [740, '0.5'],
  [0.01, '0.001'],
  [5e7, '8000'],
])('rounds %d metres down to %s km', (meters, radiusValue) => {
  expect(getRoundRadius(meters, 'km')).toEqual({ radiusValue, unit: 'km' });
});

test('snaps a radius to the nearest multiple of a round step', () => {
  expect(snapRadius(2340, 130, 'km').radiusValue).toBe('2.3');
});

test('always snaps to a valid radius', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 2e7, noNaN: true }),
      fc.double({ min: 0.01, max: 1e6, noNaN: true }),
      fc.constantFrom(...RADIUS_UNITS),
      (meters, maxStepMeters, unit) =>
        validateRadius(snapRadius(meters, maxStepMeters, unit)).isOk()
    ),
    { seed: 1 }
  );
});

test('spaces the next ring by the innermost radius', () => {
  expect(
    getNextRingRadius(
      { radiusValue: '2', unit: 'km' },
      { radiusValue: '4', unit: 'km' }
    ).radiusValue
  ).toBe('6');
});

test.each([
  [12_000, 'km', 10, 'km'],
  [600, 'km', 500, 'm'],
  [4000, 'ft', 2, 'mi'],
  [100, 'mi', 200, 'ft'],
] as const)(
  'fits a scale within %d metres for %s',
  (maxMeters, defaultUnit, value, unit) => {
    expect(getScaleLength(maxMeters, defaultUnit)).toMatchObject({
      value,
      unit,
    });
  }
);
