import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';

import { MAX_LATITUDE, MAX_LONGITUDE } from '../lat-lng';

export type Axis = 'lat' | 'lng';

/** One coordinate as written. Its values are not yet validated. */
export interface Angle {
  readonly degrees: number;
  readonly minutes: number;
  readonly seconds: number;
  readonly hasMinusSign: boolean;
  readonly hemisphere?: string;
  /** Set when a hemisphere letter or a label such as `lat:` names the axis. */
  readonly axis?: Axis;
}

/** Longer text is no coordinate pair, which bounds the cost of parsing. */
export const MAX_ANGLE_TEXT_LENGTH = 120;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE_PATTERN =
  /^(?:(LAT|LO?NG|LON)(?:ITUDE)? ?[:=]? ?)?([NSEW])? ?(?:([-+])?([\d.].*?)) ?([NSEW])?$/;
const MAGNITUDE_PATTERN = new RegExp(
  `^${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER}(?: ?")?| ?')?| ?°|\\.)?$`
);

/** Maps typographic variants to ASCII, except for `°`, and to upper case. */
export function normalizeAngleText(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Reads normalised text that holds exactly one coordinate. */
export function readAngle(text: string): Angle | undefined {
  const [, label, prefix, sign, magnitude = '', suffix] =
    ANGLE_PATTERN.exec(text) ?? [];
  const [, degrees, minutes, seconds] = MAGNITUDE_PATTERN.exec(magnitude) ?? [];
  if (degrees === undefined || (prefix && suffix)) return undefined;

  const hemisphere = prefix ?? suffix;
  const hemisphereAxis = hemisphere ? getAxis(hemisphere) : undefined;
  const labelAxis = label ? getAxis(label) : undefined;
  if (labelAxis && hemisphereAxis && labelAxis !== hemisphereAxis) {
    return undefined;
  }
  if (minutes !== undefined) {
    // With no symbol or letter, `48 51` is two coordinates.
    const isSexagesimal = Boolean(hemisphere) || /[°:]/.test(magnitude);
    const leadingParts = seconds === undefined ? degrees : degrees + minutes;
    if (!isSexagesimal || /[.,]/.test(leadingParts)) return undefined;
  }
  return {
    degrees: parseNumber(degrees),
    minutes: parseNumber(minutes),
    seconds: parseNumber(seconds),
    hasMinusSign: sign === '-',
    hemisphere,
    axis: hemisphereAxis ?? labelAxis,
  };
}

function getAxis(name: string): Axis {
  return ['N', 'S', 'LAT'].includes(name) ? 'lat' : 'lng';
}

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Returns signed decimal degrees, whose range is not yet checked. */
export function convertAngleToDegrees(angle: Angle): Result<number, Message> {
  const { degrees, minutes, seconds, hasMinusSign, hemisphere } = angle;
  if (minutes >= 60 || seconds >= 60) {
    return err({ key: 'coordinates.minutesOutOfRange' });
  }
  if (hasMinusSign && hemisphere) {
    return err({ key: 'coordinates.signWithHemisphere' });
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = hasMinusSign || hemisphere === 'S' || hemisphere === 'W';
  return ok(isNegative ? -magnitude : magnitude);
}

/** Checks the range of `axis`, and turns `-0` into `0`. */
export function validateDegrees(
  degrees: number,
  axis: Axis
): Result<number, Message> {
  const limit = axis === 'lat' ? MAX_LATITUDE : MAX_LONGITUDE;
  return Math.abs(degrees) <= limit
    ? ok(degrees + 0)
    : err({ key: `coordinates.${axis}.outOfRange` });
}
