import Papa from 'papaparse';

import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { MAX_FILE_ITEM_COUNT } from '../../file-limits';
import { assertItemCount, ImportError, visitRanges } from '../import-task';
import { detectLayout } from './detect-layout';
import { isBlankRow, type Row, type Table } from './table';

const CHUNK_LENGTH = 16 * 1024;
/** Papa Parse reads an unfinished row again with every chunk. */
const MAX_ROW_LENGTH = 2_000_000;

/** Parses CSV or TSV text, and finds its header and columns. */
export async function parseTable(
  fileText: string,
  task: TaskOptions
): Promise<Table> {
  // The CR of a CRLF is trimmed with the padding of a row's last cell.
  const text = /\r(?!\n)/.test(fileText)
    ? fileText.replace(/\r\n?/g, '\n')
    : fileText;
  const layout = detectLayout(text);
  if (!layout) throw new ImportError({ key: 'import.error.noCoordinates' });
  const rows = await parseRows(text, layout, task);
  return { ...layout, rows };
}

async function parseRows(
  text: string,
  { delimiter, firstRowIndex }: Pick<Table, 'delimiter' | 'firstRowIndex'>,
  task: TaskOptions
): Promise<Row[]> {
  const rows: Row[] = [];
  let pausedParser: Papa.Parser | undefined;
  let parsedLength = 0;
  let countedRowIndex = firstRowIndex;
  let filledRowCount = 0;

  function createQuoteError(rowIndex: number): ImportError {
    const params = { row: rowIndex + 1 };
    return new ImportError({ key: 'import.error.quotes', params });
  }

  function addChunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) {
    // An error in the unfinished last row may be due to the chunk's end.
    const error = chunk.errors.find(({ row = 0 }) => row < chunk.data.length);
    if (error) throw createQuoteError(rows.length + (error.row ?? 0));
    rows.push(...chunk.data);
    parsedLength = chunk.meta.cursor;
    if (rows.length > MAX_FILE_ITEM_COUNT) {
      const newRows = rows.slice(countedRowIndex);
      countedRowIndex = rows.length;
      filledRowCount += newRows.filter((row) => !isBlankRow(row)).length;
      assertItemCount(filledRowCount);
    }
    parser.pause();
    pausedParser = parser;
  }

  function parseNextChunk(start: number): void {
    if (start - parsedLength > MAX_ROW_LENGTH) {
      throw createQuoteError(rows.length);
    }
    if (pausedParser) {
      pausedParser.resume();
    } else {
      Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        chunkSize: CHUNK_LENGTH,
        chunk: addChunk,
        complete() {},
      });
    }
  }

  await visitRanges(text.length, CHUNK_LENGTH, parseNextChunk, task);
  return rows;
}
