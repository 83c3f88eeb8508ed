import { parseDegrees } from '@/core/geo/coordinate-text';

import { readPositionPair } from '../read-position';
import type { Row } from './table';

/** Returns 2 for two cells with degrees, 1 for a cell with a pair, else 0. */
export function countCoordinates(row: Row): number {
  if (row.filter(isDegrees).length >= 2) return 2;
  return row.some(isPair) ? 1 : 0;
}

function isDegrees(cell: string): boolean {
  return (
    /\d/.test(cell) &&
    (parseDegrees(cell, 'lng').isOk() || parseDegrees(cell, 'lat').isOk())
  );
}

export function isPair(cell: string): boolean {
  if (!/\d/.test(cell)) return false;
  const reading = readPositionPair(cell);
  return typeof reading !== 'string' || reading === 'swapped';
}
