import { parseCoordinates, parseDegrees } from '@/core/geo/coordinate-text';
import { type LatLng, MAX_LATITUDE, MAX_LONGITUDE } from '@/core/geo/lat-lng';

import type { SkipReason } from './import-plan';

/** A position, or the reason to skip its record. */
export type PositionReading = LatLng | SkipReason;

const WKT_POINT_PATTERN = /^\s*POINT ?Z? ?\(\s*(\S+)\s+([^\s)]+)[^)]*\)\s*$/i;
const WKT_SHAPE_PATTERN = /^\s*(MULTI|LINESTRING|POLYGON|GEOMETRYCOLLECTION)/;

export function validatePosition(lat: number, lng: number): PositionReading {
  if (
    lat >= -MAX_LATITUDE &&
    lat <= MAX_LATITUDE &&
    lng >= -MAX_LONGITUDE &&
    lng <= MAX_LONGITUDE
  ) {
    // Adding 0 turns -0 into 0.
    return { lat: lat + 0, lng: lng + 0 };
  }
  if (isNaN(lat) || isNaN(lng)) return 'invalidPosition';
  const isSwapped =
    Math.abs(lng) <= MAX_LATITUDE && Math.abs(lat) <= MAX_LONGITUDE;
  return isSwapped ? 'swapped' : 'outOfRange';
}

export function readPosition(
  latText: string,
  lngText: string
): PositionReading {
  // The fast path. A point rules out the empty and hexadecimal text that
  // converts to a number too.
  if (latText.includes('.') && lngText.includes('.')) {
    const position = validatePosition(+latText, +lngText);
    if (position !== 'invalidPosition') return position;
  }
  const lat = parseDegrees(latText, 'lat');
  const lng = parseDegrees(lngText, 'lng');
  if (lat.isOk() && lng.isOk()) return { lat: lat.value, lng: lng.value };
  if (latText.trim() === '' || lngText.trim() === '') return 'noPosition';
  if (
    parseDegrees(lngText, 'lat').isOk() &&
    parseDegrees(latText, 'lng').isOk()
  ) {
    return 'swapped';
  }
  const isOutOfRange = [lat, lng].some(
    (result) => result.isErr() && result.error.key.endsWith('.outOfRange')
  );
  return isOutOfRange ? 'outOfRange' : 'invalidPosition';
}

/** Reads one cell with both coordinates: a pair, a map link or WKT. */
export function readPositionPair(
  text: string,
  isLongitudeFirst = false
): PositionReading {
  if (text.trim() === '') return 'noPosition';
  const [, wktLng, wktLat] = WKT_POINT_PATTERN.exec(text) ?? [];
  if (wktLng && wktLat) return readPosition(wktLat, wktLng);
  if (WKT_SHAPE_PATTERN.test(text)) return 'shape';

  const result = parseCoordinates(text);
  // Hemisphere letters and links name their own order.
  const shouldSwap = isLongitudeFirst && !/[a-z]/i.test(text);
  if (result.isOk()) {
    const { lat, lng } = result.value;
    return shouldSwap ? validatePosition(lng, lat) : result.value;
  }
  const { key, swappedPosition } = result.error;
  if (swappedPosition) return shouldSwap ? swappedPosition : 'swapped';
  return key.endsWith('.outOfRange') ? 'outOfRange' : 'invalidPosition';
}
