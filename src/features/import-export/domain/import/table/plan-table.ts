import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { FORMULA_PATTERN } from '../../label-text';
import type { ImportContext, ImportPreview } from '../import-plan';
import { createPlanBuilder } from '../plan-builder';
import { readPosition, readPositionPair } from '../read-position';
import { isLongitudeFirst } from './column-names';
import { visitRows } from './parse-table';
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
  const { header, columnCount } = table;
  const { lat = -1, lng = -1, label, radius, unit, color } = choices.columns;
  const { id, zIndex, createdAt, updatedAt } = choices.columns;
  const builder = createPlanBuilder(context);
  const readRadius = createRadiusReader(table, choices);
  const hasLongitudeFirst = isLongitudeFirst(header[lat] ?? '');
  const headerText = header.join().trim();
  let hasUnitlessRadius = false;

  function addRow(row: Row, rowNumber: number, isUnterminated: boolean): void {
    // An unquoted delimiter shifts the later cells into the wrong columns.
    if (row.length > columnCount && !isBlankRow(row.slice(columnCount))) {
      return builder.skipRecord('extraCells', rowNumber);
    }
    const position =
      lat === lng
        ? readPositionPair(row[lat] ?? '', hasLongitudeFirst)
        : readPosition(row[lat] ?? '', row[lng] ?? '');
    if (typeof position === 'string') {
      if (isBlankRow(row) || row.join().trim() === headerText) return;
      return builder.skipRecord(position, rowNumber);
    }
    // The file may end inside this row's last number.
    if (row.length < columnCount && isUnterminated) {
      return builder.skipRecord('cutShort', rowNumber);
    }
    const radiusCell = radius === undefined ? undefined : row[radius];
    const reading = radiusCell
      ? readRadius(radiusCell, getCell(row, unit) ?? '')
      : NO_RADIUS;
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

  if (lat >= 0 && lng >= 0) await visitRows(table, addRow, task);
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
