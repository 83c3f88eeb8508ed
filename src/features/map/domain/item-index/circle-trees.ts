import type { LatLng } from '@/core/geo/lat-lng';
import { getMetersPerDp, MAX_MERCATOR_LATITUDE } from '@/core/geo/mercator';
import { getDistanceMeters, RADIANS_PER_DEGREE } from '@/core/geo/sphere';

import type { Circle } from '../models/map-item';
import { createDistanceFilter } from './filters';
import { isCircle, type ItemTable } from './item-table';
import { Quadtree } from './quadtree';
import { type Filter, findRows } from './search';

/** A circle whose radius on screen is over this is never clustered. */
export const MAX_CLUSTERED_RADIUS_DP = 8;

const RADIUS_TOLERANCE_METERS = 1e-7;
const MIN_COSINE = Math.cos(MAX_MERCATOR_LATITUDE * RADIANS_PER_DEGREE);

/**
 * One quadtree for each doubling of the radius on the map. Circles in a tree
 * reach about equally far, which lets a search skip or accept whole tiles,
 * and they become too small to see at the same zoom.
 */
export class CircleTrees {
  /** Tree `n` holds projected radii up to 2^n metres. Sparse. */
  private readonly treesBySize: Quadtree[] = [];

  constructor(private readonly table: ItemTable) {}

  getTree(row: number): Quadtree {
    const lat = this.table.lats[row] ?? 0;
    const radiusMeters = this.table.radiiMeters[row] ?? 0;
    const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
    const size = radiusMeters / (cosine > MIN_COSINE ? cosine : MIN_COSINE);
    const sizeIndex = size > 1 ? Math.ceil(Math.log2(size)) : 0;
    return (this.treesBySize[sizeIndex] ??= new Quadtree(this.table));
  }

  /** Returns the trees from the smallest circles to the largest. */
  getTrees(): Quadtree[] {
    return this.treesBySize.filter(Boolean);
  }

  /** Divides {@link getTrees} by whether the circles can be seen at `zoom`. */
  partitionTrees(zoom: number): Record<'small' | 'large', Quadtree[]> {
    const limitMeters = MAX_CLUSTERED_RADIUS_DP * getMetersPerDp(0, zoom);
    return {
      small: this.treesBySize.filter((_, index) => 2 ** index <= limitMeters),
      large: this.treesBySize.filter((_, index) => 2 ** index > limitMeters),
    };
  }

  findSmallestAt(position: LatLng): Circle | undefined {
    const filter = createDistanceFilter(position, 0);
    let smallestRow: number | undefined;
    let limitMeters = Infinity;
    for (const tree of this.getTrees()) {
      if (tree.getSummary().minRadiusMeters > limitMeters) continue;
      for (const row of findRows([tree], filter)) {
        if (
          smallestRow === undefined ||
          this.compareBySize(row, smallestRow) < 0
        ) {
          smallestRow = row;
          limitMeters =
            this.table.getRadiusMeters(row) + RADIUS_TOLERANCE_METERS;
        }
      }
    }
    return this.getCircle(smallestRow);
  }

  findCirclesBySize(filter: Filter): Circle[] {
    const rows = findRows(this.getTrees(), filter);
    rows.sort((first, second) => this.compareBySize(first, second));
    return this.table.getItems(rows, isCircle);
  }

  findNearestTo(position: LatLng): Circle | undefined {
    let maxGapMeters = Infinity;
    // Branch and bound: each match is at least as near as those before it.
    const filter: Filter = {
      matchTile(summary) {
        const { extentMeters, minRadiusMeters, maxRadiusMeters } = summary;
        const distanceMeters = getDistanceMeters(position, summary);
        maxGapMeters = Math.min(
          maxGapMeters,
          distanceMeters + extentMeters - minRadiusMeters
        );
        const minGapMeters = distanceMeters - extentMeters - maxRadiusMeters;
        return minGapMeters > maxGapMeters ? 'none' : 'some';
      },
      matchItem(lat, lng, radiusMeters) {
        const gapMeters =
          getDistanceMeters(position, { lat, lng }) - radiusMeters;
        maxGapMeters = Math.min(maxGapMeters, gapMeters);
        return gapMeters === maxGapMeters;
      },
    };
    return this.getCircle(findRows(this.getTrees(), filter).pop());
  }

  private getCircle(row: number | undefined): Circle | undefined {
    const item = row === undefined ? undefined : this.table.items[row];
    return isCircle(item) ? item : undefined;
  }

  /** Sorts smallest first, and then by descending `zIndex`. */
  private compareBySize(firstRow: number, secondRow: number): number {
    const differenceMeters =
      this.table.getRadiusMeters(firstRow) -
      this.table.getRadiusMeters(secondRow);
    // 1 mi and 5280 ft differ only by rounding, and count as a tie.
    if (Math.abs(differenceMeters) > RADIUS_TOLERANCE_METERS)
      return differenceMeters;
    const getZIndex = (row: number): number => this.getCircle(row)?.zIndex ?? 0;
    return getZIndex(secondRow) - getZIndex(firstRow) || secondRow - firstRow;
  }
}
