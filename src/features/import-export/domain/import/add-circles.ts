import { createCirclesAroundMarkers } from '@/features/map/domain/circles-around-markers';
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
  const circles = await createCirclesAroundMarkers(
    items.filter((item) => item.kind === 'marker'),
    {
      radius,
      firstZIndex: context.savedItems.getNextZIndex() + items.length,
      generateId: createIdSequence(context.generateId),
    }
  );
  return items.concat(circles);
}
