import { randomUUID } from 'node:crypto';

import type { ExportFormat } from '@/features/import-export/domain/export/export-formats';
import { createExportRequest } from '@/features/import-export/domain/export/export-requests';
import { writeExportFiles } from '@/features/import-export/domain/export/write-export-files';
import type { ImportContext } from '@/features/import-export/domain/import/import-plan';
import { readImportFile } from '@/features/import-export/domain/import/read-import-file';
import {
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

import { buildSourceFile, createFakeFileAccess } from './fake-file-access';

export function buildImportContext(
  savedItems: readonly MapItem[] = []
): ImportContext {
  const itemsById = new Map(savedItems.map((item) => [item.id, item]));
  return {
    savedItems: { getItem: (id) => itemsById.get(id), getNextZIndex: () => 1 },
    defaultMarkerColor: SWATCH_COLORS.orange,
    generateId: randomUUID,
  };
}

export async function readPreview(
  content: string | Uint8Array,
  savedItems?: readonly MapItem[]
) {
  const context = buildImportContext(savedItems);
  const result = await readImportFile(buildSourceFile(content), context);
  if (result.isErr()) throw new Error(`Read failed with ${result.error.key}`);
  return result.value;
}

export async function readPlan(
  content: string | Uint8Array,
  savedItems?: readonly MapItem[]
) {
  return (await readPreview(content, savedItems)).plan;
}

export async function readError(content: string | Uint8Array) {
  const file = buildSourceFile(content);
  return (await readImportFile(file, buildImportContext()))._unsafeUnwrapErr();
}

/** Formats an item as `label @ lat, lng`, followed by a circle's radius. */
export function describeItem(item: MapItem): string {
  const { lat, lng } = getItemPosition(item);
  const radius =
    item.kind === 'circle' ? ` ${item.radiusValue} ${item.unit}` : '';
  return `${item.label} @ ${lat}, ${lng}${radius}`;
}

export async function readDescriptions(content: string | Uint8Array) {
  return (await readPlan(content)).items.map(describeItem);
}

/** Returns the record numbers of the skipped records, by reason. */
export async function readSkips(content: string | Uint8Array) {
  const { skips } = await readPlan(content);
  return Object.fromEntries(
    skips.map(({ reason, recordNumbers }) => [reason, recordNumbers])
  );
}

/** Returns the text of each file of an export. */
export async function exportTexts(
  items: readonly MapItem[],
  format: ExportFormat
): Promise<string[]> {
  const fileAccess = createFakeFileAccess();
  await writeExportFiles(fileAccess, createExportRequest(items, format));
  return fileAccess.exportFiles.map(({ text }) => text);
}

export async function exportText(
  items: readonly MapItem[],
  format: ExportFormat
): Promise<string> {
  return (await exportTexts(items, format)).join('');
}
