import { type LatLng, normalizeLongitude } from './lat-lng';

/** The mean Earth radius. Every distance, area and hit test uses it. */
export const EARTH_RADIUS_METERS = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing in [0, 360), clockwise from north. */
export function getBearingDegrees(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the position `distanceMeters` from `origin` along a bearing. */
export function getDestination(
  origin: LatLng,
  distanceMeters: number,
  bearingDegrees: number
): LatLng {
  const angle = distanceMeters / EARTH_RADIUS_METERS;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const lat = origin.lat * RADIANS_PER_DEGREE;
  const north = Math.sin(angle) * Math.cos(bearing);

  // Unit vector with the origin's meridian in the x-z plane. Unlike the
  // arcsine form, this stays defined when the origin is a pole.
  const x = Math.cos(angle) * Math.cos(lat) - north * Math.sin(lat);
  const y = Math.sin(angle) * Math.sin(bearing);
  const z = Math.cos(angle) * Math.sin(lat) + north * Math.cos(lat);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: normalizeLongitude(origin.lng + Math.atan2(y, x) / RADIANS_PER_DEGREE),
  };
}

/** Returns the surface area of a circle on the sphere. */
export function getCapAreaSquareMeters(radiusMeters: number): number {
  const halfAngleSine = Math.sin(radiusMeters / EARTH_RADIUS_METERS / 2);
  return 4 * Math.PI * (EARTH_RADIUS_METERS * halfAngleSine) ** 2;
}
