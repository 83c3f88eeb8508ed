import { type Bounds, getLongitudeSpan } from '@/core/geo/bounds';
import { type LatLng, normalizeLongitude } from '@/core/geo/lat-lng';
import {
  getWorldSize,
  type Point,
  projectPosition,
  unprojectPoint,
} from '@/core/geo/mercator';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 21;

export const MAP_STYLES = ['normal', 'satellite', 'terrain'] as const;

export type MapStyle = (typeof MAP_STYLES)[number];

/** The position at the centre of the padded area, and a Google Maps zoom. */
export interface Camera extends LatLng {
  readonly zoom: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The edges of the map, in dp, that other views cover. */
export interface Padding {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export interface MapLayout {
  readonly size: Size;
  readonly padding: Padding;
}

export interface Viewport extends MapLayout {
  readonly camera: Camera;
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Returns the size of the area that the padding leaves. */
export function getPaddedSize({ size, padding }: MapLayout): Size {
  return {
    width: Math.max(1, size.width - padding.left - padding.right),
    height: Math.max(1, size.height - padding.top - padding.bottom),
  };
}

export function isPointUncovered(
  { size, padding }: MapLayout,
  { x, y }: Point
): boolean {
  return (
    x >= padding.left &&
    x <= size.width - padding.right &&
    y >= padding.top &&
    y <= size.height - padding.bottom
  );
}

/** Returns the screen point of the camera's position. */
export function getCenterPoint({ size, padding }: MapLayout): Point {
  return {
    x: (size.width + padding.left - padding.right) / 2,
    y: (size.height + padding.top - padding.bottom) / 2,
  };
}

/** Returns the screen point of the world copy of `position` nearest the camera. */
export function getScreenPoint(viewport: Viewport, position: LatLng): Point {
  const { camera } = viewport;
  const worldSize = getWorldSize(camera.zoom);
  const center = getCenterPoint(viewport);
  return {
    x:
      center.x +
      (normalizeLongitude(position.lng - camera.lng) / 360) * worldSize,
    y:
      center.y +
      projectPosition(position, worldSize).y -
      projectPosition(camera, worldSize).y,
  };
}

/** The inverse of {@link getScreenPoint}. */
export function getPositionAt(viewport: Viewport, point: Point): LatLng {
  const worldSize = getWorldSize(viewport.camera.zoom);
  const center = getCenterPoint(viewport);
  const origin = projectPosition(viewport.camera, worldSize);
  return unprojectPoint(
    { x: origin.x + point.x - center.x, y: origin.y + point.y - center.y },
    worldSize
  );
}

/** Returns `viewport` in `layout`. A change of padding leaves the tiles still. */
export function applyLayout(viewport: Viewport, layout: MapLayout): Viewport {
  const resizedViewport = { ...viewport, size: layout.size };
  const center = getPositionAt(resizedViewport, getCenterPoint(layout));
  return { ...layout, camera: { ...center, zoom: viewport.camera.zoom } };
}

/** Returns the region on screen, extended by `margin` dp on every side. */
export function getViewportBounds(viewport: Viewport, margin: number): Bounds {
  const { width, height } = viewport.size;
  const northWest = getPositionAt(viewport, { x: -margin, y: -margin });
  const southEast = getPositionAt(viewport, {
    x: width + margin,
    y: height + margin,
  });
  const spansWorld = width + 2 * margin >= getWorldSize(viewport.camera.zoom);
  return {
    south: southEast.lat,
    west: spansWorld ? -180 : northWest.lng,
    north: northWest.lat,
    east: spansWorld ? 180 : southEast.lng,
  };
}

/** Returns the closest camera that shows all of `bounds` within `size`. */
export function getCameraForBounds(bounds: Bounds, size: Size): Camera {
  const northWest = projectPosition({ lat: bounds.north, lng: bounds.west }, 1);
  const south = projectPosition({ lat: bounds.south, lng: bounds.west }, 1).y;
  const width = getLongitudeSpan(bounds) / 360;
  const height = south - northWest.y;
  const worldSize = Math.min(size.width / width, size.height / height);
  const center = { x: northWest.x + width / 2, y: northWest.y + height / 2 };
  return {
    ...unprojectPoint(center, 1),
    zoom: clampZoom(Math.log2(worldSize / getWorldSize(0))),
  };
}
