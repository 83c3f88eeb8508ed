import {
  forEachInSlices,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';
import type { ItemQueries } from '@/features/map/domain/item-queries';
import type { Circle, Marker } from '@/features/map/domain/models/map-item';

export interface SelectedItems {
  readonly circles: readonly Circle[];
  readonly markers: readonly Marker[];
}

/** Looks `ids` up in their order, skipping those that were deleted. */
export async function findSelectedItems(
  items: ItemQueries,
  ids: readonly string[],
  onProgress?: TaskOptions['onProgress']
): Promise<SelectedItems> {
  const circles: Circle[] = [];
  const markers: Marker[] = [];
  await forEachInSlices(
    ids,
    (id) => {
      const item = items.getItem(id);
      if (item?.kind === 'circle') circles.push(item);
      if (item?.kind === 'marker') markers.push(item);
    },
    { onProgress }
  );
  return { circles, markers };
}
