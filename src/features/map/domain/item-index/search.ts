import type { Quadtree } from './quadtree';
import type { Summary } from './summary';

export interface Filter {
  /** Says how many of a tile's items match. `some` is always correct. */
  matchTile(summary: Summary, level: number): 'none' | 'some' | 'all';
  matchItem(
    lat: number,
    lng: number,
    radiusMeters: number,
    row: number
  ): boolean;
}

/** The result of a search. Tiles that match whole are not expanded. */
export interface Matches {
  readonly tiles: readonly Quadtree[];
  readonly rows: readonly number[];
  readonly count: number;
}

/**
 * Searches breadth first, so a filter sees larger tiles before smaller. Stops
 * with a partial result once it has `stopCount` matches.
 */
export function searchTrees(
  trees: readonly Quadtree[],
  { matchTile, matchItem }: Filter,
  stopCount = Infinity
): Matches {
  const tiles: Quadtree[] = [];
  const rows: number[] = [];
  let tileItemCount = 0;
  const queue = [...trees];

  for (let index = 0, tile; (tile = queue[index]); index += 1) {
    if (tileItemCount + rows.length >= stopCount) break;
    const summary = tile.getSummary();
    const match = summary.count > 0 ? matchTile(summary, tile.level) : 'none';
    if (match === 'all') {
      tiles.push(tile);
      tileItemCount += summary.count;
    } else if (match === 'some') {
      const children = tile.getChildren();
      if (children) queue.push(...children);
      else searchLeaf(tile, matchItem, rows);
    }
  }
  return { tiles, rows, count: tileItemCount + rows.length };
}

function searchLeaf(
  leaf: Quadtree,
  matchItem: Filter['matchItem'],
  output: number[]
): void {
  const { lats, lngs, radiiMeters } = leaf.table;
  const rows = leaf.getLeafRows();
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index] ?? 0;
    if (matchItem(lats[row] ?? 0, lngs[row] ?? 0, radiiMeters[row] ?? 0, row)) {
      output.push(row);
    }
  }
}

export function listRows({ tiles, rows }: Omit<Matches, 'count'>): number[] {
  const output = [...rows];
  for (const tile of tiles) tile.collectRows(output);
  return output;
}

export function findRows(trees: readonly Quadtree[], filter: Filter): number[] {
  return listRows(searchTrees(trees, filter));
}
