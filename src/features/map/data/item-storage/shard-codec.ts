import { parseJson } from '@/core/storage/parse-json';

import type { MapItem } from '../../domain/models/map-item';
import { decodeRecord, IMPORT_ID_INDEX } from './record-codec';

// JSON escapes the quotes inside a string, so no label can match this.
const RECORD_START_PATTERN = /(?=\["(?:circle|marker)",)/;
const RECORD_PATTERN = /^\[(?:"(?:[^"\\]|\\.)*"|[^"\]])*\]/;

interface DecodedShard {
  readonly items: MapItem[];
  readonly isDamaged: boolean;
  readonly hasUnfinishedImport: boolean;
}

/** Returns the valid records of a shard, except those of unfinished imports. */
export function decodeShard(
  text: string,
  idPrefix: string,
  unfinishedImportIds: ReadonlySet<unknown>
): DecodedShard {
  const value = parseJson(text);
  const records: unknown[] = Array.isArray(value)
    ? value
    : recoverRecords(text);
  const items: MapItem[] = [];
  let isDamaged = records !== value;
  let hasUnfinishedImport = false;

  records.forEach((record) => {
    const fields: unknown[] = Array.isArray(record) ? record : [];
    const item = decodeRecord(fields);
    if (!item?.id.startsWith(idPrefix)) {
      isDamaged = true;
    } else if (unfinishedImportIds.has(fields[IMPORT_ID_INDEX])) {
      hasUnfinishedImport = true;
    } else {
      items.push(item);
    }
  });
  return { items, isDamaged, hasUnfinishedImport };
}

/** Parses each record on its own, for a shard that is not valid JSON. */
function recoverRecords(text: string): unknown[] {
  return text.split(RECORD_START_PATTERN).map((segment) => {
    const recordText = RECORD_PATTERN.exec(segment)?.[0] ?? '';
    return parseJson(recordText);
  });
}
