import type { Radius } from '@/features/map/domain/models/radius';

import { convertSourceRadius, findSourceUnit } from '../source-radius';
import { type JsonObject, readNumber, readText } from './json-values';

/** Reads the exact radius that this app's exports carry. */
export function readExportedRadius(properties: JsonObject): Radius | undefined {
  if (properties.radiusUnit === undefined) return undefined;
  const unit = findSourceUnit(readText(properties.radiusUnit) ?? '');
  return unit && convertSourceRadius(readNumber(properties.radiusValue), unit);
}

/**
 * Reads a point's `radius`, in metres unless a property names another unit.
 * Returns `undefined` for a marker.
 */
export function readPointRadius(
  properties: JsonObject
): Radius | 'invalidRadius' | undefined {
  const exportedRadius = readExportedRadius(properties);
  if (exportedRadius) return exportedRadius;
  const { radius, radiusUnit, unit, units } = properties;
  const value = readNumber(radius);
  if (radius === undefined || radius === null || radius === '' || value === 0) {
    return undefined;
  }
  const sourceUnit = findSourceUnit(
    readText(radiusUnit ?? unit ?? units) ?? ''
  );
  return convertSourceRadius(value, sourceUnit ?? 'm') ?? 'invalidRadius';
}
