import { findNearestMarkers } from '@/features/map/domain/circle-contents';
import type { ItemQueries } from '@/features/map/domain/item-queries';
import {
  type Circle,
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { convertRadiusToMeters } from '@/features/map/domain/models/radius';

import { createDistanceWriter } from './csv-writer';
import { type ExportFormat, WRITERS_BY_FORMAT } from './export-formats';
import type { ExportRequest } from './write-export-files';

export function createExportRequest(
  items: readonly MapItem[],
  format: ExportFormat
): ExportRequest {
  const prefix = format === 'backup' ? 'ringmark-backup' : 'ringmark';
  return {
    items,
    writer: WRITERS_BY_FORMAT[format],
    baseName: `${prefix}-${formatLocalDate(new Date())}`,
  };
}

/** Lists the markers inside `circle`, nearest to its centre first. */
export async function createInsideRequest(
  circle: Circle,
  queries: ItemQueries
): Promise<ExportRequest> {
  const center = getItemPosition(circle);
  const markers = queries.findMarkersWithin(
    center,
    convertRadiusToMeters(circle)
  );
  const entries = await findNearestMarkers(markers, center, markers.length);
  return {
    items: entries.map(({ marker }) => marker),
    writer: createDistanceWriter(circle),
    baseName: `ringmark-inside-${formatLocalDate(new Date())}`,
  };
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
