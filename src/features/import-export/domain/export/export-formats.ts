import { CSV_WRITER } from './csv-writer';
import { BACKUP_WRITER, GEOJSON_WRITER } from './geojson-writer';
import { GPX_WRITER } from './gpx-writer';
import { KML_WRITER } from './kml-writer';

export const WRITERS_BY_FORMAT = {
  backup: BACKUP_WRITER,
  geojson: GEOJSON_WRITER,
  kml: KML_WRITER,
  csv: CSV_WRITER,
  gpx: GPX_WRITER,
} as const;

export type ExportFormat = keyof typeof WRITERS_BY_FORMAT;
