import {
  type Bounds,
  getCircleBounds,
  getPointBounds,
} from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';

import { convertRadiusToMeters, type Radius } from './radius';
import type { SwatchColor } from './swatch';

export const MAX_LABEL_LENGTH = 40;

interface ItemFields {
  /** A lowercase UUID. */
  readonly id: string;
  readonly label: string | null;
  readonly color: SwatchColor;
  /** ISO 8601, in UTC. */
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface Circle extends ItemFields, Radius {
  readonly kind: 'circle';
  readonly centerLat: number;
  readonly centerLng: number;
  readonly followsLocation: boolean;
  readonly zIndex: number;
}

export interface Marker extends ItemFields, LatLng {
  readonly kind: 'marker';
}

/** Items are immutable: an edit replaces the object. */
export type MapItem = Circle | Marker;

/** Returns a marker's position or a circle's centre. */
export function getItemPosition(item: MapItem): LatLng {
  return item.kind === 'circle'
    ? { lat: item.centerLat, lng: item.centerLng }
    : { lat: item.lat, lng: item.lng };
}

export function getItemBounds(item: MapItem): Bounds {
  if (item.kind === 'marker') return getPointBounds(item);
  return getCircleBounds(getItemPosition(item), convertRadiusToMeters(item));
}

/** Trims typed text; an empty label is stored as `null`. */
export function normalizeLabel(text: string): string | null {
  return text.trim() || null;
}
