import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { MapViewComponent } from './map-view-component';
import type { ItemState, ItemStore } from './stores/item-state';
import type { OverlayState, OverlayStore } from './stores/overlay-store';
import type { ViewportState, ViewportStore } from './stores/viewport-store';

export interface MapServices {
  readonly MapView: MapViewComponent;
  readonly itemStore: ItemStore;
  readonly viewportStore: ViewportStore;
  readonly overlayStore: OverlayStore;
}

export const [MapContext, useMapServices] =
  createRequiredContext<MapServices>('MapContext');

export function useItemState<Value>(
  select: (state: ItemState) => Value
): Value {
  return useStore(useMapServices().itemStore, select);
}

export function useViewportState<Value>(
  select: (state: ViewportState) => Value
): Value {
  return useStore(useMapServices().viewportStore, select);
}

export function useOverlayState<Value>(
  select: (state: OverlayState) => Value
): Value {
  return useStore(useMapServices().overlayStore, select);
}
