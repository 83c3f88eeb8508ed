import { type LatLng, MAX_LATITUDE } from '@/core/geo/lat-lng';
import {
  convertRadiusToMeters,
  METERS_PER_UNIT,
  type Radius,
} from '@/features/map/domain/models/radius';

import type { SkipReason } from '../import-plan';
import { validatePosition } from '../read-position';
import { convertSourceRadius } from '../source-radius';
import { readExportedRadius } from './feature-radius';
import {
  findRingCenter,
  fitCircle,
  type FittedCircle,
  getMeanDistance,
  isOnCircle,
} from './fit-circle';
import {
  isJsonObject,
  type JsonObject,
  readArray,
  readNumber,
  readVertex,
} from './json-values';

/** About 1 cm. A fitted centre has no meaningful digit beyond it. */
const CENTER_DECIMAL_COUNT = 7;

export interface CircleShape extends LatLng {
  readonly radius: Radius;
}

/**
 * Reads the exact circle beside a polygon that this app exported, unless
 * another tool has since moved or resized the polygon.
 */
export function readExportedCircle(
  geometry: JsonObject,
  properties: JsonObject
): CircleShape | undefined {
  const radius = readExportedRadius(properties);
  if (!radius) return undefined;
  const center = validatePosition(
    readNumber(properties.centerLat),
    readNumber(properties.centerLng)
  );
  if (typeof center === 'string') return undefined;
  const circle = { center, radiusMeters: convertRadiusToMeters(radius) };
  const vertices = listVertices(geometry);
  const fittingVertices = vertices.filter((vertex) =>
    isOnCircle(vertex, circle)
  );
  // The vertices that close a ring at a pole are off the circle.
  const isUnchanged = 2 * fittingVertices.length > vertices.length;
  return isUnchanged ? { ...center, radius } : undefined;
}

function listVertices({ type, coordinates, geometries }: JsonObject): LatLng[] {
  if (type === 'GeometryCollection') {
    return readArray(geometries).filter(isJsonObject).flatMap(listVertices);
  }
  const depth = type === 'MultiPolygon' ? 2 : 1;
  return readArray(coordinates).flat(depth).map(readVertex);
}

/** Reads a polygon's rings, or a line as a single ring. */
export function readCircleShape(
  rings: readonly unknown[],
  properties: JsonObject,
  otherReason: SkipReason
): CircleShape | SkipReason {
  // A ring repeats its first vertex, and a polygon with a hole is no circle.
  const ring = readArray(rings[0]).slice(1).map(readVertex);
  if (rings.length > 1 || ring.length < 3) return otherReason;
  const circle = readDeclaredCircle(ring, properties) ?? fitCircle(ring);
  if (!circle) return otherReason;
  if (ring.some(({ lat }) => Math.abs(lat) > MAX_LATITUDE)) return 'outOfRange';
  const center = validatePosition(
    Number(circle.center.lat.toFixed(CENTER_DECIMAL_COUNT)),
    Number(circle.center.lng.toFixed(CENTER_DECIMAL_COUNT))
  );
  if (typeof center === 'string') return center;
  const radius = convertSourceRadius(circle.radiusMeters, 'm');
  return radius ? { ...center, radius } : 'invalidRadius';
}

function readDeclaredCircle(
  ring: readonly LatLng[],
  properties: JsonObject
): FittedCircle | undefined {
  // Terra Draw
  const kilometers = readNumber(properties.radiusKilometers);
  if (kilometers > 0) {
    const radiusMeters = kilometers * METERS_PER_UNIT.km;
    return { center: findRingCenter(ring), radiusMeters };
  }
  // geojson.io
  const declaration = properties['@circle'];
  if (!isJsonObject(declaration)) return undefined;
  const center = readVertex(declaration.center);
  return { center, radiusMeters: getMeanDistance(ring, center) };
}
