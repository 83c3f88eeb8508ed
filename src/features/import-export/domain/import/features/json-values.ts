import type { LatLng } from '@/core/geo/lat-lng';

export type JsonObject = Readonly<Record<string, unknown>>;

const DECIMAL_PATTERN = /^\s*-?\d+(\.\d+)?([eE][-+]?\d+)?\s*$/;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readArray(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

export function readText(value: unknown): string | undefined {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' && value !== '' ? value : undefined;
}

/** Returns `NaN` unless `value` is a number, or a string that holds only one. */
export function readNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  const isDecimal = typeof value === 'string' && DECIMAL_PATTERN.test(value);
  return isDecimal ? Number(value) : NaN;
}

/** Reads `[lng, lat]`. The result may be `NaN` or out of range. */
export function readVertex(value: unknown): LatLng {
  const coordinates = readArray(value);
  return { lat: readNumber(coordinates[1]), lng: readNumber(coordinates[0]) };
}
