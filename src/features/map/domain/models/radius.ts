import { err, ok, type Result } from 'neverthrow';

import {
  type NumberSeparators,
  parseDecimalText,
} from '@/core/i18n/decimal-text';
import type { Message } from '@/core/i18n/message';

export const RADIUS_UNITS = ['mi', 'km', 'ft'] as const;

export type RadiusUnit = (typeof RADIUS_UNITS)[number];

export interface Radius {
  /** A plain decimal string, such as `1500.25`. */
  readonly radiusValue: string;
  readonly unit: RadiusUnit;
}

export const METERS_PER_UNIT: Readonly<Record<RadiusUnit, number>> = {
  mi: 1609.344,
  km: 1000,
  ft: 0.3048,
};

export const MAX_RADIUS_BY_UNIT: Readonly<Record<RadiusUnit, number>> = {
  mi: 5000,
  km: 8000,
  ft: 26_400_000,
};

export const MAX_RADIUS_DECIMAL_COUNT = 3;

export function convertRadiusToMeters({ radiusValue, unit }: Radius): number {
  return Number(radiusValue) * METERS_PER_UNIT[unit];
}

/** Parses typed text and checks it against the limits of `unit`. */
export function parseRadius(
  text: string,
  unit: RadiusUnit,
  separators: NumberSeparators
): Result<Radius, Message> {
  if (text.trim() === '') return err({ key: 'radius.error.empty' });
  const radiusValue = parseDecimalText(text, separators);
  if (radiusValue === undefined) return err({ key: 'radius.error.notNumber' });
  return validateRadius({ radiusValue, unit });
}

/** Checks a radius whose `radiusValue` is already a plain decimal string. */
export function validateRadius(radius: Radius): Result<Radius, Message> {
  const { radiusValue, unit } = radius;
  const value = Number(radiusValue);
  const max = MAX_RADIUS_BY_UNIT[unit];
  const [, fraction = ''] = radiusValue.split('.');

  if (value < 0) return err({ key: 'radius.error.negative' });
  if (value === 0) return err({ key: 'radius.error.zero' });
  if (value > max) {
    return err({ key: 'radius.error.tooLarge', params: { max, unit } });
  }
  if (fraction.length > MAX_RADIUS_DECIMAL_COUNT) {
    return err({
      key: 'radius.error.tooPrecise',
      params: { count: MAX_RADIUS_DECIMAL_COUNT },
    });
  }
  return ok(radius);
}
