import { type LatLng, normalizeLongitude } from '@/core/geo/lat-lng';

// Both lie beyond the map's edge at 85°, and short of Mercator's singularity.
const MAX_OUTLINE_LATITUDE = 86;
const CAP_LATITUDE = 87;

/** Returns true if the open ring `outline` goes once around the globe. */
export function enclosesPole(outline: readonly LatLng[]): boolean {
  const lngTotal = outline.reduce(
    (total, { lng }, index) =>
      total +
      normalizeLongitude(
        (outline[index + 1] ?? outline[0] ?? { lng }).lng - lng
      ),
    0
  );
  return Math.abs(lngTotal) > 180;
}

/**
 * Splits the area between a convex `outline` and the pole that it encloses
 * into two rings, neither of which encloses the pole or spans all longitudes.
 */
export function getPoleFillRings(outline: readonly LatLng[]): LatLng[][] {
  const latitudes = outline.map(({ lat }) => lat);
  const sign = Math.max(...latitudes) > -Math.min(...latitudes) ? 1 : -1;
  const closedOutline = [...outline, ...outline.slice(0, 1)].map(
    ({ lat, lng }) => ({
      lat: sign * Math.min(sign * lat, MAX_OUTLINE_LATITUDE),
      lng,
    })
  );
  const middleIndex = Math.floor(outline.length / 2);
  return [
    closedOutline.slice(0, middleIndex + 1),
    closedOutline.slice(middleIndex),
  ].map((edge) => [
    ...edge,
    ...edge.map(({ lng }) => ({ lat: sign * CAP_LATITUDE, lng })).reverse(),
  ]);
}
