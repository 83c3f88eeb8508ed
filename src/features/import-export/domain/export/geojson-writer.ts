import {
  type Circle,
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { convertRadiusToMeters } from '@/features/map/domain/models/radius';

import { getCircleRings } from './circle-rings';
import {
  type FileWriter,
  FILL_OPACITY,
  formatMeters,
  getRestoreFields,
} from './file-writer';

/** Writes each circle as a Point with its radius. */
export const BACKUP_WRITER: FileWriter = {
  extension: 'geojson',
  mimeType: 'application/geo+json',
  header: '{"type":"FeatureCollection","features":[\n',
  separator: ',\n',
  footer: '\n]}\n',
  writeItem: writePoint,
};

export const GEOJSON_WRITER: FileWriter = {
  ...BACKUP_WRITER,
  writeItem: (item) =>
    item.kind === 'circle' ? writePolygon(item) : writePoint(item),
};

function writePoint(item: MapItem): string {
  const { lat, lng } = getItemPosition(item);
  const geometry = { type: 'Point', coordinates: [lng, lat] };
  return writeFeature(item, geometry, { 'marker-color': item.color });
}

function writePolygon(circle: Circle): string {
  const { centerLat, centerLng, color } = circle;
  const rings = getCircleRings(
    getItemPosition(circle),
    convertRadiusToMeters(circle)
  );
  const geometry =
    rings.length === 1
      ? { type: 'Polygon', coordinates: rings }
      : { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) };
  return writeFeature(circle, geometry, {
    centerLat,
    centerLng,
    stroke: color,
    fill: color,
    'fill-opacity': FILL_OPACITY,
  });
}

function writeFeature(
  item: MapItem,
  geometry: object,
  properties: object
): string {
  const radius =
    item.kind === 'circle'
      ? Number(formatMeters(convertRadiusToMeters(item)))
      : undefined;
  return JSON.stringify({
    type: 'Feature',
    geometry,
    properties: {
      name: item.label ?? undefined,
      radius,
      ...properties,
      ...getRestoreFields(item),
    },
  });
}
