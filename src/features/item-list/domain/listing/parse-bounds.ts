import { Result } from 'neverthrow';

import type { Bounds } from '@/core/geo/bounds';
import { parseDegrees } from '@/core/geo/coordinate-text';

/** Parses `south,west,north,east`; anything else gives `undefined`. */
export function parseBounds(text: string): Bounds | undefined {
  const [south = '', west = '', north = '', east = '', extra] = text.split(',');
  if (extra !== undefined) return undefined;
  return Result.combine([
    parseDegrees(south, 'lat'),
    parseDegrees(west, 'lng'),
    parseDegrees(north, 'lat'),
    parseDegrees(east, 'lng'),
  ])
    .map(([south, west, north, east]) => ({ south, west, north, east }))
    .unwrapOr(undefined);
}
