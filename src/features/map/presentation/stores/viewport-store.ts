import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Bounds, mergeBounds } from '@/core/geo/bounds';

import { getItemBounds, type MapItem } from '../../domain/models/map-item';
import type { Camera, Viewport } from '../../domain/models/viewport';

/** A camera, or a function that picks one once the padding is known. */
export type CameraTarget = (viewport: Viewport) => Camera | undefined;

export interface ViewportState {
  /** The viewport when the camera last came to rest; unset before layout. */
  readonly viewport?: Viewport;
  /** Fits the map to `items`. May be called while another screen is on top. */
  fitItems(items: readonly MapItem[]): void;
  fitBounds(bounds: Bounds): void;
}

export type ViewportStore = StoreApi<ViewportState>;

export function createViewportStore(): ViewportStore {
  return createStore<ViewportState>((_set, get) => ({
    fitItems(items) {
      const bounds = mergeBounds(items.map(getItemBounds));
      if (bounds) get().fitBounds(bounds);
    },
    fitBounds() {},
  }));
}
