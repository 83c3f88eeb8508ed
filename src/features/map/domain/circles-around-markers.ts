import { mapInSlices, type TaskOptions } from '@/core/scheduling/time-slicing';

import { createCircle, getCurrentTimestamp } from './models/item-factory';
import type { Circle, Marker } from './models/map-item';
import type { Radius } from './models/radius';

interface NewCircleOptions {
  readonly radius: Radius;
  readonly firstZIndex: number;
  readonly generateId: () => string;
}

/** Returns a circle around each marker, with the marker's label and colour. */
export function createCirclesAroundMarkers(
  markers: readonly Marker[],
  { radius, firstZIndex, generateId }: NewCircleOptions,
  onProgress?: TaskOptions['onProgress']
): Promise<Circle[]> {
  const createdAt = getCurrentTimestamp();
  return mapInSlices(
    markers,
    (marker, index) =>
      createCircle({
        id: generateId(),
        position: marker,
        label: marker.label,
        color: marker.color,
        radius,
        zIndex: firstZIndex + index,
        createdAt,
      }),
    onProgress
  );
}
