import type { Bounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';
import {
  getWorldSize,
  MAX_MERCATOR_LATITUDE,
  projectPosition,
  unprojectPoint,
} from '@/core/geo/mercator';

import type { Viewport } from '../models/viewport';

const MIN_CELL_SIZE_DP = 80;

/** The quadtree level whose tiles are the cluster cells at one zoom. */
export interface ClusterGrid {
  readonly level: number;
  /** The number of columns, and of rows, across the world. */
  readonly columnCount: number;
  readonly cellSizeDp: number;
}

/** Returns the finest grid with at most `maxCellCount` cells in the view. */
export function getClusterGrid(
  { camera, size }: Viewport,
  marginDp: number,
  maxCellCount: number
): ClusterGrid {
  const worldSize = getWorldSize(camera.zoom);
  let level = Math.floor(Math.log2(worldSize / MIN_CELL_SIZE_DP));
  // Snapping adds a cell at each end; a point on the far edge adds another.
  const countCells = (lengthDp: number): number =>
    Math.floor(((lengthDp + 2 * marginDp) * 2 ** level) / worldSize) + 3;
  while (countCells(size.width) * countCells(size.height) > maxCellCount) {
    level -= 1;
  }
  const columnCount = 2 ** level;
  return { level, columnCount, cellSizeDp: worldSize / columnCount };
}

/** Grows `bounds` to whole cells, so that a pan changes no cell's members. */
export function snapBounds(
  bounds: Bounds,
  { columnCount }: ClusterGrid
): Bounds {
  const projectToGrid = (position: LatLng) =>
    projectPosition(position, columnCount);
  const start = projectToGrid({ lat: bounds.north, lng: bounds.west });
  const end = projectToGrid({ lat: bounds.south, lng: bounds.east });
  const northWest = { x: Math.floor(start.x), y: Math.floor(start.y) };
  const southEast = { x: Math.ceil(end.x), y: Math.ceil(end.y) };
  const { lat: north, lng: west } = unprojectPoint(northWest, columnCount);
  const { lat: south, lng: east } = unprojectPoint(southEast, columnCount);
  const spansWorld = bounds.west > bounds.east && west <= east;
  return extendToPoles({
    south,
    west: spansWorld ? -180 : west,
    north,
    east: spansWorld ? 180 : east,
  });
}

/** An item beyond the map's top or bottom edge is drawn on that edge. */
export function extendToPoles(bounds: Bounds): Bounds {
  const edgeLat = MAX_MERCATOR_LATITUDE - 1e-6;
  return {
    ...bounds,
    south: bounds.south <= -edgeLat ? -90 : bounds.south,
    north: bounds.north >= edgeLat ? 90 : bounds.north,
  };
}
