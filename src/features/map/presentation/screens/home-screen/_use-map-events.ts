import { useMemo } from 'react';

import { isPointBounds } from '@/core/geo/bounds';
import { playHaptic } from '@/core/haptics/play-haptic';

import { createBoundsTarget } from '../../../domain/camera-targets';
import type { MapAdapterProps } from '../../../domain/map-view';
import { getItemBounds } from '../../../domain/models/map-item';
import { clampZoom, MAX_ZOOM } from '../../../domain/models/viewport';
import { useMapServices } from '../../map-context';
import {
  openItemSheet,
  openItemsInBounds,
  returnToMap,
} from '../../map-navigation';
import { useItemActions } from '../../use-item-actions';

type MapEvents = Pick<
  MapAdapterProps,
  | 'onPress'
  | 'onLongPress'
  | 'onMarkerPress'
  | 'onMarkerDragStart'
  | 'onMarkerDragEnd'
  | 'onClusterPress'
>;

/** Returns stable handlers, so that memoised markers do not render again. */
export function useMapEvents(): MapEvents {
  const { itemStore, overlayStore, viewportStore } = useMapServices();
  const { dropMarker, moveItemTo } = useItemActions();

  return useMemo<MapEvents>(
    () => ({
      onPress(position) {
        const circle = itemStore
          .getState()
          .items.findSmallestCircleAt(position);
        if (circle) {
          playHaptic('select');
          openItemSheet(circle, position);
        } else if (overlayStore.getState().selectedId !== undefined) {
          returnToMap();
        }
      },

      onLongPress: dropMarker,

      onMarkerPress(markerId) {
        const { items } = itemStore.getState();
        const marker = items.getItem(markerId);
        if (marker?.kind !== 'marker') return;
        playHaptic('select');
        if (items.countMarkersWithin(marker, 0) > 1) {
          openItemsInBounds(getItemBounds(marker));
        } else {
          openItemSheet(marker, marker);
        }
      },

      onMarkerDragStart(markerId) {
        playHaptic('lift');
        overlayStore.setState({ liftedMarkerId: markerId });
      },

      onMarkerDragEnd(markerId, position) {
        overlayStore.setState({ liftedMarkerId: undefined });
        return moveItemTo(markerId, position);
      },

      onClusterPress({ bounds }) {
        const { viewport, requestCamera } = viewportStore.getState();

        playHaptic('select');
        if (isPointBounds(bounds) || viewport?.camera.zoom === MAX_ZOOM) {
          openItemsInBounds(bounds);
          return;
        }
        requestCamera((currentViewport) => {
          const camera = createBoundsTarget(bounds)(currentViewport);
          const minZoom = clampZoom(currentViewport.camera.zoom + 1);
          return camera && { ...camera, zoom: Math.max(camera.zoom, minZoom) };
        });
      },
    }),
    [dropMarker, itemStore, moveItemTo, overlayStore, viewportStore]
  );
}
