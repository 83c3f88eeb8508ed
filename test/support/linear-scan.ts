import assert from 'node:assert/strict';

import type { Bounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';
import { getMetersPerDp, MAX_MERCATOR_LATITUDE } from '@/core/geo/mercator';
import {
  containsLongitude,
  getDistanceToBounds,
} from '@/features/map/domain/item-index/bounds-geometry';
import { MAX_CLUSTERED_RADIUS_DP } from '@/features/map/domain/item-index/circle-trees';
import { extendToPoles } from '@/features/map/domain/item-index/cluster-grid';
import {
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { convertRadiusToMeters } from '@/features/map/domain/models/radius';
import {
  getViewportBounds,
  type Viewport,
} from '@/features/map/domain/models/viewport';
import type { VisibleItems } from '@/features/map/domain/models/visible-items';

export function createViewport(
  center: LatLng,
  zoom: number,
  size = { width: 390, height: 844 }
): Viewport {
  const padding = { top: 0, right: 0, bottom: 0, left: 0 };
  return { camera: { lat: center.lat, lng: center.lng, zoom }, size, padding };
}

export function getSortedIds(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id).sort();
}

export function isInBounds(item: MapItem, bounds: Bounds): boolean {
  const { lat, lng } = getItemPosition(item);
  return (
    lat >= bounds.south && lat <= bounds.north && containsLongitude(bounds, lng)
  );
}

export function getRadiusMeters(item: MapItem): number {
  return item.kind === 'circle' ? convertRadiusToMeters(item) : 0;
}

export function filterItemsInView(
  items: readonly MapItem[],
  viewport: Viewport,
  marginDp = 0
): MapItem[] {
  const bounds = extendToPoles(getViewportBounds(viewport, marginDp));
  return items.filter(
    (item) =>
      getDistanceToBounds(getItemPosition(item), bounds) <=
      getRadiusMeters(item)
  );
}

/** Counts every item that is drawn, in a cluster, or reported as left out. */
export function countAccountedItems(visible: VisibleItems): number {
  return visible.clusters.reduce(
    (sum, { itemCount }) => sum + itemCount,
    visible.circles.length + visible.markers.length + visible.omittedCircleCount
  );
}

/**
 * Throws unless each of `candidates` that is on screen is drawn, lies in a
 * cluster, or is one of exactly `omittedCircleCount` circles.
 */
export function assertNoItemIsMissing(
  visible: VisibleItems,
  candidates: readonly MapItem[],
  viewport: Viewport
): void {
  const drawnIds = new Set(
    getSortedIds([...visible.circles, ...visible.markers])
  );
  const isClustered = (item: MapItem): boolean =>
    isPointSized(item, viewport.camera.zoom) &&
    visible.clusters.some(({ bounds }) => isInBounds(item, bounds));
  const missingItems = filterItemsInView(candidates, viewport).filter(
    (item) => !drawnIds.has(item.id) && !isClustered(item)
  );
  assert.equal(missingItems.filter(({ kind }) => kind === 'marker').length, 0);
  assert.equal(visible.omittedCircleCount, missingItems.length);
}

function isPointSized(item: MapItem, zoom: number): boolean {
  const lat = Math.abs(getItemPosition(item).lat);
  const scale =
    getMetersPerDp(0, 0) /
    getMetersPerDp(Math.min(lat, MAX_MERCATOR_LATITUDE), 0);
  const sizeMeters = 2 ** Math.ceil(Math.log2(getRadiusMeters(item) * scale));
  return (
    item.kind === 'marker' ||
    Math.max(1, sizeMeters) <= MAX_CLUSTERED_RADIUS_DP * getMetersPerDp(0, zoom)
  );
}
