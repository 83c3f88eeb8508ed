import { unprojectPoint } from '@/core/geo/mercator';

import type { ItemTable } from './item-table';
import { mergeSummaries, summarizeRows, type Summary } from './summary';

const LEAF_CAPACITY = 32;
/** Tiles at this level are 0.6 m wide, smaller than any cluster cell. */
const MAX_LEVEL = 26;

interface Branch {
  readonly children: readonly Quadtree[];
  readonly getChild: (lat?: number, lng?: number) => Quadtree;
}

/**
 * A Web Mercator tile and the table rows in it. The top and bottom tiles reach
 * to the poles.
 *
 * All upkeep is deferred: a leaf is split when a search first descends into
 * it, and drops its removed rows when it is next read. So adding 100,000 items
 * costs little more than filling an array.
 */
export class Quadtree {
  private rows: number[] = [];
  private removedRows?: Set<number>;
  private branch?: Branch;
  private summary?: Summary;

  constructor(
    readonly table: ItemTable,
    readonly level = 0,
    private readonly x = 0,
    private readonly y = 0
  ) {}

  addRow(row: number): void {
    const leaf = this.invalidatePath(row);
    if (!leaf.removedRows?.delete(row)) leaf.rows.push(row);
  }

  /** Call it before the row's position changes in the table. */
  removeRow(row: number): void {
    const leaf = this.invalidatePath(row);
    (leaf.removedRows ??= new Set()).add(row);
  }

  getSummary(): Summary {
    if (this.summary) return this.summary;
    if (!this.branch) {
      return (this.summary = summarizeRows(this.table, this.getLeafRows()));
    }
    this.summary = this.branch.children
      .map((child) => child.getSummary())
      .reduce(mergeSummaries);
    if (this.summary.count <= LEAF_CAPACITY) {
      this.rows = this.collectRows([]);
      this.branch = undefined;
    }
    return this.summary;
  }

  getLeafRows(): readonly number[] {
    const { removedRows } = this;
    if (removedRows) {
      this.rows = this.rows.filter((row) => !removedRows.has(row));
      this.removedRows = undefined;
    }
    return this.rows;
  }

  /** Returns the four subtiles, or `undefined` if this tile stays a leaf. */
  getChildren(): readonly Quadtree[] | undefined {
    const summary = this.getSummary();
    if (summary.count <= LEAF_CAPACITY || this.level === MAX_LEVEL) {
      return undefined;
    }
    return (this.branch ??= this.splitLeaf(summary)).children;
  }

  /** Appends every row in this tile to `output`, and returns `output`. */
  collectRows(output: number[]): number[] {
    this.getLeafRows().forEach((row) => output.push(row));
    this.branch?.children.forEach((child) => child.collectRows(output));
    return output;
  }

  /** Clears each summary above `row`, and returns its leaf. */
  private invalidatePath(row: number): Quadtree {
    this.summary = undefined;
    if (!this.branch) return this;
    const { lats, lngs } = this.table;
    return this.branch.getChild(lats[row], lngs[row]).invalidatePath(row);
  }

  private splitLeaf(summary: Summary): Branch {
    const { table, rows } = this;
    const branch = createBranch(table, this.level + 1, 2 * this.x, 2 * this.y);
    const { getChild } = branch;
    const cornerChild = getChild(summary.north, summary.west);
    if (cornerChild === getChild(summary.south, summary.east)) {
      cornerChild.rows = rows;
      cornerChild.summary = summary;
    } else {
      const { lats, lngs } = table;
      for (let index = 0; index < rows.length; index += 1) {
        const row = rows[index] ?? 0;
        getChild(lats[row], lngs[row]).rows.push(row);
      }
    }
    this.rows = [];
    return branch;
  }
}

/** `level`, `x` and `y` are those of the north-west child. */
function createBranch(
  table: ItemTable,
  level: number,
  x: number,
  y: number
): Branch {
  const northWest = new Quadtree(table, level, x, y);
  const northEast = new Quadtree(table, level, x + 1, y);
  const southWest = new Quadtree(table, level, x, y + 1);
  const southEast = new Quadtree(table, level, x + 1, y + 1);
  const { lat: centerLat, lng: centerLng } = unprojectPoint(
    { x: x + 1, y: y + 1 },
    2 ** level
  );
  return {
    children: [northWest, northEast, southWest, southEast],
    getChild(lat = NaN, lng = NaN) {
      if (lat > centerLat) return lng < centerLng ? northWest : northEast;
      return lng < centerLng ? southWest : southEast;
    },
  };
}
