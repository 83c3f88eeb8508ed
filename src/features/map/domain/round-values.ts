import { Decimal } from 'decimal.js';

import {
  convertRadiusToMeters,
  MAX_RADIUS_BY_UNIT,
  MAX_RADIUS_DECIMAL_COUNT,
  METERS_PER_UNIT,
  type Radius,
  type RadiusUnit,
} from './models/radius';

const MIN_RADIUS_VALUE = 10 ** -MAX_RADIUS_DECIMAL_COUNT;

/** Returns the largest 1, 2 or 5 × 10ⁿ that does not exceed `value`. */
function floorToRoundValue(value: number): number {
  const [mantissa, exponent] = value.toExponential().split('e');
  const digit = [5, 2].find((candidate) => Number(mantissa) >= candidate) ?? 1;
  return Number(`${digit}e${exponent}`);
}

function clampRadius(value: number, unit: RadiusUnit): Radius {
  const radiusValue = new Decimal(value)
    .clamp(MIN_RADIUS_VALUE, MAX_RADIUS_BY_UNIT[unit])
    .toDecimalPlaces(MAX_RADIUS_DECIMAL_COUNT)
    .toFixed();
  return { radiusValue, unit };
}

/** Returns a valid, round radius of at most `maxMeters`. */
export function getRoundRadius(maxMeters: number, unit: RadiusUnit): Radius {
  return clampRadius(
    floorToRoundValue(maxMeters / METERS_PER_UNIT[unit]),
    unit
  );
}

/** Snaps to a valid multiple of a round step of at most `maxStepMeters`. */
export function snapRadius(
  meters: number,
  maxStepMeters: number,
  unit: RadiusUnit
): Radius {
  const step = Number(getRoundRadius(maxStepMeters, unit).radiusValue);
  const stepCount = Math.round(meters / METERS_PER_UNIT[unit] / step);
  return clampRadius(Math.max(1, stepCount) * step, unit);
}

/** Returns the outermost radius plus the innermost: 2, 4, 6 km and so on. */
export function getNextRingRadius(
  innermost: Radius,
  outermost: Radius
): Radius {
  const meters =
    convertRadiusToMeters(innermost) + convertRadiusToMeters(outermost);
  return clampRadius(meters / METERS_PER_UNIT[outermost.unit], outermost.unit);
}

export interface ScaleLength {
  readonly value: number;
  readonly unit: RadiusUnit | 'm';
  readonly meters: number;
}

/** Returns a round length of at most `maxMeters`, in the system of `unit`. */
export function getScaleLength(
  maxMeters: number,
  unit: RadiusUnit
): ScaleLength {
  const [largeUnit, smallUnit] =
    unit === 'km' ? (['km', 'm'] as const) : (['mi', 'ft'] as const);
  const scaleUnit =
    maxMeters >= METERS_PER_UNIT[largeUnit] ? largeUnit : smallUnit;
  const metersPerUnit = scaleUnit === 'm' ? 1 : METERS_PER_UNIT[scaleUnit];
  const value = floorToRoundValue(maxMeters / metersPerUnit);
  return { value, unit: scaleUnit, meters: value * metersPerUnit };
}
