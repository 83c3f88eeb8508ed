import { isPair } from './coordinate-cells';
import type { ColumnRole, Table, TableChoices } from './table';

/** Assigns a column to `role`. A column of pairs serves both coordinates. */
export function chooseColumn(
  table: Table,
  choices: TableChoices,
  role: ColumnRole,
  index: number | undefined
): TableChoices {
  const columns = { ...choices.columns, [role]: index };
  if (index === undefined || (role !== 'lat' && role !== 'lng')) {
    return { ...choices, columns };
  }
  const otherRole = role === 'lat' ? 'lng' : 'lat';
  if (table.sampleRows.some((row) => isPair(row[index] ?? ''))) {
    columns[otherRole] = index;
  } else if (columns[otherRole] === index) {
    // Choosing the other coordinate's column swaps the two.
    columns[otherRole] = choices.columns[role];
  }
  return { ...choices, columns };
}

export function getSampleCell(table: Table, index: number): string | undefined {
  return table.sampleRows.map((row) => row[index]?.trim()).find(Boolean);
}
