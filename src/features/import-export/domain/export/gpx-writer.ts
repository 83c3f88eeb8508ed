import {
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { convertRadiusToMeters } from '@/features/map/domain/models/radius';

import { RINGMARK_NAMESPACE } from '../gpx-namespace';
import {
  type FileWriter,
  formatMeters,
  formatPlainNumber,
  getRestoreFields,
} from './file-writer';
import { writeNameElement, XML_DECLARATION } from './xml-text';

export const GPX_WRITER: FileWriter = {
  extension: 'gpx',
  mimeType: 'application/gpx+xml',
  header: `${XML_DECLARATION}<gpx version="1.1" creator="Ringmark" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3" xmlns:ringmark="${RINGMARK_NAMESPACE}">\n`,
  separator: '\n',
  footer: '\n</gpx>\n',
  writeItem(item) {
    const { lat, lng } = getItemPosition(item);
    return `<wpt lat="${formatPlainNumber(lat)}" lon="${formatPlainNumber(lng)}">${writeNameElement(item.label)}<extensions>${writeProximity(item)}${writeRestoreElement(item)}</extensions></wpt>`;
  },
};

function writeProximity(item: MapItem): string {
  if (item.kind === 'marker') return '';
  const meters = formatMeters(convertRadiusToMeters(item));
  return `<gpxx:WaypointExtension><gpxx:Proximity>${meters}</gpxx:Proximity></gpxx:WaypointExtension>`;
}

function writeRestoreElement(item: MapItem): string {
  const fields = { color: item.color, ...getRestoreFields(item) };
  const attributes = Object.entries(fields).map(
    ([name, value]) => `${name}="${value}"`
  );
  return `<ringmark:item ${attributes.join(' ')}/>`;
}
