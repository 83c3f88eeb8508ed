import { mapInSlices } from '@/core/scheduling/time-slicing';
import { createCircle } from '@/features/map/domain/models/item-factory';
import type { MapItem } from '@/features/map/domain/models/map-item';
import type { Radius } from '@/features/map/domain/models/radius';

import { createIdSequence } from './id-sequence';
import type { ImportContext } from './import-plan';

/** Returns `items` and a circle around each marker, in its name and colour. */
export async function addCirclesAroundMarkers(
  items: readonly MapItem[],
  radius: Radius,
  context: ImportContext
): Promise<MapItem[]> {
  const getNextId = createIdSequence(context.generateId);
  const firstZIndex = context.savedItems.getNextZIndex() + items.length;
  const circles = await mapInSlices(
    items.filter((item) => item.kind === 'marker'),
    (marker, index) =>
      createCircle({
        id: getNextId(),
        position: marker,
        label: marker.label,
        color: marker.color,
        createdAt: marker.createdAt,
        radius,
        zIndex: firstZIndex + index,
      })
  );
  return items.concat(circles);
}
