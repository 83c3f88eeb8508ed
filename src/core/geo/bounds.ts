import { type LatLng, MAX_LATITUDE, normalizeLongitude } from './lat-lng';
import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from './sphere';

/** A box in degrees. `west > east` when it crosses the antimeridian. */
export interface Bounds {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

/** Returns the smallest box around a circle; all longitudes around a pole. */
export function getCircleBounds(center: LatLng, radiusMeters: number): Bounds {
  const angle = radiusMeters / EARTH_RADIUS_METERS;
  const south = center.lat - angle / RADIANS_PER_DEGREE;
  const north = center.lat + angle / RADIANS_PER_DEGREE;
  if (north >= MAX_LATITUDE || south <= -MAX_LATITUDE) {
    return {
      south: Math.max(south, -MAX_LATITUDE),
      west: -180,
      north: Math.min(north, MAX_LATITUDE),
      east: 180,
    };
  }
  const sine = Math.sin(angle) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const halfSpan = Math.asin(Math.min(1, sine)) / RADIANS_PER_DEGREE;
  return {
    south,
    west: normalizeLongitude(center.lng - halfSpan),
    north,
    east: normalizeLongitude(center.lng + halfSpan),
  };
}

/** Returns a box around all of `boxes`, or `undefined` when there is none. */
export function mergeBounds(boxes: readonly Bounds[]): Bounds | undefined {
  if (boxes.length === 0) return undefined;
  let south = Infinity;
  let north = -Infinity;
  for (const box of boxes) {
    south = Math.min(south, box.south);
    north = Math.max(north, box.north);
  }
  const cutAtAntimeridian = getLongitudeRange(boxes, -180);
  const cutAtGreenwich = getLongitudeRange(boxes, 0);
  const { west, span } =
    cutAtAntimeridian.span <= cutAtGreenwich.span
      ? cutAtAntimeridian
      : cutAtGreenwich;
  if (span >= 360) return { south, west: -180, north, east: 180 };
  return {
    south,
    west: normalizeLongitude(west),
    north,
    east: normalizeLongitude(west + span),
  };
}

/** Measures `boxes` on a longitude axis that starts at `axisStart`. */
function getLongitudeRange(
  boxes: readonly Bounds[],
  axisStart: number
): { west: number; span: number } {
  let west = Infinity;
  let east = -Infinity;
  for (const box of boxes) {
    const boxWest = box.west < axisStart ? box.west + 360 : box.west;
    west = Math.min(west, boxWest);
    east = Math.max(east, boxWest + getLongitudeSpan(box));
  }
  return { west, span: east - west };
}

export function getPointBounds({ lat, lng }: LatLng): Bounds {
  return { south: lat, west: lng, north: lat, east: lng };
}

export function isPointBounds({ south, west, north, east }: Bounds): boolean {
  return south === north && west === east;
}
