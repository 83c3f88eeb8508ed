import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { FORMULA_PATTERN } from '../../label-text';
import type { ImportContext, ImportPreview } from '../import-plan';
import { ImportError, visitValues } from '../import-task';
import { createPlanBuilder } from '../plan-builder';
import { readPosition, readPositionPair } from '../read-position';
import { isLongitudeFirst } from './column-names';
import { createRadiusReader, type RadiusReading } from './radius-cell';
import { isBlankRow, type Row, type Table, type TableChoices } from './table';

const NO_RADIUS: RadiusReading = {};

/** Plans a table's rows. The plan is empty until a position is chosen. */
export async function planTable(
  table: Table,
  choices: TableChoices,
  context: ImportContext,
  task: TaskOptions
): Promise<ImportPreview> {
  const { rows, header, firstRowIndex, columnCount } = table;
  const { lat, lng, label, radius, unit, color } = choices.columns;
  const { id, zIndex, createdAt, updatedAt } = choices.columns;
  const builder = createPlanBuilder(context);
  const readRadius = createRadiusReader(table, choices);
  const hasLongitudeFirst = isLongitudeFirst(header[lat ?? -1] ?? '');
  const headerText = header.join().trim();
  let hasUnitlessRadius = false;

  function addRow(row: Row, index: number, latCell = '', lngCell = ''): void {
    const rowNumber = index + 1;
    // An unquoted delimiter shifts the later cells into the wrong columns.
    if (row.length > columnCount && !isBlankRow(row.slice(columnCount))) {
      return builder.skipRecord('extraCells', rowNumber);
    }
    const position =
      lat === lng
        ? readPositionPair(latCell, hasLongitudeFirst)
        : readPosition(latCell, lngCell);
    if (typeof position === 'string') {
      if (isBlankRow(row) || row.join().trim() === headerText) return;
      return builder.skipRecord(position, rowNumber);
    }
    // The last row has no line ending here, so its last cell may be cut too.
    if (row.length < columnCount && rowNumber === rows.length) {
      return builder.skipRecord('cutShort', rowNumber);
    }
    const reading =
      radius === undefined
        ? NO_RADIUS
        : readRadius(row[radius] ?? '', getCell(row, unit) ?? '');
    if (reading.isUnitless) hasUnitlessRadius = true;
    if (reading.problem) return builder.skipRecord(reading.problem, rowNumber);

    const record = {
      lat: position.lat,
      lng: position.lng,
      radius: reading.radius,
      label: label === undefined ? undefined : unescapeLabel(row[label]),
      color: color === undefined ? undefined : row[color],
    };
    builder.addRecord(
      id === undefined ? record : Object.assign(record, getRestoreCells(row)),
      rowNumber
    );
  }

  function getRestoreCells(row: Row) {
    return {
      id: getCell(row, id),
      zIndex: getCell(row, zIndex),
      createdAt: getCell(row, createdAt),
      updatedAt: getCell(row, updatedAt),
    };
  }

  if (
    table.sampleRows.length === 0 &&
    rows.slice(firstRowIndex).every(isBlankRow)
  ) {
    throw new ImportError({ key: 'import.error.noPlaces' });
  }
  if (lat !== undefined && lng !== undefined) {
    await visitValues(
      rows,
      (row, index) => {
        if (index >= firstRowIndex) addRow(row, index, row[lat], row[lng]);
      },
      task
    );
  }
  return {
    plan: builder.getPlan(),
    tableSetup: { table, choices, hasUnitlessRadius },
  };
}

function getCell(row: Row, index: number | undefined): string | undefined {
  return index === undefined ? undefined : row[index]?.trim();
}

/** Removes the apostrophe that keeps a label from running as a formula. */
function unescapeLabel(cell = ''): string {
  return cell[0] === "'" && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
