import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { Bounds } from '@/core/geo/bounds';
import { parseDegrees } from '@/core/geo/coordinate-text';
import type { LatLng } from '@/core/geo/lat-lng';

import type { Circle, MapItem } from '../domain/models/map-item';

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
    params: { id: item.id, ...(tapPosition && getPositionParams(tapPosition)) },
  });
}

/** Opens the Circle Editor for a new circle, by default at the map centre. */
export function openNewCircleEditor(center?: LatLng): void {
  router.push({
    pathname: '/circle-editor',
    params: center && getPositionParams(center),
  });
}

export function openCircleEditor(circle: Circle): void {
  router.push({ pathname: '/circle-editor', params: { circleId: circle.id } });
}

/** Opens the Circle Editor for another circle on the centre of `circle`. */
export function openRingEditor(circle: Circle): void {
  router.push({ pathname: '/circle-editor', params: { ringOfId: circle.id } });
}

/** Opens Saved with only the items in `bounds`. */
export function openItemsInBounds({ south, west, north, east }: Bounds): void {
  router.push({
    pathname: '/saved',
    params: { bounds: [south, west, north, east].join(',') },
  });
}

function getPositionParams({ lat, lng }: LatLng): { lat: string; lng: string } {
  // `String` would write a small value with an exponent.
  return { lat: lat.toFixed(15), lng: lng.toFixed(15) };
}

/** Returns the route's `lat` and `lng` parameters, if both are valid. */
export function usePositionParams(): LatLng | undefined {
  const { lat = '', lng = '' } = useLocalSearchParams<{
    lat?: string;
    lng?: string;
  }>();
  return useMemo(
    () =>
      parseDegrees(String(lat), 'lat')
        .andThen((latitude) =>
          parseDegrees(String(lng), 'lng').map((longitude) => ({
            lat: latitude,
            lng: longitude,
          }))
        )
        .unwrapOr(undefined),
    [lat, lng]
  );
}
