import type { Bounds } from '@/core/geo/bounds';
import { type LatLng, normalizeLongitude } from '@/core/geo/lat-lng';
import { type Point, projectPosition } from '@/core/geo/mercator';

import type { Cluster } from '../models/visible-items';
import type { ClusterGrid } from './cluster-grid';
import type { ItemTable } from './item-table';
import type { Quadtree } from './quadtree';
import { type Filter, listRows, searchTrees } from './search';
import { mergeSummaries, summarizeRows, type Summary } from './summary';

/** A 44 dp bubble and a gap. It must not exceed the size of a cell. */
export const MIN_CLUSTER_SPACING_DP = 56;

interface CellContent {
  readonly tiles: Quadtree[];
  readonly rows: number[];
}

interface Cell {
  readonly key: number;
  readonly content: CellContent;
  readonly summary: Summary;
  /** The mean position, in cells from the world's north-west corner. */
  readonly point: Point;
}

interface ClusteredItems {
  readonly clusters: Cluster[];
  /** The items with nothing near them. */
  readonly singleRows: number[];
}

/**
 * Groups the items that match `filter` by cell. A cell too close to a larger
 * one joins it without moving it, so no two results are closer than
 * {@link MIN_CLUSTER_SPACING_DP}, and none depends on the camera's position.
 */
export function clusterItems(
  table: ItemTable,
  trees: readonly Quadtree[],
  filter: Filter,
  grid: ClusterGrid
): ClusteredItems {
  const cells = collectCells(table, trees, filter, grid);
  const membersByRoot = new Map<Cell, Summary[]>();
  for (const cell of cells.values()) {
    const root = findRootCell(cell, cells, grid);
    membersByRoot.set(root, [...(membersByRoot.get(root) ?? []), cell.summary]);
  }

  const clusters: Cluster[] = [];
  const singleRows: number[] = [];
  const groups = [...membersByRoot].sort(([a], [b]) => a.key - b.key);
  for (const [{ key, content, summary }, members] of groups) {
    const itemCount = members.reduce((sum, { count }) => sum + count, 0);
    if (itemCount === 1) {
      singleRows.push(...listRows(content));
      continue;
    }
    clusters.push({
      id: `${grid.level}/${key}`,
      position: { lat: summary.lat, lng: summary.lng },
      itemCount,
      bounds: getClusterBounds(summary, members),
    });
  }
  return { clusters, singleRows };
}

function collectCells(
  table: ItemTable,
  trees: readonly Quadtree[],
  filter: Filter,
  grid: ClusterGrid
): Map<number, Cell> {
  const { tiles, rows } = searchTrees(trees, {
    matchTile(summary, level) {
      const match = filter.matchTile(summary, level);
      return match === 'all' && level < grid.level ? 'some' : match;
    },
    matchItem: filter.matchItem,
  });

  const contents = new Map<number, CellContent>();
  function getContentAt(position: LatLng): CellContent {
    const key = getCellKey(projectPosition(position, grid.columnCount), grid);
    const content = contents.get(key) ?? { tiles: [], rows: [] };
    contents.set(key, content);
    return content;
  }
  for (const tile of tiles) getContentAt(tile.getSummary()).tiles.push(tile);
  for (const row of rows) getContentAt(table.getPosition(row)).rows.push(row);

  const cells = new Map<number, Cell>();
  for (const [key, content] of contents) {
    const summary = content.tiles
      .map((tile) => tile.getSummary())
      .reduce(mergeSummaries, summarizeRows(table, content.rows));
    const point = projectPosition(summary, grid.columnCount);
    cells.set(key, { key, content, summary, point });
  }
  return cells;
}

function getCellKey({ x, y }: Point, { columnCount }: ClusterGrid): number {
  const lastIndex = columnCount - 1;
  const row = Math.max(0, Math.min(lastIndex, Math.floor(y)));
  return row * columnCount + Math.min(lastIndex, Math.floor(x));
}

/** Follows the close neighbour with the highest count until none has a higher one. */
function findRootCell(
  cell: Cell,
  cells: ReadonlyMap<number, Cell>,
  grid: ClusterGrid
): Cell {
  const { columnCount, cellSizeDp } = grid;
  const column = cell.key % columnCount;
  let largestCell = cell;
  for (let rowOffset = -1; rowOffset <= 1; rowOffset += 1) {
    const rowKey = cell.key - column + rowOffset * columnCount;
    for (let offset = -1; offset <= 1; offset += 1) {
      const wrappedColumn = (column + offset + columnCount) % columnCount;
      const neighbor = cells.get(rowKey + wrappedColumn);
      if (!neighbor || !hasHigherCount(neighbor, largestCell)) continue;
      const gapX = Math.abs(neighbor.point.x - cell.point.x);
      const gapY = neighbor.point.y - cell.point.y;
      const gap = Math.hypot(Math.min(gapX, columnCount - gapX), gapY);
      if (gap * cellSizeDp < MIN_CLUSTER_SPACING_DP) largestCell = neighbor;
    }
  }
  return largestCell === cell ? cell : findRootCell(largestCell, cells, grid);
}

function hasHigherCount(first: Cell, second: Cell): boolean {
  const difference = first.summary.count - second.summary.count;
  return difference === 0 ? first.key < second.key : difference > 0;
}

/** Each edge is a member's exact coordinate, also across the antimeridian. */
function getClusterBounds(root: Summary, members: readonly Summary[]): Bounds {
  const getOffset = ({ lng }: Summary, edgeLng: number): number =>
    normalizeLongitude(lng - root.lng) + edgeLng - lng;
  const westmost = members.reduce((a, b) =>
    getOffset(a, a.west) <= getOffset(b, b.west) ? a : b
  );
  const eastmost = members.reduce((a, b) =>
    getOffset(a, a.east) >= getOffset(b, b.east) ? a : b
  );
  const { south, north } = members.reduce(mergeSummaries);
  return { south, west: westmost.west, north, east: eastmost.east };
}
