import { router } from 'expo-router';

import type { LatLng } from '@/core/geo/lat-lng';

import type { MapItem } from '../domain/models/map-item';

/** Closes every screen above the map, and any sheet. */
export function returnToMap(): void {
  router.dismissTo('/');
}

/**
 * Closes every screen above the map and opens the item's sheet, which brings
 * the item into view. The Circle Sheet offers the other circles that cover
 * `tapPosition`.
 */
export function openItemSheet(item: MapItem, tapPosition?: LatLng): void {
  router.dismissTo({
    pathname: `/${item.kind}/[id]`,
    params: { id: item.id, ...tapPosition },
  });
}

/** Opens the Circle Editor for a new circle, by default at the map centre. */
export function openNewCircleEditor(center?: LatLng): void {
  router.push({
    pathname: '/circle-editor',
    params: center && { lat: center.lat, lng: center.lng },
  });
}
