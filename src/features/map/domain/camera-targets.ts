import { type Bounds, isPointBounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';
import { getMetersPerDp, type Point } from '@/core/geo/mercator';

import {
  type Circle,
  getItemBounds,
  getItemPosition,
  type MapItem,
} from './models/map-item';
import { convertRadiusToMeters } from './models/radius';
import {
  type Camera,
  clampZoom,
  getCameraForBounds,
  getCenterPoint,
  getPaddedSize,
  getPositionAt,
  getScreenPoint,
  type Viewport,
} from './models/viewport';

/** Picks a camera once the padding is known; `undefined` leaves the map still. */
export type CameraTarget = (viewport: Viewport) => Camera | undefined;

/** The gap in dp between framed items and the edge of the padded area. */
const FRAME_MARGIN = 40;
/** A wider gap, which keeps the outermost markers clear of the controls. */
const CONTROLS_MARGIN = 80;
const MIN_LEGIBLE_RADIUS = 24;
const MIN_POSITION_ZOOM = 13;

/** Centres on `position`, zooming in if the map is far out. */
export function createPositionTarget(position: LatLng): CameraTarget {
  return ({ camera }) => ({
    lat: position.lat,
    lng: position.lng,
    zoom: Math.max(camera.zoom, MIN_POSITION_ZOOM),
  });
}

export function createZoomTarget(zoomDelta: number): CameraTarget {
  return ({ camera }) => ({
    ...camera,
    zoom: clampZoom(camera.zoom + zoomDelta),
  });
}

/** Moves the camera by `offset` dp. */
export function createPanTarget(offset: Point): CameraTarget {
  return (viewport) => panCamera(viewport, offset);
}

export function createBoundsTarget(bounds: Bounds): CameraTarget {
  if (isPointBounds(bounds))
    return createPositionTarget({ lat: bounds.south, lng: bounds.west });
  return (viewport) => fitCamera(viewport, bounds, CONTROLS_MARGIN);
}

/**
 * Centres on an item. A circle gets `preferredZoom`, by default the current
 * zoom, if it fits and is legible there.
 */
export function createItemTarget(
  item: MapItem,
  preferredZoom?: number
): CameraTarget {
  if (item.kind === 'marker') return createPositionTarget(item);
  return (viewport) => {
    const zoom = preferredZoom ?? viewport.camera.zoom;
    const fittedCamera = fitCamera(viewport, getItemBounds(item));
    const keepsZoom =
      zoom <= fittedCamera.zoom &&
      getScreenRadius(item, zoom) >= MIN_LEGIBLE_RADIUS;
    if (keepsZoom) return { ...getItemPosition(item), zoom };
    // Bounds around a pole span every longitude, so they have no centre.
    return { ...fittedCamera, lng: item.centerLng };
  };
}

/**
 * Pans the least distance that uncovers a tapped item, or only `tapPosition`
 * when the item is too large for the padded area.
 */
export function createRevealTarget(
  item: MapItem,
  tapPosition: LatLng
): CameraTarget {
  return (viewport) => {
    const { width, height } = getPaddedSize(viewport);
    const radius =
      item.kind === 'circle' ? getScreenRadius(item, viewport.camera.zoom) : 0;
    const fits = radius + FRAME_MARGIN <= Math.min(width, height) / 2;
    const point = getScreenPoint(
      viewport,
      fits ? getItemPosition(item) : tapPosition
    );
    const margin = FRAME_MARGIN + (fits ? radius : 0);
    const center = getCenterPoint(viewport);
    const offset = {
      x: getOverflow(point.x - center.x, width / 2 - margin),
      y: getOverflow(point.y - center.y, height / 2 - margin),
    };
    return offset.x === 0 && offset.y === 0
      ? undefined
      : panCamera(viewport, offset);
  };
}

/** Applies `second` from where `first` would leave the camera. */
export function chainTargets(
  first: CameraTarget,
  second: CameraTarget
): CameraTarget {
  return (viewport) => {
    const camera = first(viewport);
    return second({ ...viewport, camera: camera ?? viewport.camera }) ?? camera;
  };
}

function getScreenRadius(circle: Circle, zoom: number): number {
  return convertRadiusToMeters(circle) / getMetersPerDp(circle.centerLat, zoom);
}

/** Returns how far `offset` lies outside [-limit, limit], with its sign. */
function getOverflow(offset: number, limit: number): number {
  return Math.sign(offset) * Math.max(0, Math.abs(offset) - Math.max(0, limit));
}

function panCamera(viewport: Viewport, offset: Point): Camera {
  const center = getCenterPoint(viewport);
  const point = { x: center.x + offset.x, y: center.y + offset.y };
  return { ...getPositionAt(viewport, point), zoom: viewport.camera.zoom };
}

function fitCamera(
  viewport: Viewport,
  bounds: Bounds,
  margin = FRAME_MARGIN
): Camera {
  const { width, height } = getPaddedSize(viewport);
  return getCameraForBounds(bounds, {
    width: Math.max(FRAME_MARGIN, width - 2 * margin),
    height: Math.max(FRAME_MARGIN, height - 2 * margin),
  });
}
