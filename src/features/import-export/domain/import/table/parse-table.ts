import Papa from 'papaparse';

import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { MAX_FILE_ITEM_COUNT } from '../../file-limits';
import { assertItemCount, ImportError, visitRanges } from '../import-task';
import { detectLayout } from './detect-layout';
import { isBlankRow, type Row, type Table } from './table';

const CHUNK_LENGTH = 4 * 1024;
/** Papa Parse reads an unfinished row again with every chunk. */
const MAX_ROW_LENGTH = 2_000_000;

/** Finds the layout of CSV or TSV text, and checks its number of rows. */
export async function openTable(
  fileText: string,
  task: TaskOptions
): Promise<Table> {
  // The CR of a CRLF is trimmed with the padding of a row's last cell.
  const text = hasLoneReturn(fileText)
    ? fileText.replace(/\r\n?/g, '\n')
    : fileText;
  const layout = detectLayout(text);
  if (!layout) throw new ImportError({ key: 'import.error.noCoordinates' });

  const table = { ...layout, text };
  if (hasMoreLines(text, MAX_FILE_ITEM_COUNT)) {
    let rowCount = 0;
    await visitRows(
      table,
      (row) => {
        if (!isBlankRow(row)) rowCount += 1;
        assertItemCount(rowCount);
      },
      task
    );
  }
  return table;
}

/** Without a JIT, `indexOf` scans several times faster than a pattern. */
function hasLoneReturn(text: string): boolean {
  let index = text.indexOf('\r');
  while (index >= 0 && text[index + 1] === '\n') {
    index = text.indexOf('\r', index + 1);
  }
  return index >= 0;
}

function hasMoreLines(text: string, lineCount: number): boolean {
  let index = -1;
  for (let count = 0; count < lineCount; count += 1) {
    index = text.indexOf('\n', index + 1);
    if (index < 0) return false;
  }
  return true;
}

/**
 * Parses the rows below the header in chunks. No row is kept, which spares the
 * garbage collector. `isUnterminated` marks a row with no line ending.
 */
export async function visitRows(
  { text, delimiter, firstRowIndex }: Table,
  visit: (row: Row, rowNumber: number, isUnterminated: boolean) => void,
  task: TaskOptions
): Promise<void> {
  let pausedParser: Papa.Parser | undefined;
  let parsedLength = 0;
  let rowCount = 0;
  let isLastChunk = false;

  function visitChunk(
    { data, errors, meta }: Papa.ParseResult<string[]>,
    parser: Papa.Parser
  ): void {
    // An error in the unfinished last row may be due to the chunk's end.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) throw createQuoteError(rowCount + (error.row ?? 0) + 1);
    const unterminatedRow = isLastChunk ? data.at(-1) : undefined;
    for (const row of data) {
      rowCount += 1;
      if (rowCount > firstRowIndex)
        visit(row, rowCount, row === unterminatedRow);
    }
    parsedLength = meta.cursor;
    parser.pause();
    pausedParser = parser;
  }

  function parseChunk(start: number, end: number): void {
    if (start - parsedLength > MAX_ROW_LENGTH) {
      throw createQuoteError(rowCount + 1);
    }
    isLastChunk = end === text.length;
    if (pausedParser) {
      pausedParser.resume();
    } else {
      Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        chunkSize: CHUNK_LENGTH,
        chunk: visitChunk,
        complete() {},
      });
    }
  }

  await visitRanges(text.length, CHUNK_LENGTH, parseChunk, task);
}

function createQuoteError(row: number): ImportError {
  return new ImportError({ key: 'import.error.quotes', params: { row } });
}
