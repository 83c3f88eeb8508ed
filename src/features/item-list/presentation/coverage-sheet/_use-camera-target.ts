import { useCallback } from 'react';

import {
  type CameraTarget,
  createBoundsTarget,
} from '@/features/map/domain/camera-targets';
import { useMapServices } from '@/features/map/presentation/map-context';

import { findSelectedItems } from '../../domain/bulk-edits';
import { findItemBounds } from '../../domain/find-item-bounds';
import { useAsyncValue } from './_use-async-value';

/** Frames the circles once: one that moves later leaves the camera alone. */
export function useCameraTarget(
  ids: ReadonlySet<string>
): CameraTarget | undefined {
  const { itemStore } = useMapServices();
  const findTarget = useCallback(async () => {
    const { circles } = findSelectedItems(itemStore.getState().items, ids);
    const bounds = await findItemBounds(circles);
    return bounds && createBoundsTarget(bounds);
  }, [itemStore, ids]);
  return useAsyncValue(findTarget);
}
