import { useEffect, useMemo, useState } from 'react';

import {
  type CameraTarget,
  createItemTarget,
} from '../../../domain/camera-targets';
import type { Circle } from '../../../domain/models/map-item';
import { useMapServices, useViewportState } from '../../map-context';

/** The camera waits this long for the next keystroke. */
const CAMERA_DEBOUNCE_MS = 300;

/**
 * Draws the last valid `circle` on the map, and returns the camera target that
 * keeps it in view above the editor.
 */
export function useDraftPreview(
  circle: Circle | undefined,
  preferredZoom: number
): CameraTarget | undefined {
  const { overlayStore } = useMapServices();
  const sheetHeight = useViewportState((state) => state.sheetHeight);
  const [framedCircle, setFramedCircle] = useState(circle);

  useEffect(() => {
    if (!circle) return;
    overlayStore.setState({ draftCircle: circle });
    const timer = setTimeout(() => setFramedCircle(circle), CAMERA_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [overlayStore, circle]);

  useEffect(
    () => () => overlayStore.setState({ draftCircle: undefined }),
    [overlayStore]
  );

  return useMemo(
    () =>
      framedCircle && sheetHeight !== undefined
        ? createItemTarget(framedCircle, preferredZoom)
        : undefined,
    [framedCircle, preferredZoom, sheetHeight]
  );
}
