import {
  formatArea,
  formatCoordinates,
  formatDistance,
  formatPortableCoordinates,
  formatSurfaceArea,
} from './measurement-format';

const ENGLISH = { decimal: '.', grouping: ',' };
const GERMAN = { decimal: ',', grouping: '.' };

test.each([
  ['2', '12.566'],
  ['20', '1,256.637'],
  ['0.2', '0.126'],
  ['0.1', '0.0314'],
  ['0.001', '0.00000314'],
  ['26400000', '2,189,564,415,845,942.295'],
])('formats the area of radius %s as %s', (radiusValue, expectedArea) => {
  expect(formatArea({ radiusValue, unit: 'ft' }, ENGLISH)).toBe(expectedArea);
});

test('omits the surface area when it is within 0.1% of πr²', () => {
  expect(
    formatSurfaceArea({ radiusValue: '690', unit: 'km' }, ENGLISH)
  ).toBeUndefined();
});

test('gives the smaller surface area of a large circle', () => {
  expect(
    formatSurfaceArea({ radiusValue: '8000', unit: 'km' }, ENGLISH)
  ).toMatch(/^175,99\d,\d{3}\.\d{3} km²$/);
});

test.each([
  [1234, 'km', '1.23 km'],
  [12, 'km', '0.012 km'],
  [1_234_567, 'km', '1,235 km'],
  [10, 'ft', '33 ft'],
] as const)('formats %d metres in %s as %s', (meters, unit, expected) => {
  expect(formatDistance(meters, unit, ENGLISH)).toBe(expected);
});

test('separates coordinates with a semicolon when the decimal separator is a comma', () => {
  expect(formatCoordinates({ lat: 51.5, lng: -0.12 }, GERMAN)).toBe(
    '51,500000; -0,120000'
  );
});

test('never writes a negative zero', () => {
  expect(formatPortableCoordinates({ lat: -1e-9, lng: 0 })).toBe(
    '0.000000, 0.000000'
  );
});
