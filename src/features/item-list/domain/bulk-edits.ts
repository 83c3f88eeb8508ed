import { mapInSlices, type TaskOptions } from '@/core/scheduling/time-slicing';
import type { ItemChange } from '@/features/map/domain/models/item-change';
import { updateItem } from '@/features/map/domain/models/item-factory';
import type { Circle } from '@/features/map/domain/models/map-item';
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
