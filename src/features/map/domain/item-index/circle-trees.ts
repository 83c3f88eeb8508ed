import type { LatLng } from '@/core/geo/lat-lng';
import { getMetersPerDp, MAX_MERCATOR_LATITUDE } from '@/core/geo/mercator';
import { getDistanceMeters, RADIANS_PER_DEGREE } from '@/core/geo/sphere';

import type { Circle } from '../models/map-item';
import type { Entry } from './entry';
import { createDistanceFilter } from './filters';
import { Quadtree } from './quadtree';
import { type Filter, findEntries } from './search';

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
  private readonly treesBySize: Quadtree<Circle>[] = [];

  getTree({ lat, radiusMeters }: Entry): Quadtree<Circle> {
    const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
    const size = radiusMeters / (cosine > MIN_COSINE ? cosine : MIN_COSINE);
    const sizeIndex = size > 1 ? Math.ceil(Math.log2(size)) : 0;
    return (this.treesBySize[sizeIndex] ??= new Quadtree());
  }

  /** Returns the trees from the smallest circles to the largest. */
  getTrees(): Quadtree<Circle>[] {
    return this.treesBySize.filter(Boolean);
  }

  /** Divides {@link getTrees} by whether the circles can be seen at `zoom`. */
  partitionTrees(zoom: number): Record<'small' | 'large', Quadtree<Circle>[]> {
    const limitMeters = MAX_CLUSTERED_RADIUS_DP * getMetersPerDp(0, zoom);
    return {
      small: this.treesBySize.filter((_, index) => 2 ** index <= limitMeters),
      large: this.treesBySize.filter((_, index) => 2 ** index > limitMeters),
    };
  }

  findSmallestAt(position: LatLng): Entry<Circle> | undefined {
    const filter = createDistanceFilter(position, 0);
    let smallest: Entry<Circle> | undefined;
    for (const tree of this.getTrees()) {
      const excessMeters =
        tree.getSummary().minRadiusMeters -
        (smallest?.radiusMeters ?? Infinity);
      if (excessMeters > RADIUS_TOLERANCE_METERS) continue;
      for (const entry of findEntries([tree], filter)) {
        if (!smallest || compareBySize(entry, smallest) < 0) smallest = entry;
      }
    }
    return smallest;
  }

  findNearestTo(position: LatLng): Entry<Circle> | undefined {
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
      matchEntry(entry) {
        const gapMeters =
          getDistanceMeters(position, entry) - entry.radiusMeters;
        maxGapMeters = Math.min(maxGapMeters, gapMeters);
        return gapMeters === maxGapMeters;
      },
    };
    return findEntries(this.getTrees(), filter).pop();
  }
}

/** Sorts smallest first, and then by descending `zIndex`. */
export function compareBySize(
  first: Entry<Circle>,
  second: Entry<Circle>
): number {
  // 1 mi and 5280 ft differ only by rounding, and count as a tie.
  const differenceMeters = first.radiusMeters - second.radiusMeters;
  if (Math.abs(differenceMeters) > RADIUS_TOLERANCE_METERS) {
    return differenceMeters;
  }
  return (
    second.item.zIndex - first.item.zIndex || second.sequence - first.sequence
  );
}
