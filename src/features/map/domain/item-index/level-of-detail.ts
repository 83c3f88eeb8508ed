import type { Bounds } from '@/core/geo/bounds';

import { getViewportBounds, type Viewport } from '../models/viewport';
import type { VisibleItems } from '../models/visible-items';
import type { CircleTrees } from './circle-trees';
import { extendToPoles, getClusterGrid, snapBounds } from './cluster-grid';
import { clusterItems } from './clusters';
import { createBoundsFilter, excludeRow } from './filters';
import { isCircle, isMarker, type ItemTable } from './item-table';
import { createOverlapFilter } from './overlap-filter';
import type { Quadtree } from './quadtree';
import { type Filter, listRows, type Matches, searchTrees } from './search';

/** The limit on markers and clusters together. */
export const MAX_VISIBLE_MARKER_COUNT = 300;
export const MAX_VISIBLE_CIRCLE_COUNT = 1000;
export const VIEWPORT_MARGIN_DP = 128;

/** The margin shrinks before anything on screen is clustered or left out. */
const MARKER_MARGINS_DP = [VIEWPORT_MARGIN_DP, 48, 0];
/** Knuth's multiplicative hash: distinct inputs give distinct outputs. */
const HASH_MULTIPLIER = 0x9e3779b1;

interface VisibilityQuery {
  readonly table: ItemTable;
  readonly markerTree: Quadtree;
  readonly circleTrees: CircleTrees;
  readonly viewport: Viewport;
  readonly selectedRow?: number;
}

export function selectVisibleItems(query: VisibilityQuery): VisibleItems {
  const { table, markerTree, circleTrees, viewport, selectedRow } = query;
  const { small, large } = circleTrees.partitionTrees(viewport.camera.zoom);
  const pointTrees = [markerTree, ...small];
  const screenFilter = createBoundsFilter(getBounds(query, 0));
  const exceedsMarkerLimit =
    searchTrees(pointTrees, screenFilter, MAX_VISIBLE_MARKER_COUNT).count >=
    MAX_VISIBLE_MARKER_COUNT;

  const { clusters, singleRows } = exceedsMarkerLimit
    ? clusterPoints(query, pointTrees)
    : { clusters: [], singleRows: findMarkers(query) };
  if (selectedRow !== undefined) singleRows.push(selectedRow);
  const { drawnRows, omittedCount } = findCircles(
    query,
    exceedsMarkerLimit ? large : [...small, ...large],
    MAX_VISIBLE_CIRCLE_COUNT - table.getItems(singleRows, isCircle).length
  );
  const sortRows = (rows: number[]) => new Int32Array(rows).sort();
  return {
    circles: table.getItems(sortRows(drawnRows.concat(singleRows)), isCircle),
    markers: table.getItems(sortRows(singleRows), isMarker),
    clusters,
    omittedCircleCount: omittedCount,
  };
}

function getBounds({ viewport }: VisibilityQuery, marginDp: number): Bounds {
  return extendToPoles(getViewportBounds(viewport, marginDp));
}

function excludeSelected(
  { table, selectedRow }: VisibilityQuery,
  filter: Filter
): Filter {
  return excludeRow(filter, table, selectedRow);
}

function clusterPoints(
  query: VisibilityQuery,
  trees: readonly Quadtree[]
): ReturnType<typeof clusterItems> {
  const maxCellCount = MAX_VISIBLE_MARKER_COUNT - 1;
  const grid = getClusterGrid(query.viewport, VIEWPORT_MARGIN_DP, maxCellCount);
  const bounds = snapBounds(getBounds(query, VIEWPORT_MARGIN_DP), grid);
  const filter = excludeSelected(query, createBoundsFilter(bounds));
  return clusterItems(query.table, trees, filter, grid);
}

/** Fewer than the limit are on screen, so the last margin always fits. */
function findMarkers(query: VisibilityQuery): number[] {
  for (const marginDp of MARKER_MARGINS_DP) {
    const filter = createBoundsFilter(getBounds(query, marginDp));
    const matches = searchTrees(
      [query.markerTree],
      excludeSelected(query, filter)
    );
    if (matches.count < MAX_VISIBLE_MARKER_COUNT) return listRows(matches);
  }
  return [];
}

/** Keeps the largest circles when more than `maxCount` are on screen. */
function findCircles(
  query: VisibilityQuery,
  trees: readonly Quadtree[],
  maxCount: number
): { drawnRows: number[]; omittedCount: number } {
  function searchBySize(marginDp: number): Matches[] {
    const bounds = getBounds(query, marginDp);
    return trees.map((tree) => {
      const { maxRadiusMeters } = tree.getSummary();
      const filter = createOverlapFilter(bounds, maxRadiusMeters);
      return searchTrees([tree], excludeSelected(query, filter));
    });
  }

  const matchesBySize = searchBySize(0);
  const screenCount = countMatches(matchesBySize);
  if (screenCount < maxCount) {
    const marginMatches = searchBySize(VIEWPORT_MARGIN_DP);
    if (countMatches(marginMatches) <= maxCount) {
      return { drawnRows: marginMatches.flatMap(listRows), omittedCount: 0 };
    }
  }

  const drawnRows: number[] = [];
  for (const matches of matchesBySize.reverse()) {
    drawnRows.push(...sampleRows(matches, maxCount - drawnRows.length));
  }
  return { drawnRows, omittedCount: screenCount - drawnRows.length };
}

function countMatches(results: readonly Matches[]): number {
  return results.reduce((sum, { count }) => sum + count, 0);
}

/** Picks by a fixed hash: spread over the view, and much the same after a pan. */
function sampleRows(matches: Matches, maxCount: number): number[] {
  if (maxCount === 0) return [];
  const rows = listRows(matches);
  if (rows.length <= maxCount) return rows;
  const hashes = rows.map((row) => Math.imul(row, HASH_MULTIPLIER));
  const hashLimit = new Int32Array(hashes).sort()[maxCount] ?? 0;
  return rows.filter((_, index) => (hashes[index] ?? 0) < hashLimit);
}
