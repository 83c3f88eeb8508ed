import { err } from 'neverthrow';

import type { CoordinateResult } from './coordinate-error';
import { findLink, parseLink } from './parse-link';
import { parsePair, validateUnlabelledPosition } from './parse-pair';

const MAX_TEXT_LENGTH = 4096;
const PLAIN_PAIR_PATTERN = /^(-?\d+\.\d+)(?:, ?| )(-?\d+\.\d+)$/;

/**
 * Parses a latitude and a longitude in decimal degrees or in degrees, minutes
 * and seconds, a `geo:` URI, or a map link. Text with more than one reading
 * is an error.
 */
export function parseCoordinates(text: string): CoordinateResult {
  const trimmedText = text.trim();
  const plainPair = PLAIN_PAIR_PATTERN.exec(trimmedText);
  if (plainPair) {
    const [, lat, lng] = plainPair;
    return validateUnlabelledPosition(Number(lat), Number(lng));
  }
  if (trimmedText === '') {
    return err({ key: 'coordinates.empty', reason: 'unrecognized' });
  }
  const link =
    trimmedText.length <= MAX_TEXT_LENGTH ? findLink(trimmedText) : undefined;
  return link === undefined ? parsePair(trimmedText) : parseLink(link);
}
