import { useEffect, useMemo, useRef, useState } from 'react';

import type { LatLng } from '@/core/geo/lat-lng';

import type { MapAdapterProps } from '../../domain/map-view';

/** How long a long press waits for the start of a marker drag. */
export const DRAG_START_TIMEOUT_MS = 150;

export interface MarkerGestures {
  handleLongPress(position: LatLng): void;
  startDrag(markerId: string): void;
  /** Does nothing unless `markerId` is being dragged. */
  stopDrag(markerId: string): void;
}

/**
 * On iOS a long press on a marker also reaches the map, before or after the
 * drag starts. `selectedMarkerId` is held during a drag, because a change
 * replaces the marker's view, which would end the drag.
 */
export function useMarkerGestures(
  getProps: () => MapAdapterProps,
  selectedMarkerId: string | undefined
): { gestures: MarkerGestures; selectedMarkerId?: string } {
  const [selectionAtDragStart, setSelectionAtDragStart] = useState<{
    markerId?: string;
  }>();
  const draggedMarkerId = useRef<string>(undefined);
  const longPressTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(longPressTimer.current), []);

  const gestures = useMemo<MarkerGestures>(
    () => ({
      handleLongPress(position) {
        if (draggedMarkerId.current !== undefined) return;
        longPressTimer.current = setTimeout(
          () => getProps().onLongPress(position),
          DRAG_START_TIMEOUT_MS
        );
      },
      startDrag(markerId) {
        clearTimeout(longPressTimer.current);
        draggedMarkerId.current = markerId;
        setSelectionAtDragStart({ markerId: getProps().selectedMarkerId });
        getProps().onMarkerDragStart(markerId);
      },
      stopDrag(markerId) {
        if (draggedMarkerId.current !== markerId) return;
        draggedMarkerId.current = undefined;
        setSelectionAtDragStart(undefined);
      },
    }),
    [getProps]
  );

  return {
    gestures,
    selectedMarkerId: selectionAtDragStart
      ? selectionAtDragStart.markerId
      : selectedMarkerId,
  };
}
