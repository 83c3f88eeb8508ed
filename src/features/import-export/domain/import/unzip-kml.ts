import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import type { TaskOptions } from '@/core/scheduling/time-slicing';

import {
  assertByteCount,
  createDamageError,
  ImportError,
  visitRanges,
} from './import-task';

const RANGE_BYTE_COUNT = 2048;
/** macOS adds a `._name` metadata entry beside each file that it zips. */
const KML_NAME_PATTERN = /(^|\/)(?!\._)[^/]*\.kml$/i;
const SPREADSHEET_NAME_PATTERN = /^(xl\/|content\.xml$|Index\/Document\.iwa$)/;

interface KmlEntry {
  readonly bytes: Uint8Array;
  inflatedByteCount: number;
}

/** Returns the content of every KML file in a ZIP archive. */
export async function unzipKml(
  archive: Uint8Array,
  task: TaskOptions
): Promise<Uint8Array[]> {
  try {
    const entries = allocateEntries(archive);
    await inflateEntries(archive, entries, task);
    return [...entries.values()].map(({ bytes, inflatedByteCount }) => {
      if (inflatedByteCount !== bytes.length) throw createDamageError('KMZ');
      return bytes;
    });
  } catch (error) {
    throw error instanceof ImportError ? error : createDamageError('KMZ');
  }
}

/** Reads only the archive's directory, which states each inflated size. */
function allocateEntries(archive: Uint8Array): Map<string, KmlEntry> {
  const files: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(file) {
      files.push(file);
      return false;
    },
  });
  const kmlFiles = files.filter(({ name }) => KML_NAME_PATTERN.test(name));
  if (kmlFiles.length === 0) {
    throw new ImportError({
      key: files.some(({ name }) => SPREADSHEET_NAME_PATTERN.test(name))
        ? 'import.error.workbook'
        : 'import.error.noKml',
    });
  }
  assertByteCount(kmlFiles.reduce((sum, file) => sum + file.originalSize, 0));
  return new Map(
    kmlFiles.map(({ name, originalSize }) => [
      name,
      { bytes: new Uint8Array(originalSize), inflatedByteCount: 0 },
    ])
  );
}

function inflateEntries(
  archive: Uint8Array,
  entries: Map<string, KmlEntry>,
  task: TaskOptions
): Promise<void> {
  const unzip = new Unzip((file) => {
    const entry = entries.get(file.name);
    if (!entry) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      // Throws once an entry exceeds the size that the directory states.
      entry.bytes.set(chunk, entry.inflatedByteCount);
      entry.inflatedByteCount += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  return visitRanges(
    archive.length,
    RANGE_BYTE_COUNT,
    (start, end) =>
      unzip.push(archive.subarray(start, end), end === archive.length),
    task
  );
}
