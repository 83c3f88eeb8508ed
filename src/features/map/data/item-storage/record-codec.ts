import { MAX_LATITUDE, MAX_LONGITUDE } from '@/core/geo/lat-lng';

import type { MapItem } from '../../domain/models/map-item';
import {
  MAX_RADIUS_BY_UNIT,
  type RadiusUnit,
} from '../../domain/models/radius';
import { isSwatchColor } from '../../domain/models/swatch';

/** The index of the field that names the import which wrote a record. */
export const IMPORT_ID_INDEX = 8;

const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;

/** Returns the fields of `item` in the order of format version 1. */
export function encodeRecord(
  item: MapItem,
  importId: string | null
): unknown[] {
  const { kind, id, label, color, createdAt } = item;
  const updatedAt = item.updatedAt === createdAt ? null : item.updatedAt;
  // prettier-ignore
  return kind === 'marker'
    ? [kind, id, label, color, createdAt, updatedAt, item.lat, item.lng, importId]
    : [kind, id, label, color, createdAt, updatedAt, item.centerLat, item.centerLng, importId,
       item.radiusValue, item.unit, item.followsLocation, item.zIndex];
}

/**
 * Returns `undefined` for an invalid record. This runs for every item at
 * launch, where a schema library or array destructuring is too slow.
 */
export function decodeRecord(fields: readonly unknown[]): MapItem | undefined {
  const kind = fields[0];
  const id = fields[1];
  const label = fields[2];
  const color = fields[3];
  const createdAt = fields[4];
  const updatedAt = fields[5] ?? createdAt;
  const lat = fields[6];
  const lng = fields[7];
  if (
    typeof id !== 'string' ||
    (label !== null && typeof label !== 'string') ||
    !isSwatchColor(color) ||
    typeof createdAt !== 'string' ||
    typeof updatedAt !== 'string' ||
    !isNumberWithin(lat, MAX_LATITUDE) ||
    !isNumberWithin(lng, MAX_LONGITUDE)
  ) {
    return undefined;
  }
  if (kind === 'marker') {
    return { kind, id, label, lat, lng, color, createdAt, updatedAt };
  }

  const radiusValue = fields[9];
  const unit = fields[10];
  const followsLocation = fields[11];
  const zIndex = fields[12];
  if (
    kind !== 'circle' ||
    !isRadiusUnit(unit) ||
    !isRadiusValue(radiusValue, unit) ||
    typeof followsLocation !== 'boolean' ||
    !isNumberWithin(zIndex, Number.MAX_VALUE)
  ) {
    return undefined;
  }
  return {
    kind,
    id,
    label,
    centerLat: lat,
    centerLng: lng,
    radiusValue,
    unit,
    color,
    followsLocation,
    zIndex,
    createdAt,
    updatedAt,
  };
}

function isNumberWithin(value: unknown, limit: number): value is number {
  return typeof value === 'number' && value >= -limit && value <= limit;
}

function isRadiusUnit(value: unknown): value is RadiusUnit {
  return typeof value === 'string' && Object.hasOwn(MAX_RADIUS_BY_UNIT, value);
}

function isRadiusValue(value: unknown, unit: RadiusUnit): value is string {
  if (typeof value !== 'string' || !DECIMAL_PATTERN.test(value)) return false;
  const radius = Number(value);
  return radius > 0 && radius <= MAX_RADIUS_BY_UNIT[unit];
}
