import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { LatLng } from '@/core/geo/lat-lng';

import {
  type CameraTarget,
  createItemTarget,
  createRevealTarget,
} from '../domain/camera-targets';
import type { MapItem } from '../domain/models/map-item';
import { useItemState, useMapServices } from './map-context';
import { usePositionParams } from './map-navigation';

interface SheetItem {
  /** Unset once the item is deleted. */
  readonly item?: MapItem;
  readonly tapPosition?: LatLng;
  readonly cameraTarget: CameraTarget;
}

/** Selects the item of the current sheet route for as long as it is open. */
export function useSheetItem(): SheetItem {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { itemStore, overlayStore } = useMapServices();
  const item = useItemState(({ items }) => items.getItem(id));
  const tapPosition = usePositionParams();

  useEffect(() => {
    overlayStore.setState({ selectedId: id });
    return () => overlayStore.setState({ selectedId: undefined });
  }, [overlayStore, id]);

  // Reads the item when it runs, so that an edit does not move the camera.
  const cameraTarget = useMemo<CameraTarget>(
    () => (viewport) => {
      const currentItem = itemStore.getState().items.getItem(id);
      if (!currentItem) return undefined;
      const target = tapPosition
        ? createRevealTarget(currentItem, tapPosition)
        : createItemTarget(currentItem);
      return target(viewport);
    },
    [itemStore, id, tapPosition]
  );

  return { item, tapPosition, cameraTarget };
}
