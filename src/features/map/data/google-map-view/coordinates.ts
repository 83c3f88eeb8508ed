import type { LatLng as NativeLatLng } from 'react-native-maps';

import { type LatLng, normalizeLongitude } from '@/core/geo/lat-lng';

export function toNativeLatLng({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

/** Across the antimeridian the SDK can report a longitude beyond ±180. */
export function fromNativeLatLng({
  latitude,
  longitude,
}: NativeLatLng): LatLng {
  return { lat: latitude, lng: normalizeLongitude(longitude) };
}
