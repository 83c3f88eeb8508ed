import type { LatLng } from '@/core/geo/lat-lng';

import type { Circle, MapItem, Marker } from '../models/map-item';
import { convertRadiusToMeters } from '../models/radius';

/** An item in a quadtree, at its position or centre. */
export interface Entry<Item extends MapItem = MapItem> extends LatLng {
  readonly item: Item;
  /** 0 for a marker. */
  readonly radiusMeters: number;
  /** Unique, ascending in order of insertion, and kept by an edit. */
  readonly sequence: number;
  isRemoved: boolean;
}

/** Returns the items of `entries` in an order that no edit or pan changes. */
export function getOrderedItems<Item extends MapItem>(
  entries: Entry<Item>[]
): Item[] {
  return entries
    .sort((first, second) => first.sequence - second.sequence)
    .map((entry) => entry.item);
}

export function isCircleEntry(entry: Entry): entry is Entry<Circle> {
  return entry.item.kind === 'circle';
}

export function isMarkerEntry(entry: Entry): entry is Entry<Marker> {
  return entry.item.kind === 'marker';
}

export function createEntry(item: MapItem, sequence: number): Entry {
  const isCircle = item.kind === 'circle';
  return {
    item,
    lat: isCircle ? item.centerLat : item.lat,
    lng: isCircle ? item.centerLng : item.lng,
    radiusMeters: isCircle ? convertRadiusToMeters(item) : 0,
    sequence,
    isRemoved: false,
  };
}
