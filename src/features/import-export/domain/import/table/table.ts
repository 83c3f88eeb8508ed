import type { SourceUnit } from '../source-radius';

export type Row = readonly string[];

export type ColumnRole =
  | 'lat'
  | 'lng'
  | 'label'
  | 'radius'
  | 'unit'
  | 'color'
  | 'id'
  | 'zIndex'
  | 'createdAt'
  | 'updatedAt';

/** Column indexes. `lat` equals `lng` when one column holds both. */
export type Columns = Readonly<Partial<Record<ColumnRole, number>>>;

/** Why the user must choose or confirm the position columns. */
type ColumnQuestion = 'unnamed' | 'several' | 'axes';

export interface TableLayout {
  readonly delimiter: string;
  /** Empty when the file has no header row. */
  readonly header: Row;
  readonly firstRowIndex: number;
  readonly columnCount: number;
  /** The first rows below the header that are not blank. */
  readonly sampleRows: readonly Row[];
  readonly columns: Columns;
  readonly question?: ColumnQuestion;
}

export interface Table extends TableLayout {
  readonly text: string;
}

export interface TableChoices {
  readonly columns: Columns;
  /** The unit of a radius for which the file gives none. */
  readonly unit?: SourceUnit;
}

export function isBlankRow(row: Row): boolean {
  return row.every((cell) => cell.trim() === '');
}
