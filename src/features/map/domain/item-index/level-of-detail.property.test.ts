import {
  buildIndex,
  itemDatasetArbitrary,
} from '@test/support/item-arbitraries';
import {
  assertNoItemIsMissing,
  countAccountedItems,
  createViewport,
  filterItemsInView,
  getSortedIds,
} from '@test/support/linear-scan';
import fc from 'fast-check';

import { getMetersPerDp, MAX_MERCATOR_LATITUDE } from '@/core/geo/mercator';

import { clampZoom, getScreenPoint, type Viewport } from '../models/viewport';
import { MIN_CLUSTER_SPACING_DP } from './clusters';
import {
  MAX_VISIBLE_CIRCLE_COUNT,
  MAX_VISIBLE_MARKER_COUNT,
  VIEWPORT_MARGIN_DP,
} from './level-of-detail';

const sizeArbitrary = fc.constantFrom(
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1366, height: 1024 }
);

/** A viewport near the dataset, at a zoom where it is 30 to 4,000 dp across. */
const sceneArbitrary = fc
  .tuple(
    itemDatasetArbitrary,
    sizeArbitrary,
    fc.integer({ min: 40, max: 110 }),
    fc.nat()
  )
  .map(([{ items, positions, spreadMeters }, size, zoomTenths, choice]) => {
    const { lat, lng } = positions[0]!;
    const limit = MAX_MERCATOR_LATITUDE;
    const center = { lat: Math.max(-limit, Math.min(limit, lat)), lng };
    const zoom = clampZoom(
      Math.log2(getMetersPerDp(center.lat, 0) / spreadMeters) + zoomTenths / 10
    );
    const viewport = createViewport(center, zoom, size);
    const selected = items[choice % (2 * items.length)];
    const { queries } = buildIndex(items);
    const visible = queries.getVisibleItems(viewport, selected?.id);
    return { items, viewport, selected, queries, visible };
  });

type Scene =
  typeof sceneArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertProperty(check: (scene: Scene) => void): void {
  fc.assert(fc.property(sceneArbitrary, check), { seed: 3, numRuns: 80 });
}

test('mounts at most 300 markers or clusters and 1,000 circles', () => {
  assertProperty(({ visible: { markers, clusters, circles } }) => {
    expect(markers.length + clusters.length).toBeLessThanOrEqual(
      MAX_VISIBLE_MARKER_COUNT
    );
    expect(circles.length).toBeLessThanOrEqual(MAX_VISIBLE_CIRCLE_COUNT);
  });
});

test('draws, clusters or counts as omitted every item on screen', () => {
  assertProperty(({ items, viewport, visible }) => {
    expect(() => assertNoItemIsMissing(visible, items, viewport)).not.toThrow();
  });
});

test('counts every item exactly once in a view of the whole world', () => {
  const viewport = createViewport({ lat: 0, lng: 100 }, 1, {
    width: 600,
    height: 600,
  });
  assertProperty(({ items, queries, selected }) => {
    const visible = queries.getVisibleItems(viewport, selected?.id);
    expect(countAccountedItems(visible)).toBe(items.length);
  });
});

test('draws the selected item once', () => {
  assertProperty(({ selected, visible }) => {
    fc.pre(selected !== undefined);
    const drawnItems = [...visible.circles, ...visible.markers];
    expect(drawnItems.filter((item) => item === selected)).toHaveLength(1);
  });
});

test('clusters nothing with fewer than 300 items on screen', () => {
  assertProperty(({ items, viewport, visible }) => {
    fc.pre(
      filterItemsInView(items, viewport).length < MAX_VISIBLE_MARKER_COUNT
    );
    expect(visible).toMatchObject({ clusters: [], omittedCircleCount: 0 });
  });
});

test('draws exactly the items in the margin when they all fit', () => {
  assertProperty(({ items, viewport, queries }) => {
    const expected = filterItemsInView(items, viewport, VIEWPORT_MARGIN_DP);
    fc.pre(expected.length < MAX_VISIBLE_MARKER_COUNT);
    const { circles, markers } = queries.getVisibleItems(viewport);
    expect(getSortedIds([...circles, ...markers])).toEqual(
      getSortedIds(expected)
    );
  });
});

function getClusterSpacingDp({ visible }: Scene, viewport: Viewport): number {
  const gaps = visible.clusters.flatMap((first, index) => {
    const centered = createViewport(first.position, viewport.camera.zoom, {
      width: 0,
      height: 0,
    });
    return visible.clusters.slice(index + 1).map((second) => {
      const { x, y } = getScreenPoint(centered, second.position);
      return Math.hypot(x, y);
    });
  });
  return gaps.reduce((a, b) => Math.min(a, b), Infinity);
}

test('keeps clusters further apart than a bubble is wide', () => {
  assertProperty((scene) => {
    expect(getClusterSpacingDp(scene, scene.viewport)).toBeGreaterThan(
      MIN_CLUSTER_SPACING_DP - 0.01
    );
  });
});
