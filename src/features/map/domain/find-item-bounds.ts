import { type Bounds, mergeBounds } from '@/core/geo/bounds';
import { mapInSlices, type TaskOptions } from '@/core/scheduling/time-slicing';

import { getItemBounds, type MapItem } from './models/map-item';

/** Returns a box around all of `items`, yielding to the UI. */
export async function findItemBounds(
  items: readonly MapItem[],
  onProgress?: TaskOptions['onProgress']
): Promise<Bounds | undefined> {
  return mergeBounds(await mapInSlices(items, getItemBounds, onProgress));
}
