import { type DOMAttributes, type MouseEvent, useRef, useState } from 'react';

import type { LatLng } from '@/core/geo/lat-lng';
import type { Point } from '@/core/geo/mercator';
import type { MapAdapterProps } from '@/features/map/domain/map-view';
import type { Marker } from '@/features/map/domain/models/map-item';
import {
  clampZoom,
  getCenterPoint,
  getPositionAt,
  getScreenPoint,
} from '@/features/map/domain/models/viewport';

import type { CameraStore } from './camera-store';

const LONG_PRESS_MS = 500;
const PAN_THRESHOLD = 6;
const WHEEL_DELTA_PER_ZOOM = 300;
const WHEEL_IDLE_MS = 150;

export interface MarkerDrag {
  readonly marker: Marker;
  readonly position: LatLng;
}

type GestureKind = 'tap' | 'pan' | 'longPress';

export function useGestures(
  store: CameraStore,
  getProps: () => MapAdapterProps
): { handlers: DOMAttributes<HTMLElement>; drag?: MarkerDrag } {
  const [drag, setDrag] = useState<MarkerDrag>();
  const gestureKind = useRef<GestureKind>('tap');

  /** Moves the camera so that `position` is drawn at `point`. */
  function anchorCamera(position: LatLng, point: Point, zoom: number): void {
    const { viewport, setCamera } = store.getState();
    const center = getCenterPoint(viewport);
    const target = getPositionAt(
      { ...viewport, camera: { ...position, zoom } },
      { x: 2 * center.x - point.x, y: 2 * center.y - point.y }
    );
    setCamera({ ...target, zoom });
  }

  function startGesture(event: MouseEvent<HTMLElement>): void {
    const { viewport, scheduleIdle } = store.getState();
    const start = getEventPoint(event);
    const startPosition = getPositionAt(viewport, start);
    const markerId = findButton(event)?.dataset.markerId;
    const marker = getProps().markers.find(({ id }) => id === markerId);
    let markerDrag: MarkerDrag | undefined;
    gestureKind.current = 'tap';

    const longPressTimer = setTimeout(() => {
      gestureKind.current = 'longPress';
      if (!marker) return getProps().onLongPress(startPosition);
      markerDrag = { marker, position: { lat: marker.lat, lng: marker.lng } };
      setDrag(markerDrag);
      getProps().onMarkerDragStart(marker.id);
    }, LONG_PRESS_MS);

    function moveGesture({ clientX, clientY }: PointerEvent): void {
      const offset = { x: clientX - event.clientX, y: clientY - event.clientY };
      const addOffset = ({ x, y }: Point): Point => ({
        x: x + offset.x,
        y: y + offset.y,
      });
      if (markerDrag) {
        const point = addOffset(getScreenPoint(viewport, markerDrag.marker));
        markerDrag = {
          ...markerDrag,
          position: getPositionAt(viewport, point),
        };
        return setDrag(markerDrag);
      }
      const isPastThreshold = Math.hypot(offset.x, offset.y) > PAN_THRESHOLD;
      if (gestureKind.current === 'tap' && isPastThreshold) {
        clearTimeout(longPressTimer);
        gestureKind.current = 'pan';
      }
      if (gestureKind.current !== 'pan') return;
      anchorCamera(startPosition, addOffset(start), viewport.camera.zoom);
    }

    const controller = new AbortController();
    function endGesture(): void {
      controller.abort();
      clearTimeout(longPressTimer);
      if (gestureKind.current === 'pan') scheduleIdle(0);
      if (!markerDrag) return;
      getProps().onMarkerDragEnd(markerDrag.marker.id, markerDrag.position);
      setDrag(undefined);
    }

    const { signal } = controller;
    addEventListener('pointermove', moveGesture, { signal });
    addEventListener('pointerup', endGesture, { signal });
    addEventListener('pointercancel', endGesture, { signal });
  }

  const handlers: DOMAttributes<HTMLElement> = {
    onPointerDown(event) {
      if (event.isPrimary && event.button === 0) startGesture(event);
    },
    // The browser also ends a pan or a long press with a click. A click from
    // the keyboard has a `detail` of 0.
    onClickCapture(event) {
      if (gestureKind.current !== 'tap' && event.detail > 0) {
        event.stopPropagation();
      }
    },
    onClick(event) {
      if (findButton(event)) return;
      const { viewport } = store.getState();
      getProps().onPress(getPositionAt(viewport, getEventPoint(event)));
    },
    onWheel(event) {
      const { viewport, scheduleIdle } = store.getState();
      const point = getEventPoint(event);
      const zoom = viewport.camera.zoom - event.deltaY / WHEEL_DELTA_PER_ZOOM;
      anchorCamera(getPositionAt(viewport, point), point, clampZoom(zoom));
      scheduleIdle(WHEEL_IDLE_MS);
    },
    onContextMenu: (event) => event.preventDefault(),
  };
  return { handlers, drag };
}

function getEventPoint(event: MouseEvent<HTMLElement>): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function findButton({ target }: MouseEvent): HTMLElement | null {
  return target instanceof Element ? target.closest('button') : null;
}
