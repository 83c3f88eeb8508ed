import type { Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';

import type { LatLng } from '../lat-lng';

export interface CoordinateError extends Message {
  /**
   * - `unrecognized`: empty, or other text, such as a name or an address.
   * - `incomplete`: one coordinate.
   * - `ambiguous`: more than one reading, such as `51,5`.
   * - `invalid`: a pair with an impossible value.
   * - `swapped`: a pair that is valid only with longitude first.
   * - `link`: a link from which no position can be read offline.
   */
  readonly reason:
    | 'unrecognized'
    | 'incomplete'
    | 'ambiguous'
    | 'invalid'
    | 'swapped'
    | 'link';
  /** Set when `reason` is `swapped`. */
  readonly swappedPosition?: LatLng;
}

export type CoordinateResult = Result<LatLng, CoordinateError>;
