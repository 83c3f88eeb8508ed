import { type Bounds, getLongitudeSpan } from '@/core/geo/bounds';
import { MAX_LATITUDE } from '@/core/geo/lat-lng';
import { RADIANS_PER_DEGREE } from '@/core/geo/sphere';

import { getDistanceToBounds, METERS_PER_DEGREE } from './bounds-geometry';
import type { Filter } from './search';

/**
 * Matches the circles, none larger than `maxRadiusMeters`, that cover any part
 * of `bounds`.
 *
 * A city view tests thousands of circles, so most are decided on a plane, with
 * the shortest and the longest degree of longitude within their reach. Only a
 * circle between those two limits needs the distance on the sphere.
 */
export function createOverlapFilter(
  bounds: Bounds,
  maxRadiusMeters: number
): Filter {
  const { south, north } = bounds;
  const halfSpan = getLongitudeSpan(bounds) / 2;
  const centerLng = bounds.west + halfSpan;
  const reach = maxRadiusMeters / METERS_PER_DEGREE;
  const minScale = getSquaredScale(Math.max(north, -south) + reach);
  const maxScale = getSquaredScale(Math.max(south, -north) - reach);

  function getLngGap(lng: number): number {
    let offset = lng > centerLng ? lng - centerLng : centerLng - lng;
    if (offset > 180) offset = Math.abs(360 - offset);
    return offset - halfSpan;
  }

  return {
    matchTile(box) {
      const boxHalfSpan = (box.east - box.west) / 2;
      const lngGap = getLngGap(box.west + boxHalfSpan);
      const nearY = Math.max(0, south - box.north, box.south - north);
      const nearX = Math.max(0, lngGap - boxHalfSpan);
      const maxRadius = box.maxRadiusMeters / METERS_PER_DEGREE;
      if (nearY * nearY + nearX * nearX * minScale > maxRadius * maxRadius) {
        return 'none';
      }
      const farY = Math.max(0, south - box.south, box.north - north);
      const farX = Math.max(0, lngGap + boxHalfSpan);
      const minRadius = box.minRadiusMeters / METERS_PER_DEGREE;
      return farY * farY + farX * farX * maxScale < minRadius * minRadius
        ? 'all'
        : 'some';
    },

    matchItem(lat, lng, radiusMeters) {
      const radius = radiusMeters / METERS_PER_DEGREE;
      const y = lat < south ? south - lat : lat > north ? lat - north : 0;
      if (y > radius) return false;
      const x = getLngGap(lng);
      if (x <= 0) return true;
      const squaredScaleLimit = (radius * radius - y * y) / (x * x);
      if (squaredScaleLimit < minScale) return false;
      return (
        squaredScaleLimit > maxScale ||
        getDistanceToBounds({ lat, lng }, bounds) <= radiusMeters
      );
    },
  };
}

/** Returns the squared length of a degree of longitude, in degrees of arc. */
function getSquaredScale(absoluteLat: number): number {
  const lat = Math.min(MAX_LATITUDE, Math.max(0, absoluteLat));
  return Math.cos(lat * RADIANS_PER_DEGREE) ** 2;
}
