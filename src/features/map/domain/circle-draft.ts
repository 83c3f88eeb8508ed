import { err, ok, Result } from 'neverthrow';

import {
  type Axis,
  type CoordinateError,
  parseCoordinates,
  parseDegrees,
} from '@/core/geo/coordinate-text';
import type { LatLng } from '@/core/geo/lat-lng';
import type { NumberSeparators } from '@/core/i18n/decimal-text';
import type { Message } from '@/core/i18n/message';

import {
  type Circle,
  getItemPosition,
  normalizeLabel,
} from './models/map-item';
import { parseRadius, type Radius, type RadiusUnit } from './models/radius';
import type { SwatchColor } from './models/swatch';

export const CENTER_MODES = ['map', 'location', 'coordinates'] as const;

export type CenterMode = (typeof CENTER_MODES)[number];

/** The Circle Editor's fields, as typed. */
export interface CircleDraft {
  readonly label: string;
  readonly radiusText: string;
  readonly unit: RadiusUnit;
  readonly color: SwatchColor;
  readonly followsLocation: boolean;
  readonly centerMode: CenterMode;
  /** Holds, at full precision, for each axis with no typed text. */
  readonly center: LatLng;
  readonly centerTexts: Readonly<Partial<Record<Axis, string>>>;
}

export type AxisResult = Result<
  number,
  Message & Pick<CoordinateError, 'swappedPosition'>
>;

export interface DraftValidation extends Record<Axis, AxisResult> {
  readonly radius: Result<Radius, Message>;
  /** The circle that Save stores; unset while a field is invalid. */
  readonly circle?: Circle;
}

const PAIR_ERROR_REASONS: readonly CoordinateError['reason'][] = [
  'swapped',
  'link',
];

export function createDraft(
  circle: Circle,
  centerMode: CenterMode,
  separators: NumberSeparators
): CircleDraft {
  return {
    label: circle.label ?? '',
    radiusText: circle.radiusValue.replace('.', separators.decimal),
    unit: circle.unit,
    color: circle.color,
    followsLocation: circle.followsLocation,
    centerMode,
    center: getItemPosition(circle),
    centerTexts: {},
  };
}

/** Returns the position in a field that holds both coordinates. */
export function findTypedPair(
  text: string | undefined,
  axis: Axis
): LatLng | undefined {
  if (text === undefined || parseDegrees(text, axis).isOk()) return undefined;
  return parseCoordinates(text).unwrapOr(undefined);
}

/** Validates `draft` and applies it to a copy of `baseCircle`. */
export function validateDraft(
  draft: CircleDraft,
  baseCircle: Circle,
  separators: NumberSeparators
): DraftValidation {
  const pair =
    findTypedPair(draft.centerTexts.lat, 'lat') ??
    findTypedPair(draft.centerTexts.lng, 'lng');
  const radius = parseRadius(draft.radiusText, draft.unit, separators);
  const lat = pair ? ok(pair.lat) : validateAxis(draft, 'lat');
  const lng = pair ? ok(pair.lng) : validateAxis(draft, 'lng');

  const circle = Result.combine([radius, lat, lng])
    .map(([validRadius, centerLat, centerLng]) => ({
      ...baseCircle,
      ...validRadius,
      centerLat,
      centerLng,
      label: normalizeLabel(draft.label),
      color: draft.color,
      followsLocation: draft.followsLocation,
    }))
    .unwrapOr(undefined);
  return { radius, lat, lng, circle };
}

function validateAxis(draft: CircleDraft, axis: Axis): AxisResult {
  const text = draft.centerTexts[axis];
  if (text === undefined) return ok(draft.center[axis]);

  return parseDegrees(text, axis).orElse((degreesError) => {
    const pair = parseCoordinates(text);
    const isAboutPair =
      pair.isErr() && PAIR_ERROR_REASONS.includes(pair.error.reason);
    return err(isAboutPair ? pair.error : degreesError);
  });
}
