import { Decimal } from 'decimal.js';

import {
  MAX_RADIUS_DECIMAL_COUNT,
  type Radius,
  type RadiusUnit,
  validateRadius,
} from '@/features/map/domain/models/radius';

/** Each unit of a file, as a multiple of the unit that stores it. */
const CONVERSIONS = {
  mi: { unit: 'mi', factor: 1 },
  km: { unit: 'km', factor: 1 },
  ft: { unit: 'ft', factor: 1 },
  m: { unit: 'km', factor: 0.001 },
  yd: { unit: 'ft', factor: 3 },
  nmi: { unit: 'km', factor: 1.852 },
} as const satisfies Record<string, { unit: RadiusUnit; factor: number }>;

export type SourceUnit = keyof typeof CONVERSIONS;

const UNIT_PATTERNS: readonly (readonly [SourceUnit, RegExp])[] = [
  ['km', /^(kms?|kilomet(er|re)s?)$/],
  ['mi', /^(mi|(statute)?miles?)$/],
  ['m', /^(m|met(er|re)s?)$/],
  ['ft', /^(ft|feet|foot)$/],
  ['yd', /^(yds?|yards?)$/],
  ['nmi', /^(nmi?|nauticalmiles?)$/],
];

export function findSourceUnit(text: string): SourceUnit | undefined {
  const name = text.toLowerCase().replace(/[\s.]/g, '');
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

/**
 * Converts to a stored unit, rounded to its decimals. Returns `undefined` when
 * the result is outside the limits of a radius.
 */
export function convertSourceRadius(
  value: number,
  sourceUnit: SourceUnit
): Radius | undefined {
  if (!Number.isFinite(value)) return undefined;
  const { unit, factor } = CONVERSIONS[sourceUnit];
  const radius = { radiusValue: String(value), unit };
  const isExact = factor === 1 && !radius.radiusValue.includes('e');
  if (isExact && validateRadius(radius).isOk()) return radius;
  const radiusValue = new Decimal(value)
    .times(factor)
    .toDecimalPlaces(MAX_RADIUS_DECIMAL_COUNT)
    .toFixed();
  return validateRadius({ radiusValue, unit }).unwrapOr(undefined);
}
