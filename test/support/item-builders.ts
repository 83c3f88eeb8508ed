import { randomUUID } from 'node:crypto';

import type { Circle, Marker } from '@/features/map/domain/models/map-item';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export const LONDON = { lat: 51.5, lng: -0.12 };

export function buildCircle(overrides: Partial<Circle> = {}): Circle {
  return {
    kind: 'circle',
    id: randomUUID(),
    label: null,
    centerLat: LONDON.lat,
    centerLng: LONDON.lng,
    radiusValue: '2',
    unit: 'km',
    color: SWATCH_COLORS.red,
    followsLocation: false,
    zIndex: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMarker(overrides: Partial<Marker> = {}): Marker {
  return {
    kind: 'marker',
    id: randomUUID(),
    label: null,
    ...LONDON,
    color: SWATCH_COLORS.orange,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
