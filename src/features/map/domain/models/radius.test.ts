import fc from 'fast-check';

import {
  convertRadiusToMeters,
  MAX_RADIUS_BY_UNIT,
  parseRadius,
  RADIUS_UNITS,
} from './radius';

const ENGLISH = { decimal: '.', grouping: ',' };

test.each([
  ['', 'km', 'radius.error.empty'],
  ['two', 'km', 'radius.error.notNumber'],
  ['0', 'km', 'radius.error.zero'],
  ['-0.0', 'km', 'radius.error.zero'],
  ['-2', 'km', 'radius.error.negative'],
  ['1.2345', 'km', 'radius.error.tooPrecise'],
  ['8000.001', 'km', 'radius.error.tooLarge'],
  ['5000.001', 'mi', 'radius.error.tooLarge'],
  ['26400000.001', 'ft', 'radius.error.tooLarge'],
] as const)('rejects %j %s with %s', (text, unit, expectedKey) => {
  expect(parseRadius(text, unit, ENGLISH)._unsafeUnwrapErr().key).toBe(
    expectedKey
  );
});

test.each(RADIUS_UNITS)('accepts the maximum radius in %s', (unit) => {
  const radiusValue = String(MAX_RADIUS_BY_UNIT[unit]);
  expect(parseRadius(radiusValue, unit, ENGLISH)._unsafeUnwrap()).toEqual({
    radiusValue,
    unit,
  });
});

test('accepts every radius within the limits, with a trailing zero too', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8_000_000 }), (meters) => {
      const radius = parseRadius((meters / 1000).toFixed(4), 'km', ENGLISH);
      expect(radius._unsafeUnwrap().radiusValue).toBe(String(meters / 1000));
    }),
    { seed: 1 }
  );
});

test('returns either an error or a plain decimal within the limits', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'0123456789.,- e'),
    maxLength: 8,
  });
  fc.assert(
    fc.property(text, (typedText) => {
      const radius = parseRadius(typedText, 'km', ENGLISH);
      fc.pre(radius.isOk());
      const { radiusValue } = radius._unsafeUnwrap();
      expect(radiusValue).toMatch(/^(0|[1-9]\d*)(\.\d{0,2}[1-9])?$/);
      expect(Number(radiusValue)).toBeGreaterThan(0);
      expect(Number(radiusValue)).toBeLessThanOrEqual(8000);
    }),
    { seed: 1, numRuns: 500 }
  );
});

test.each([
  ['mi', 1609.344],
  ['km', 1000],
  ['ft', 0.3048],
] as const)('converts 1 %s to %d metres', (unit, expectedMeters) => {
  expect(convertRadiusToMeters({ radiusValue: '1', unit })).toBe(
    expectedMeters
  );
});
