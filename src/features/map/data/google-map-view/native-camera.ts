import type {
  Camera as NativeCamera,
  default as MapView,
} from 'react-native-maps';

import type { Camera } from '../../domain/models/viewport';
import { fromNativeLatLng, toNativeLatLng } from './coordinates';

export type NativeMap = Pick<
  MapView,
  'animateCamera' | 'getCamera' | 'setCamera'
>;

/** Android reads `pitch` and `heading` without checking that they exist. */
export function toNativeCamera(camera: Camera): NativeCamera {
  return {
    center: toNativeLatLng(camera),
    zoom: camera.zoom,
    pitch: 0,
    heading: 0,
  };
}

export function sendCamera(
  map: NativeMap,
  camera: Camera,
  durationMs: number
): void {
  // animateCamera replaces a duration of 0 with 500.
  if (durationMs === 0) map.setCamera(toNativeCamera(camera));
  else map.animateCamera(toNativeCamera(camera), { duration: durationMs });
}

/**
 * A region event's centre is the midpoint of its bounds, not the camera's
 * target, so the camera is read from the map. That fails while it is detached.
 */
export async function readCamera(
  map: NativeMap,
  fallback: Camera
): Promise<Camera> {
  try {
    const { center, zoom = fallback.zoom } = await map.getCamera();
    return { ...fromNativeLatLng(center), zoom };
  } catch {
    return fallback;
  }
}
