import type { MapItem } from '../models/map-item';
import type { Entry } from './entry';
import type { Quadtree } from './quadtree';
import type { Summary } from './summary';

export interface Filter {
  /** Says how many of a tile's entries match. `some` is always correct. */
  matchTile(summary: Summary, level: number): 'none' | 'some' | 'all';
  matchEntry(entry: Entry): boolean;
}

/** The result of a search. Tiles that match whole are not expanded. */
export interface Matches<Item extends MapItem> {
  readonly tiles: readonly Quadtree<Item>[];
  readonly entries: readonly Entry<Item>[];
  readonly count: number;
}

/**
 * Searches breadth first, so a filter sees larger tiles before smaller. Stops
 * with a partial result once it has `stopCount` matches.
 */
export function searchTrees<Item extends MapItem>(
  trees: readonly Quadtree<Item>[],
  filter: Filter,
  stopCount = Infinity
): Matches<Item> {
  const tiles: Quadtree<Item>[] = [];
  const entries: Entry<Item>[] = [];
  let count = 0;
  const queue = [...trees];

  function visitEntry(entry: Entry<Item>): void {
    if (!filter.matchEntry(entry)) return;
    entries.push(entry);
    count += 1;
  }

  for (const tile of queue) {
    if (count >= stopCount) break;
    const summary = tile.getSummary();
    if (summary.count === 0) continue;
    const match = filter.matchTile(summary, tile.level);
    if (match === 'all') {
      tiles.push(tile);
      count += summary.count;
    } else if (match === 'some') {
      const children = tile.getChildren();
      if (children) {
        queue.push(...children);
      } else {
        tile.getLeafEntries().forEach(visitEntry);
      }
    }
  }
  return { tiles, entries, count };
}

export function listEntries<Item extends MapItem>({
  tiles,
  entries,
}: Pick<Matches<Item>, 'tiles' | 'entries'>): Entry<Item>[] {
  const output = [...entries];
  for (const tile of tiles) tile.collectEntries(output);
  return output;
}

export function findEntries<Item extends MapItem>(
  trees: readonly Quadtree<Item>[],
  filter: Filter
): Entry<Item>[] {
  return listEntries(searchTrees(trees, filter));
}
