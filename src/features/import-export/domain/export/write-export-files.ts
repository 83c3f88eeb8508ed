import {
  forEachInSlices,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';
import type { MapItem } from '@/features/map/domain/models/map-item';

import type { ExportFile, FileAccess } from '../file-access';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_ITEM_COUNT } from '../file-limits';
import type { FileWriter } from './file-writer';

const MAX_BUFFER_LENGTH = 256 * 1024;
/** UTF-8 needs at most three bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface ExportRequest {
  readonly items: readonly MapItem[];
  readonly writer: FileWriter;
  /** The file name, without its extension. */
  readonly baseName: string;
}

/**
 * Replaces earlier export files. What exceeds the limits of an import continues
 * in a further file, so that each file can be imported. A cancelled or failed
 * export leaves no file.
 */
export async function writeExportFiles(
  fileAccess: FileAccess,
  { items, writer, baseName }: ExportRequest,
  options?: TaskOptions
): Promise<ExportFile[]> {
  const files: ExportFile[] = [];
  let buffer = '';
  let byteCount = 0;
  let itemCount = 0;

  function flushBuffer(suffix = ''): void {
    files.at(-1)?.append(buffer + suffix);
    buffer = '';
  }

  function startFile(): void {
    const part = files.length === 0 ? '' : `-part-${files.length + 1}`;
    const name = `${baseName}${part}.${writer.extension}`;
    files.push(fileAccess.createExportFile(name, writer.mimeType));
    buffer = writer.header;
    byteCount = MAX_BYTES_PER_CODE_UNIT * (buffer + writer.footer).length;
    itemCount = 0;
  }

  function appendItem(item: MapItem): void {
    const text = writer.writeItem(item);
    const maxItemByteCount =
      writer.separator.length +
      text.length +
      (MAX_BYTES_PER_CODE_UNIT - 1) * (item.label?.length ?? 0);
    if (
      itemCount === MAX_FILE_ITEM_COUNT ||
      byteCount + maxItemByteCount > MAX_FILE_BYTE_COUNT
    ) {
      flushBuffer(writer.footer);
      startFile();
    }
    buffer += itemCount === 0 ? text : writer.separator + text;
    byteCount += maxItemByteCount;
    itemCount += 1;
    if (buffer.length > MAX_BUFFER_LENGTH) flushBuffer();
  }

  let isComplete = false;
  fileAccess.deleteExportFiles();
  try {
    startFile();
    const outcome = await forEachInSlices(items, appendItem, options);
    if (outcome === 'cancelled') return [];
    flushBuffer(writer.footer);
    isComplete = true;
    return files;
  } finally {
    if (!isComplete) fileAccess.deleteExportFiles();
  }
}
