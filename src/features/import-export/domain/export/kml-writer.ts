import {
  type Circle,
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { convertRadiusToMeters } from '@/features/map/domain/models/radius';
import {
  getSwatchName,
  SWATCH_COLORS,
  SWATCH_NAMES,
  type SwatchName,
} from '@/features/map/domain/models/swatch';

import { getCircleRings, type Vertex } from './circle-rings';
import {
  type FileWriter,
  FILL_OPACITY,
  formatPlainNumber,
  getRestoreFields,
} from './file-writer';
import { writeNameElement, XML_DECLARATION } from './xml-text';

const FILL_ALPHA = Math.round(FILL_OPACITY * 255)
  .toString(16)
  .padStart(2, '0');

export const KML_WRITER: FileWriter = {
  extension: 'kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  header: `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Ringmark</name>\n${SWATCH_NAMES.map(writeStyle).join('')}`,
  separator: '\n',
  footer: '\n</Document></kml>\n',
  writeItem: (item) =>
    `<Placemark>${writeNameElement(item.label)}<styleUrl>#${getSwatchName(item.color)}</styleUrl>${writeExtendedData(item)}${writeGeometry(item)}</Placemark>`,
};

function writeStyle(name: SwatchName): string {
  // KML orders a colour's bytes as alpha, blue, green, red.
  const bgr = SWATCH_COLORS[name].replace(/#(..)(..)(..)/, '$3$2$1');
  return [
    `<Style id="${name}">`,
    `<IconStyle><color>ff${bgr}</color></IconStyle>`,
    `<LineStyle><color>ff${bgr}</color><width>2</width></LineStyle>`,
    `<PolyStyle><color>${FILL_ALPHA}${bgr}</color></PolyStyle>`,
    '</Style>\n',
  ].join('');
}

function writeExtendedData(item: MapItem): string {
  const center = item.kind === 'circle' && {
    centerLat: formatPlainNumber(item.centerLat),
    centerLng: formatPlainNumber(item.centerLng),
  };
  const elements = Object.entries({ ...center, ...getRestoreFields(item) }).map(
    ([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`
  );
  return `<ExtendedData>${elements.join('')}</ExtendedData>`;
}

function writeGeometry(item: MapItem): string {
  return item.kind === 'circle'
    ? writePolygons(item)
    : `<Point>${writeCoordinates([[item.lng, item.lat]])}</Point>`;
}

function writePolygons(circle: Circle): string {
  const polygons = getCircleRings(
    getItemPosition(circle),
    convertRadiusToMeters(circle)
  ).map(
    (ring) =>
      `<Polygon><tessellate>1</tessellate><outerBoundaryIs><LinearRing>${writeCoordinates(ring)}</LinearRing></outerBoundaryIs></Polygon>`
  );
  const text = polygons.join('');
  return polygons.length > 1 ? `<MultiGeometry>${text}</MultiGeometry>` : text;
}

function writeCoordinates(vertices: readonly Vertex[]): string {
  const tuples = vertices.map(
    ([lng, lat]) => `${formatPlainNumber(lng)},${formatPlainNumber(lat)}`
  );
  return `<coordinates>${tuples.join(' ')}</coordinates>`;
}
