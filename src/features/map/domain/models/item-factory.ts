import type { LatLng } from '@/core/geo/lat-lng';

import type { Circle, MapItem, Marker } from './map-item';
import type { Radius } from './radius';
import type { SwatchColor } from './swatch';

interface NewItemFields {
  readonly id: string;
  readonly position: LatLng;
  readonly color: SwatchColor;
  readonly label?: string | null;
  /** Defaults to the current time. */
  readonly createdAt?: string;
}

interface NewCircleFields extends NewItemFields {
  readonly radius: Radius;
  readonly zIndex: number;
}

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

export function createMarker(fields: NewItemFields): Marker {
  const createdAt = fields.createdAt ?? getCurrentTimestamp();
  return {
    kind: 'marker',
    id: fields.id,
    label: fields.label ?? null,
    lat: fields.position.lat,
    lng: fields.position.lng,
    color: fields.color,
    createdAt,
    updatedAt: createdAt,
  };
}

export function createCircle(fields: NewCircleFields): Circle {
  const createdAt = fields.createdAt ?? getCurrentTimestamp();
  return {
    kind: 'circle',
    id: fields.id,
    label: fields.label ?? null,
    centerLat: fields.position.lat,
    centerLng: fields.position.lng,
    radiusValue: fields.radius.radiusValue,
    unit: fields.radius.unit,
    color: fields.color,
    followsLocation: false,
    zIndex: fields.zIndex,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns a copy of `item` with `changes` and a new `updatedAt`. */
export function updateItem<Item extends MapItem>(
  item: Item,
  changes: Partial<Item>
): Item {
  return { ...item, updatedAt: getCurrentTimestamp(), ...changes };
}

/** Moves an item by hand, which stops a circle from following the user. */
export function moveItem(item: MapItem, { lat, lng }: LatLng): MapItem {
  if (item.kind === 'circle') return moveCircle(item, { lat, lng });
  return updateItem(item, { lat, lng });
}

export function moveCircle(circle: Circle, { lat, lng }: LatLng): Circle {
  return updateItem(circle, {
    centerLat: lat,
    centerLng: lng,
    followsLocation: false,
  });
}
