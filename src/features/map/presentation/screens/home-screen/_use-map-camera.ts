import { useIsFocused } from 'expo-router';
import {
  type RefObject,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '@/core/theme/theme';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import type { MapAdapterProps, MapViewHandle } from '../../../domain/map-view';
import {
  applyLayout,
  type Camera,
  type MapLayout,
} from '../../../domain/models/viewport';
import { useMapServices, useViewportState } from '../../map-context';

interface MapCamera extends Pick<
  MapAdapterProps,
  'onCameraMoveStart' | 'onCameraIdle'
> {
  readonly ref: RefObject<MapViewHandle | null>;
}

/** Publishes the viewport, saves the camera, and makes the requested moves. */
export function useMapCamera(
  layout: MapLayout,
  initialCamera: Camera
): MapCamera {
  const { viewportStore } = useMapServices();
  const settingsStore = useSettingsStore();
  const { durations } = useAppTheme();
  const durationMs = useReducedMotion() ? 0 : durations.camera;
  const ref = useRef<MapViewHandle>(null);
  const pendingTarget = useViewportState((state) => state.pendingTarget);
  const hasSheet = useViewportState((state) => state.sheetHeight !== undefined);
  const isInView = useIsFocused() || hasSheet;

  useLayoutEffect(() => {
    const { viewport, destination } = viewportStore.getState();
    viewportStore.setState({
      viewport: viewport
        ? applyLayout(viewport, layout)
        : { ...layout, camera: initialCamera },
    });
    // A move that is under way was aimed at the previous padded area.
    if (destination) ref.current?.moveCamera(destination, durationMs);
  }, [viewportStore, layout, initialCamera, durationMs]);

  useEffect(() => {
    const { viewport, destination } = viewportStore.getState();
    if (!pendingTarget || !viewport || !isInView) return;
    const camera = pendingTarget({
      ...viewport,
      camera: destination ?? viewport.camera,
    });
    viewportStore.setState({
      pendingTarget: undefined,
      destination: camera ?? destination,
    });
    if (camera) ref.current?.moveCamera(camera, durationMs);
  }, [viewportStore, pendingTarget, isInView, durationMs]);

  const onCameraMoveStart = useCallback(
    () => viewportStore.setState({ isMoving: true }),
    [viewportStore]
  );

  const onCameraIdle = useCallback(
    (camera: Camera) => {
      viewportStore.setState(({ viewport }) => ({
        viewport: viewport && { ...viewport, camera },
        isMoving: false,
        destination: undefined,
      }));
      settingsStore.getState().updateSettings({ lastCamera: camera });
    },
    [viewportStore, settingsStore]
  );

  return { ref, onCameraMoveStart, onCameraIdle };
}
