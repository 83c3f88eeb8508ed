import { createStore, type StoreApi } from 'zustand/vanilla';

import { normalizeLongitude } from '@/core/geo/lat-lng';
import { MAX_MERCATOR_LATITUDE } from '@/core/geo/mercator';
import type { MapAdapterProps } from '@/features/map/domain/map-view';
import {
  applyLayout,
  type Camera,
  clampZoom,
  type Padding,
  type Size,
  type Viewport,
} from '@/features/map/domain/models/viewport';

interface CameraState {
  readonly viewport: Viewport;
  readonly isIdle: boolean;
  /** Sets the camera during a gesture, and stops an animation. */
  setCamera(camera: Camera): void;
  animateCamera(camera: Camera, durationMs: number): void;
  /** Reports the camera as idle, unless it moves again within `delayMs`. */
  scheduleIdle(delayMs: number): void;
  setPadding(padding: Padding): void;
  setSize(size: Size): void;
}

export type CameraStore = StoreApi<CameraState>;

export function createCameraStore(
  getProps: () => MapAdapterProps
): CameraStore {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isMoving = false;

  return createStore<CameraState>((set, get) => {
    function updateLayout(changes: Partial<Viewport>): void {
      set({ viewport: { ...get().viewport, ...changes } });
      if (!isMoving) get().scheduleIdle(0);
    }

    return {
      viewport: {
        camera: getProps().initialCamera,
        padding: getProps().padding,
        size: { width: 0, height: 0 },
      },
      isIdle: false,
      setCamera({ lat, lng, zoom }) {
        clearTimeout(timer);
        const camera = {
          lat: Math.sign(lat) * Math.min(Math.abs(lat), MAX_MERCATOR_LATITUDE),
          lng: normalizeLongitude(lng),
          zoom: clampZoom(zoom),
        };
        set({ viewport: { ...get().viewport, camera }, isIdle: false });
        if (isMoving) return;
        isMoving = true;
        getProps().onCameraMoveStart();
      },
      animateCamera(target, durationMs) {
        const start = get().viewport.camera;
        const endTime = performance.now() + durationMs;
        const stepAnimation = (): void => {
          const remainingMs = Math.max(0, endTime - performance.now());
          const weight = remainingMs && (remainingMs / durationMs) ** 3;
          get().setCamera({
            lat: target.lat + weight * (start.lat - target.lat),
            lng:
              target.lng + weight * normalizeLongitude(start.lng - target.lng),
            zoom: target.zoom + weight * (start.zoom - target.zoom),
          });
          if (weight > 0) timer = setTimeout(stepAnimation, 1000 / 60);
          else get().scheduleIdle(0);
        };
        stepAnimation();
      },
      scheduleIdle(delayMs) {
        clearTimeout(timer);
        set({ isIdle: false });
        timer = setTimeout(() => {
          isMoving = false;
          set({ isIdle: true });
          getProps().onCameraIdle(get().viewport.camera);
        }, delayMs);
      },
      setPadding(padding) {
        const { viewport } = get();
        if (JSON.stringify(padding) === JSON.stringify(viewport.padding))
          return;
        updateLayout(applyLayout(viewport, { size: viewport.size, padding }));
      },
      setSize: (size) => updateLayout({ size }),
    };
  });
}
