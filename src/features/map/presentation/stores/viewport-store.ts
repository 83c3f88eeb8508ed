import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Bounds } from '@/core/geo/bounds';

import {
  type CameraTarget,
  chainTargets,
  createBoundsTarget,
} from '../../domain/camera-targets';
import type { Camera, Viewport } from '../../domain/models/viewport';

export interface ViewportState {
  /** The viewport at rest, which the Map screen publishes. */
  readonly viewport?: Viewport;
  readonly isMoving: boolean;
  /** The collapsed height of the open sheet. */
  readonly sheetHeight?: number;
  /** The move that the Map screen makes once it is in view. */
  readonly pendingTarget?: CameraTarget;
  /** Where the running move ends. */
  readonly destination?: Camera;

  /** These may be called while another screen covers the map. */
  requestCamera(target: CameraTarget): void;
  fitBounds(bounds: Bounds): void;
}

export type ViewportStore = StoreApi<ViewportState>;

export function createViewportStore(): ViewportStore {
  return createStore<ViewportState>((set, get) => ({
    isMoving: false,

    requestCamera(target) {
      const { pendingTarget } = get();
      set({
        pendingTarget: pendingTarget
          ? chainTargets(pendingTarget, target)
          : target,
      });
    },

    fitBounds(bounds) {
      get().requestCamera(createBoundsTarget(bounds));
    },
  }));
}
