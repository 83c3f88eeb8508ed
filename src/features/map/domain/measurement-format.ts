import { Decimal } from 'decimal.js';

import { COORDINATE_DECIMAL_COUNT, type LatLng } from '@/core/geo/lat-lng';
import { getCapAreaSquareMeters } from '@/core/geo/sphere';
import {
  formatDecimalText,
  type NumberSeparators,
} from '@/core/i18n/decimal-text';

import {
  convertRadiusToMeters,
  METERS_PER_UNIT,
  type Radius,
  type RadiusUnit,
} from './models/radius';

// The largest area, 2.2e15 ft², needs 19 digits at three decimals.
const PreciseDecimal = Decimal.clone({ precision: 30 });
const PI = new PreciseDecimal('3.14159265358979323846264338328');

const AREA_DIGIT_COUNT = 3;
/** From here up, the decimals of a floating-point area would be noise. */
const MIN_WHOLE_AREA = 1e9;
const SURFACE_AREA_TOLERANCE = 0.001;

export function getAreaUnit(unit: RadiusUnit): string {
  return `${unit}²`;
}

/** Formats π × r², without its unit. */
export function formatArea(
  radius: Radius,
  separators: NumberSeparators
): string {
  const area = PI.times(new PreciseDecimal(radius.radiusValue).pow(2));
  return formatAreaValue(area, separators);
}

/** Formats an area on the sphere, with its unit. */
export function formatSquareMeters(
  squareMeters: number,
  unit: RadiusUnit,
  separators: NumberSeparators
): string {
  const area = new PreciseDecimal(squareMeters / METERS_PER_UNIT[unit] ** 2);
  const text = area.gte(MIN_WHOLE_AREA)
    ? formatDecimalText(area.toFixed(0), separators)
    : formatAreaValue(area, separators);
  return `${text} ${getAreaUnit(unit)}`;
}

/** Formats the area on the sphere if it is over 0.1% below π × r². */
export function formatSurfaceArea(
  radius: Radius,
  separators: NumberSeparators
): string | undefined {
  const radiusMeters = convertRadiusToMeters(radius);
  const surfaceArea = getCapAreaSquareMeters(radiusMeters);
  const flatArea = Math.PI * radiusMeters ** 2;
  if (1 - surfaceArea / flatArea <= SURFACE_AREA_TOLERANCE) return undefined;
  return formatSquareMeters(surfaceArea, radius.unit, separators);
}

/** Three decimals; below 0.1, three significant digits. */
function formatAreaValue(area: Decimal, separators: NumberSeparators): string {
  const decimalCount =
    area.isZero() || area.gte('0.1')
      ? AREA_DIGIT_COUNT
      : AREA_DIGIT_COUNT - 1 - area.toSignificantDigits(AREA_DIGIT_COUNT).e;
  return formatDecimalText(area.toFixed(decimalCount), separators);
}

export function formatRadius(
  radius: Radius,
  separators: NumberSeparators
): string {
  return `${formatDecimalText(radius.radiusValue, separators)} ${radius.unit}`;
}

/** Formats a distance to about three significant digits, with its unit. */
export function formatDistance(
  meters: number,
  unit: RadiusUnit,
  separators: NumberSeparators
): string {
  const value = meters / METERS_PER_UNIT[unit];
  const rounded =
    value >= 100 || unit === 'ft'
      ? Math.round(value)
      : Number(Number(value.toPrecision(3)).toFixed(3));
  return formatRadius({ radiusValue: String(rounded), unit }, separators);
}

/** Formats degrees to six decimals with a decimal point, never as `-0`. */
export function formatDegrees(degrees: number): string {
  const text = degrees.toFixed(COORDINATE_DECIMAL_COUNT);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

/** Formats `lat, lng` with decimal points, which other apps can read. */
export function formatPortableCoordinates({ lat, lng }: LatLng): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`;
}

/** Formats a position for the screen; `lat; lng` with a decimal comma. */
export function formatCoordinates(
  { lat, lng }: LatLng,
  separators: NumberSeparators
): string {
  return [lat, lng]
    .map((degrees) => formatDecimalText(formatDegrees(degrees), separators))
    .join(separators.decimal === ',' ? '; ' : ', ');
}
