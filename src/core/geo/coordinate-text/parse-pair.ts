import { err, Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';

import type { LatLng } from '../lat-lng';
import {
  type Angle,
  convertAngleToDegrees,
  MAX_ANGLE_TEXT_LENGTH,
  normalizeAngleText,
  readAngle,
  validateDegrees,
} from './angle';
import type { CoordinateError, CoordinateResult } from './coordinate-error';

type AnglePair = readonly [Angle, Angle];

const SEPARATOR_PATTERN =
  / ?[;,] ?| |(?<=[^ ;,])(?=[NSEW]\d)|(?<=[NSEW])(?=\d)/g;
const DECIMAL_COMMA_PATTERN = /\d,\d/;

/**
 * Parses a pair by trying every separator as the split, and accepts it only
 * if exactly one split gives two coordinates.
 */
export function parsePair(text: string): CoordinateResult {
  if (text.length > MAX_ANGLE_TEXT_LENGTH) {
    return err({ key: 'coordinates.unrecognized', reason: 'unrecognized' });
  }
  const pairText = normalizeAngleText(text).replace(/^\( ?(.*?) ?\)$/, '$1');
  const [pair, otherPair] = findAnglePairs(pairText);
  const params = { text };

  if (readAngle(pairText)) {
    return pair && DECIMAL_COMMA_PATTERN.test(pairText)
      ? err({ key: 'coordinates.ambiguousComma', params, reason: 'ambiguous' })
      : err({ key: 'coordinates.incomplete', reason: 'incomplete' });
  }
  if (!pair) {
    return err({ key: 'coordinates.unrecognized', reason: 'unrecognized' });
  }
  if (otherPair) {
    const key = 'coordinates.ambiguousSplit';
    return err({ key, params, reason: 'ambiguous' });
  }
  return convertPairToPosition(pair);
}

function findAnglePairs(text: string): AnglePair[] {
  // Beside a decimal point, a comma is no decimal mark: `51.5,0,12` is a
  // position and an altitude.
  const readPart = (part: string): Angle | undefined =>
    part.includes(',') && text.includes('.') ? undefined : readAngle(part);

  const pairs: AnglePair[] = [];
  for (const separator of text.matchAll(SEPARATOR_PATTERN)) {
    const first = readPart(text.slice(0, separator.index));
    const second = readPart(text.slice(separator.index + separator[0].length));
    // With one letter only, `N 48 51 2 17` would split after the seconds.
    if (first && second && Boolean(first.axis) === Boolean(second.axis)) {
      pairs.push([first, second]);
    }
  }
  return pairs;
}

function convertPairToPosition([first, second]: AnglePair): CoordinateResult {
  if (first.axis && first.axis === second.axis) {
    return err({ key: 'coordinates.sameAxis', reason: 'invalid' });
  }
  const [latAngle, lngAngle] =
    first.axis === 'lng' ? [second, first] : [first, second];
  return Result.combine([
    convertAngleToDegrees(latAngle),
    convertAngleToDegrees(lngAngle),
  ])
    .mapErr(createInvalidError)
    .andThen(([lat, lng]) =>
      first.axis
        ? validatePosition(lat, lng)
        : validateUnlabelledPosition(lat, lng)
    );
}

/** Validates two numbers, offering the swapped pair if only that is valid. */
export function validateUnlabelledPosition(
  lat: number,
  lng: number
): CoordinateResult {
  return validatePosition(lat, lng).mapErr((error) =>
    validatePosition(lng, lat).match(
      (swappedPosition): CoordinateError => ({
        key: 'coordinates.swapped',
        reason: 'swapped',
        swappedPosition,
      }),
      () => error
    )
  );
}

function validatePosition(lat: number, lng: number): CoordinateResult {
  return validateDegrees(lat, 'lat')
    .andThen((validLat) =>
      validateDegrees(lng, 'lng').map((validLng): LatLng => ({
        lat: validLat,
        lng: validLng,
      }))
    )
    .mapErr(createInvalidError);
}

function createInvalidError(message: Message): CoordinateError {
  return { ...message, reason: 'invalid' };
}
