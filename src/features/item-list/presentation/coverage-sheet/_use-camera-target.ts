import { useCallback } from 'react';

import { useAsyncValue } from '@/core/hooks/use-async-value';
import {
  type CameraTarget,
  createBoundsTarget,
} from '@/features/map/domain/camera-targets';
import { findItemBounds } from '@/features/map/domain/find-item-bounds';
import { useMapServices } from '@/features/map/presentation/map-context';

import { findSelectedItems } from '../../domain/selected-items';

/** Frames the circles once: one that moves later leaves the camera alone. */
export function useCameraTarget(
  ids: readonly string[]
): CameraTarget | undefined {
  const { itemStore } = useMapServices();
  const findTarget = useCallback(async () => {
    const { circles } = await findSelectedItems(
      itemStore.getState().items,
      ids
    );
    const bounds = await findItemBounds(circles);
    return bounds && createBoundsTarget(bounds);
  }, [itemStore, ids]);
  return useAsyncValue(findTarget);
}
