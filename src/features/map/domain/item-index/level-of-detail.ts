import type { Bounds } from '@/core/geo/bounds';

import type { Circle, MapItem, Marker } from '../models/map-item';
import { getViewportBounds, type Viewport } from '../models/viewport';
import type { VisibleItems } from '../models/visible-items';
import type { CircleTrees } from './circle-trees';
import { extendToPoles, getClusterGrid, snapBounds } from './cluster-grid';
import { clusterEntries } from './clusters';
import {
  type Entry,
  getOrderedItems,
  isCircleEntry,
  isMarkerEntry,
} from './entry';
import { createBoundsFilter, excludeEntry } from './filters';
import { createOverlapFilter } from './overlap-filter';
import type { Quadtree } from './quadtree';
import { listEntries, type Matches, searchTrees } from './search';

/** The limit on markers and clusters together. */
export const MAX_VISIBLE_MARKER_COUNT = 300;
export const MAX_VISIBLE_CIRCLE_COUNT = 1000;
export const VIEWPORT_MARGIN_DP = 128;

/** The margin shrinks before anything on screen is clustered or left out. */
const MARKER_MARGINS_DP = [VIEWPORT_MARGIN_DP, 48, 0];
/** Knuth's multiplicative hash: distinct inputs give distinct outputs. */
const HASH_MULTIPLIER = 0x9e3779b1;

interface Scene {
  readonly markerTree: Quadtree<Marker>;
  readonly circleTrees: CircleTrees;
  readonly viewport: Viewport;
  readonly selected?: Entry;
}

export function selectVisibleItems(scene: Scene): VisibleItems {
  const { markerTree, circleTrees, viewport, selected } = scene;
  const { small, large } = circleTrees.partitionTrees(viewport.camera.zoom);
  const pointTrees = [markerTree, ...small];
  const screenFilter = createBoundsFilter(getBounds(scene, 0));
  const isCrowded =
    searchTrees<MapItem>(pointTrees, screenFilter, MAX_VISIBLE_MARKER_COUNT)
      .count >= MAX_VISIBLE_MARKER_COUNT;

  const { clusters, singles } = isCrowded
    ? clusterPoints(scene, pointTrees)
    : { clusters: [], singles: findMarkers(scene) };
  const entries = selected ? [...singles, selected] : singles;
  const singleCircles = entries.filter(isCircleEntry);
  const { drawnEntries, omittedCount } = findCircles(
    scene,
    isCrowded ? large : [...small, ...large],
    MAX_VISIBLE_CIRCLE_COUNT - singleCircles.length
  );
  return {
    circles: getOrderedItems(drawnEntries.concat(singleCircles)),
    markers: getOrderedItems(entries.filter(isMarkerEntry)),
    clusters,
    omittedCircleCount: omittedCount,
  };
}

function getBounds({ viewport }: Scene, marginDp: number): Bounds {
  return extendToPoles(getViewportBounds(viewport, marginDp));
}

function clusterPoints(
  scene: Scene,
  trees: readonly Quadtree<MapItem>[]
): ReturnType<typeof clusterEntries> {
  const maxCellCount = MAX_VISIBLE_MARKER_COUNT - 1;
  const grid = getClusterGrid(scene.viewport, VIEWPORT_MARGIN_DP, maxCellCount);
  const bounds = snapBounds(getBounds(scene, VIEWPORT_MARGIN_DP), grid);
  const filter = excludeEntry(createBoundsFilter(bounds), scene.selected);
  return clusterEntries(trees, filter, grid);
}

/** Fewer than the limit are on screen, so the last margin always fits. */
function findMarkers(scene: Scene): Entry[] {
  for (const marginDp of MARKER_MARGINS_DP) {
    const filter = createBoundsFilter(getBounds(scene, marginDp));
    const matches = searchTrees(
      [scene.markerTree],
      excludeEntry(filter, scene.selected)
    );
    if (matches.count < MAX_VISIBLE_MARKER_COUNT) return listEntries(matches);
  }
  return [];
}

/** Keeps the largest circles when more than `maxCount` are on screen. */
function findCircles(
  scene: Scene,
  trees: readonly Quadtree<Circle>[],
  maxCount: number
): { drawnEntries: Entry<Circle>[]; omittedCount: number } {
  function searchBySize(marginDp: number): Matches<Circle>[] {
    const bounds = getBounds(scene, marginDp);
    return trees.map((tree) => {
      const { maxRadiusMeters } = tree.getSummary();
      const filter = createOverlapFilter(bounds, maxRadiusMeters);
      return searchTrees([tree], excludeEntry(filter, scene.selected));
    });
  }

  const matchesBySize = searchBySize(0);
  const screenCount = countMatches(matchesBySize);
  if (screenCount < maxCount) {
    const marginMatches = searchBySize(VIEWPORT_MARGIN_DP);
    if (countMatches(marginMatches) <= maxCount) {
      return {
        drawnEntries: marginMatches.flatMap(listEntries),
        omittedCount: 0,
      };
    }
  }

  const drawnEntries: Entry<Circle>[] = [];
  for (const matches of matchesBySize.reverse()) {
    drawnEntries.push(
      ...sampleEntries(matches, maxCount - drawnEntries.length)
    );
  }
  return { drawnEntries, omittedCount: screenCount - drawnEntries.length };
}

function countMatches(results: readonly Matches<Circle>[]): number {
  return results.reduce((sum, { count }) => sum + count, 0);
}

/** Picks by a fixed hash: spread over the view, and much the same after a pan. */
function sampleEntries(
  matches: Matches<Circle>,
  maxCount: number
): Entry<Circle>[] {
  if (maxCount === 0) return [];
  const entries = listEntries(matches);
  if (entries.length <= maxCount) return entries;
  const hashes = entries.map(({ sequence }) =>
    Math.imul(sequence, HASH_MULTIPLIER)
  );
  const hashLimit = new Int32Array(hashes).sort()[maxCount] ?? 0;
  return entries.filter((_, index) => (hashes[index] ?? 0) < hashLimit);
}
