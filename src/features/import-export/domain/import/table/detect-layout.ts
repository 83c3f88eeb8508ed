import Papa from 'papaparse';

import { findSourceUnit } from '../source-radius';
import { findColumns } from './column-names';
import { countCoordinates, isPair } from './coordinate-cells';
import { type Columns, isBlankRow, type Row, type TableLayout } from './table';

/**
 * On a tie the first wins: a comma also occurs in decimals and in names. Only
 * the last reads a quoted cell that follows a comma and a space.
 */
const DELIMITERS = ['\t', ';', '|', ',', ', '];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 50;
/** Outranks any layout whose position columns have no known names. */
const NAMED_COLUMNS_SCORE = 10 * SAMPLE_ROW_COUNT;

interface ScoredLayout extends TableLayout {
  readonly score: number;
}

type PositionColumns = Pick<TableLayout, 'columns' | 'question'>;

/**
 * Finds the delimiter, header and columns under which the first rows read best
 * as positions. Papa Parse's own guess compares only cell counts, which a title
 * row or decimal commas mislead.
 */
export function detectLayout(text: string): TableLayout | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  let best: ScoredLayout | undefined;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROW_COUNT,
    });
    const layout =
      findNamedLayout(data, delimiter) ?? findUnnamedLayout(data, delimiter);
    if (layout && layout.score > (best?.score ?? 0)) best = layout;
  }
  return best;
}

/** Finds a header that names a latitude and a longitude column. */
function findNamedLayout(rows: Row[], delimiter: string) {
  let best: ScoredLayout | undefined;
  for (const [index, header] of rows.entries()) {
    if (countCoordinates(header) >= 2) break;
    const position = findNamedPosition(header);
    if (position) {
      const layout = createLayout(rows, delimiter, index, () => position);
      // A later match wins, because a title can mention both words too.
      best = { ...layout, score: NAMED_COLUMNS_SCORE + layout.score };
    }
  }
  return best;
}

function findNamedPosition(header: Row): PositionColumns | undefined {
  const lats = findColumns(header, 'lat');
  const lngs = findColumns(header, 'lng');
  const [lat, ...otherLats] = lats.filter((index) => !lngs.includes(index));
  const [lng, ...otherLngs] = lngs.filter((index) => !lats.includes(index));
  if (lat !== undefined && lng !== undefined) {
    return otherLats.length + otherLngs.length > 0
      ? { columns: {}, question: 'several' }
      : { columns: { lat, lng } };
  }
  const [x] = findColumns(header, 'x');
  const [y] = findColumns(header, 'y');
  if (x === undefined || y === undefined) return undefined;
  return { columns: { lat: y, lng: x }, question: 'axes' };
}

/** Finds the first row with coordinates, and takes a row above as the header. */
function findUnnamedLayout(rows: Row[], delimiter: string) {
  const dataIndex = rows.findIndex((row) => countCoordinates(row) > 0);
  if (dataIndex < 0) return undefined;
  // A title fills fewer cells than the header, and the first row wins a tie
  // because rows without coordinates may follow the header.
  const cellCounts = rows.slice(0, dataIndex).map(countFilledCells);
  const maxCellCount = Math.max(0, ...cellCounts);
  const namedIndex = cellCounts.findLastIndex(
    (count, index) =>
      count === maxCellCount &&
      findColumns(rows[index] ?? [], 'pair').length > 0
  );
  const hasHeader = 2 * maxCellCount > countFilledCells(rows[dataIndex] ?? []);
  const headerIndex =
    namedIndex >= 0 || !hasHeader
      ? namedIndex
      : cellCounts.indexOf(maxCellCount);
  return createLayout(rows, delimiter, headerIndex, findPairColumn);
}

function findPairColumn(header: Row, sampleRows: Row[]): PositionColumns {
  const [index, ...others] = findColumns(header, 'pair').filter((column) =>
    sampleRows.some((row) => isPair(row[column] ?? ''))
  );
  if (index === undefined) return { columns: {}, question: 'unnamed' };
  return others.length > 0
    ? { columns: {}, question: 'several' }
    : { columns: { lat: index, lng: index } };
}

function createLayout(
  rows: Row[],
  delimiter: string,
  headerIndex: number,
  findPosition: (header: Row, sampleRows: Row[]) => PositionColumns
): ScoredLayout {
  const header = rows[headerIndex] ?? [];
  const sampleRows = rows
    .slice(headerIndex + 1)
    .filter((row) => !isBlankRow(row));
  const columnCount =
    header.length || findMostCommon(sampleRows.map((row) => row.length));
  const { columns, question } = findPosition(header, sampleRows);
  const score = sampleRows
    .filter((row) => row.length === columnCount)
    .reduce((sum, row) => sum + countCoordinates(row), 0);
  return {
    delimiter,
    header,
    firstRowIndex: headerIndex + 1,
    columnCount,
    sampleRows,
    columns: { ...findOtherColumns(header, sampleRows, columns), ...columns },
    question,
    score: question ? score : score + 2 * SAMPLE_ROW_COUNT,
  };
}

function findOtherColumns(header: Row, sampleRows: Row[], { lat }: Columns) {
  const otherHeader = header.map((cell, index) => (index === lat ? '' : cell));
  const findColumn = (role: Parameters<typeof findColumns>[1]) =>
    findColumns(otherHeader, role)[0];
  // In an address list, "Unit" is a flat or a suite.
  const unit = findColumns(header, 'unit').find((column) => {
    const cells = sampleRows.map((row) => row[column]?.trim() ?? '');
    return cells.some(findSourceUnit) || !cells.some(Boolean);
  });
  return {
    unit,
    label: findColumn('label'),
    radius: findColumn('radius'),
    color: findColumn('color'),
    id: findColumn('id'),
    zIndex: findColumn('zIndex'),
    createdAt: findColumn('createdAt'),
    updatedAt: findColumn('updatedAt'),
  };
}

function countFilledCells(row: Row): number {
  return row.filter((cell) => cell.trim() !== '').length;
}

function findMostCommon(values: number[]): number {
  const countValue = (value: number) =>
    values.filter((other) => other === value).length;
  return [...values].sort((a, b) => countValue(b) - countValue(a))[0] ?? 0;
}
