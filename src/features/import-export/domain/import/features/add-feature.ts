import type { LatLng } from '@/core/geo/lat-lng';
import type { Radius } from '@/features/map/domain/models/radius';

import type { SkipReason } from '../import-plan';
import type { PlanBuilder } from '../plan-builder';
import { validatePosition } from '../read-position';
import { readPointRadius } from './feature-radius';
import {
  isJsonObject,
  type JsonObject,
  readArray,
  readText,
  readVertex,
} from './json-values';
import { readCircleShape, readExportedCircle } from './read-circle-shape';

type ShapeReading = (LatLng & { readonly radius?: Radius }) | SkipReason;

/** Adds each marker and circle of a GeoJSON feature, and skips the rest. */
export function addFeature(
  feature: unknown,
  recordNumber: number,
  builder: PlanBuilder
): void {
  if (!isJsonObject(feature)) {
    return builder.skipRecord('noPosition', recordNumber);
  }
  const properties = isJsonObject(feature.properties) ? feature.properties : {};
  const geometry = 'geometry' in feature ? feature.geometry : feature;
  const shapes = isJsonObject(geometry) ? readShapes(geometry, properties) : [];
  if (shapes.length === 0) {
    const reason = properties.address ? 'addressOnly' : 'noPosition';
    return builder.skipRecord(reason, recordNumber);
  }
  // An id identifies one item only when the feature has one shape.
  const id = shapes.length === 1 ? (properties.id ?? feature.id) : undefined;
  for (const shape of shapes) {
    if (typeof shape === 'string') {
      builder.skipRecord(shape, recordNumber);
    } else {
      const record = {
        lat: shape.lat,
        lng: shape.lng,
        radius: shape.radius,
        label: readLabel(properties),
        color: readColor(properties, shape.radius !== undefined),
        id: readText(id),
        zIndex: readText(properties.zIndex),
        createdAt: readText(properties.createdAt),
        updatedAt: readText(properties.updatedAt),
      };
      builder.addRecord(record, recordNumber);
    }
  }
}

function readShapes(
  geometry: JsonObject,
  properties: JsonObject
): ShapeReading[] {
  const { type, coordinates } = geometry;
  if (type === 'Point') return [readPoint(coordinates, properties)];
  const exportedCircle = readExportedCircle(geometry, properties);
  if (exportedCircle) return [exportedCircle];

  const parts = readArray(coordinates);
  switch (type) {
    case 'MultiPoint':
      return parts.map((point) => readPoint(point, properties));
    case 'LineString':
      return [readCircleShape([parts], properties, 'track')];
    case 'MultiLineString':
      return [
        parts.length === 1 ? readCircleShape(parts, {}, 'track') : 'track',
      ];
    case 'Polygon':
      return [readCircleShape(parts, properties, 'shape')];
    case 'MultiPolygon':
      return parts.length === 1
        ? [readCircleShape(readArray(parts[0]), properties, 'shape')]
        : ['shape'];
    case 'GeometryCollection':
      return readArray(geometry.geometries)
        .filter(isJsonObject)
        .flatMap((member) => readShapes(member, properties));
    default:
      return [];
  }
}

function readPoint(coordinates: unknown, properties: JsonObject): ShapeReading {
  const { lat, lng } = readVertex(coordinates);
  const position = validatePosition(lat, lng);
  if (typeof position === 'string') return position;
  const radius = readPointRadius(properties);
  if (radius === undefined) return position;
  return typeof radius === 'string' ? radius : { ...position, radius };
}

function readLabel(properties: JsonObject): string | undefined {
  const { name, title, label, Name, NAME, Title } = properties;
  return readText(name ?? title ?? label ?? Name ?? NAME ?? Title);
}

function readColor(properties: JsonObject, isCircle: boolean) {
  const shapeColor = isCircle ? (properties.stroke ?? properties.fill) : null;
  return readText(
    shapeColor ??
      properties['marker-color'] ??
      properties.color ??
      properties.colour
  );
}
