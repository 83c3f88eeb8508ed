/** A position in degrees. `lat` is in [-90, 90] and `lng` in [-180, 180]. */
export interface LatLng {
  readonly lat: number;
  readonly lng: number;
}

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

/** Wraps `lng` into [-180, 180]. A value already in range is unchanged. */
export function normalizeLongitude(lng: number): number {
  if (Math.abs(lng) <= MAX_LONGITUDE) return lng;
  return lng - 360 * Math.round(lng / 360);
}

export function isSamePosition(first: LatLng, second: LatLng): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

export const COORDINATE_DECIMAL_COUNT = 6;

/** Rounds to the precision that the app shows, about 0.1 m. */
export function roundPosition({ lat, lng }: LatLng): LatLng {
  // Adding 0 turns -0, which JSON does not keep, into 0.
  const roundDegrees = (degrees: number): number =>
    Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)) + 0;
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}
