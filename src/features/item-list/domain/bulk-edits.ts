import { mapInSlices, type TaskOptions } from '@/core/scheduling/time-slicing';
import type { ItemChange } from '@/features/map/domain/models/item-change';
import {
  createCircle,
  getCurrentTimestamp,
  updateItem,
} from '@/features/map/domain/models/item-factory';
import type { Circle, Marker } from '@/features/map/domain/models/map-item';
import type { Radius } from '@/features/map/domain/models/radius';
import type { SwatchColor } from '@/features/map/domain/models/swatch';

import type { SelectedItems } from './selected-items';

type ProgressCallback = TaskOptions['onProgress'];

export async function createRecolorChange(
  { circles, markers }: SelectedItems,
  color: SwatchColor,
  onProgress?: ProgressCallback
): Promise<ItemChange> {
  const savedItems = await mapInSlices(
    [...circles, ...markers],
    (item) => updateItem(item, { color }),
    onProgress
  );
  return { savedItems };
}

export async function createRadiusChange(
  circles: readonly Circle[],
  { radiusValue, unit }: Radius,
  onProgress?: ProgressCallback
): Promise<ItemChange> {
  const savedItems = await mapInSlices(
    circles,
    (circle) => updateItem(circle, { radiusValue, unit }),
    onProgress
  );
  return { savedItems };
}

interface NewCircleOptions {
  readonly radius: Radius;
  readonly firstZIndex: number;
  readonly generateId: () => string;
}

/** Adds a circle around each marker, with the marker's label and colour. */
export async function createCirclesChange(
  markers: readonly Marker[],
  { radius, firstZIndex, generateId }: NewCircleOptions,
  onProgress?: ProgressCallback
): Promise<ItemChange> {
  const createdAt = getCurrentTimestamp();
  const savedItems = await mapInSlices(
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
  return { savedItems };
}
