import { findEnclosedPole } from '@/core/geo/circle-outline';
import { type LatLng, normalizeLongitude } from '@/core/geo/lat-lng';
import { getDestination } from '@/core/geo/sphere';

/** `[lng, lat]`, as in GeoJSON. */
export type Vertex = readonly [number, number];

const MIN_VERTEX_COUNT = 72;
/** Readers draw an edge straight in degrees, so long edges are subdivided. */
const MAX_EDGE_DEGREES = 2;
const MIN_BEARING_STEP = 1e-9;
const MIN_DECIMAL_COUNT = 6;
/** The decimals that hold a vertex of a 1 m circle to about 0.01%. */
const ONE_METER_DECIMAL_COUNT = 9;

/**
 * Returns a circle as closed, anticlockwise rings within [-180, 180]: two when
 * it crosses the antimeridian, and otherwise one, which runs along the edge of
 * the map when the circle contains a pole.
 */
export function getCircleRings(
  center: LatLng,
  radiusMeters: number
): Vertex[][] {
  const outline = getRelativeOutline(center.lat, radiusMeters);
  const poleLat = findEnclosedPole(center, radiusMeters);
  const rings =
    poleLat === undefined
      ? splitAtAntimeridian(outline, center.lng)
      : [closeAtPole(outline, center.lng, poleLat)];
  const decimalCount = Math.max(
    MIN_DECIMAL_COUNT,
    ONE_METER_DECIMAL_COUNT - Math.floor(Math.log10(radiusMeters))
  );
  return rings
    .map((ring) => roundAndClose(ring, 10 ** decimalCount))
    .filter((ring) => ring.length > 3);
}

/** Returns the anticlockwise outline of a circle centred on longitude 0. */
function getRelativeOutline(lat: number, radiusMeters: number): Vertex[] {
  const outline: Vertex[] = [];

  function getVertex(bearing: number): Vertex {
    const position = getDestination({ lat, lng: 0 }, radiusMeters, -bearing);
    return [position.lng, position.lat];
  }

  function addArc(bearing: number, step: number, from: Vertex, to: Vertex) {
    const lngSpan = Math.abs(normalizeLongitude(to[0] - from[0]));
    const span = Math.max(lngSpan, Math.abs(to[1] - from[1]));
    if (span <= MAX_EDGE_DEGREES || step < MIN_BEARING_STEP) {
      outline.push(from);
      return;
    }
    const middle = getVertex(bearing + step / 2);
    addArc(bearing, step / 2, from, middle);
    addArc(bearing + step / 2, step / 2, middle, to);
  }

  // Bearings start off north, so that no vertex is a pole, whose longitude is
  // undefined.
  const step = 360 / MIN_VERTEX_COUNT;
  let from = getVertex(step / 3);
  for (let index = 0; index < MIN_VERTEX_COUNT; index += 1) {
    const bearing = (index + 1 / 3) * step;
    const to = getVertex(bearing + step);
    addArc(bearing, step, from, to);
    from = to;
  }
  return outline;
}

function splitAtAntimeridian(outline: Vertex[], centerLng: number): Vertex[][] {
  const ring = shiftLongitudes(outline, centerLng);
  if (ring.every(([lng]) => Math.abs(lng) <= 180)) return [ring];
  const side = Math.sign(centerLng);
  return [
    clipAtAntimeridian(ring, side),
    clipAtAntimeridian(shiftLongitudes(ring, -360 * side), -side),
  ];
}

function shiftLongitudes(ring: Vertex[], offset: number): Vertex[] {
  return ring.map(([lng, lat]) => [lng + offset, lat]);
}

/** Sutherland-Hodgman clipping against longitude `180 * side`. */
function clipAtAntimeridian(ring: Vertex[], side: number): Vertex[] {
  return ring.flatMap((from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    const isFromInside = from[0] * side < 180;
    const vertices = isFromInside ? [from] : [];
    if (isFromInside !== to[0] * side < 180) {
      vertices.push(interpolateVertex(from, to, 180 * side));
    }
    return vertices;
  });
}

/** An outline around a pole meets each meridian once, so it can be sorted. */
function closeAtPole(
  outline: Vertex[],
  centerLng: number,
  poleLat: number
): Vertex[] {
  const edge = outline
    .map(([lng, lat]): Vertex => [normalizeLongitude(lng + centerLng), lat])
    .sort((first, second) => first[0] - second[0]);
  const [west] = edge;
  const east = edge.at(-1);
  if (!west || !east) return [];
  const [, seamLat] = interpolateVertex(east, [west[0] + 360, west[1]], 180);
  const ring: Vertex[] = [
    [-180, seamLat],
    ...edge,
    [180, seamLat],
    [180, poleLat],
    [-180, poleLat],
  ];
  return poleLat > 0 ? ring : ring.reverse();
}

function interpolateVertex(from: Vertex, to: Vertex, lng: number): Vertex {
  const fraction = (lng - from[0]) / (to[0] - from[0]) || 0;
  return [lng, from[1] + fraction * (to[1] - from[1])];
}

function roundAndClose(ring: Vertex[], scale: number): Vertex[] {
  return [...ring, ...ring.slice(0, 1)].map(([lng, lat]) => [
    Math.round(lng * scale) / scale,
    Math.round(lat * scale) / scale,
  ]);
}
