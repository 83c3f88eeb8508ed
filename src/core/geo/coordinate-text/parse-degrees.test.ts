import { parseDegrees } from '.';

describe('parseDegrees', () => {
  it.each([
    ['51.5', 'lat', 51.5],
    [' 51,5 ', 'lat', 51.5],
    ['51.', 'lat', 51],
    ['−0.12', 'lng', -0.12],
    ['-.5', 'lng', -0.5],
    ['1E-05', 'lng', 0.00001],
    ['33.95° S', 'lat', -33.95],
    ['w 2 30', 'lng', -2.5],
    [`48°51'30"N`, 'lat', 48.858333],
    ['-180', 'lng', -180],
  ] as const)('reads "%s" as %s', (text, axis, expectedDegrees) => {
    expect(parseDegrees(text, axis)._unsafeUnwrap()).toBeCloseTo(
      expectedDegrees,
      6
    );
  });

  it('returns 0 for -0', () => {
    expect(parseDegrees('-0', 'lat')._unsafeUnwrap()).toBe(0);
  });

  it.each([
    ['', 'lat', 'lat.empty'],
    ['north', 'lat', 'lat.notNumber'],
    ['48 51', 'lat', 'lat.notNumber'],
    ['0x10', 'lng', 'lng.notNumber'],
    ['1E5', 'lng', 'lng.notNumber'],
    ['1.234,5', 'lng', 'lng.notNumber'],
    [`48.5°30'`, 'lat', 'lat.notNumber'],
    ['90.000001', 'lat', 'lat.outOfRange'],
    [`180°0'1"E`, 'lng', 'lng.outOfRange'],
    ['2.29 E', 'lat', 'lat.wrongAxis'],
  ] as const)('refuses "%s" as %s', (text, axis, key) => {
    expect(parseDegrees(text, axis)._unsafeUnwrapErr()).toEqual({
      key: `coordinates.${key}`,
    });
  });
});
