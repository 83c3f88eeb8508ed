import { parseDecimalText } from '@/core/i18n/decimal-text';
import type { Radius } from '@/features/map/domain/models/radius';

import { convertSourceRadius, findSourceUnit } from '../source-radius';
import { findHeaderUnit } from './column-names';
import type { Table, TableChoices } from './table';

const PLAIN_DECIMAL_PATTERN = /^\d+(?:\.\d+)?$/;
const CELL_PATTERN = /^([-+−]?[\d.,'’\s]*\d(?:[eE][-+]\d+)?)\s*(\D*)$/;
const SCIENTIFIC_PATTERN = /^[\d.,]+[eE]/;
const NO_RADIUS_PATTERN = /^(|-|n\/?a|none|null)$/i;
/** `1,500` and `1.500` are each 1500 in one language and 1.5 in another. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** `radius` and `problem` are both unset for a marker. */
export interface RadiusReading {
  readonly radius?: Radius;
  readonly problem?: 'invalidRadius' | 'ambiguousRadius';
  /** True when the file gives no unit. */
  readonly isUnitless?: boolean;
}

/** Takes a radius's unit from its cell, else its row, header or `choices`. */
export function createRadiusReader(
  table: Table,
  choices: TableChoices
): (radiusCell: string, unitCell: string) => RadiusReading {
  const headerUnit = findHeaderUnit(
    table.header[choices.columns.radius ?? -1] ?? ''
  );
  const decimal = detectDecimalSeparator(table, choices);
  const separators =
    decimal === ','
      ? { decimal, grouping: '.' }
      : { decimal: '.', grouping: ',' };

  function parseNumber(text: string): number {
    if (SCIENTIFIC_PATTERN.test(text)) return Number(text.replace(',', '.'));
    const groupedText = text.replace(/['’\s](?=\d{3})/g, separators.grouping);
    return Number(parseDecimalText(groupedText, separators));
  }

  function readRadius(radiusCell: string, unitCell: string): RadiusReading {
    if (decimal === '.' && PLAIN_DECIMAL_PATTERN.test(radiusCell)) {
      return applyUnit(Number(radiusCell), unitCell);
    }
    if (NO_RADIUS_PATTERN.test(radiusCell)) return {};
    const [, numberText = '', cellUnit] = CELL_PATTERN.exec(radiusCell) ?? [];
    if (!decimal && AMBIGUOUS_PATTERN.test(numberText)) {
      return { problem: 'ambiguousRadius' };
    }
    return applyUnit(parseNumber(numberText), cellUnit || unitCell);
  }

  function applyUnit(value: number, unitText: string): RadiusReading {
    if (value === 0) return {};
    const fileUnit = unitText ? findSourceUnit(unitText) : headerUnit;
    if (isNaN(value) || (unitText && !fileUnit)) {
      return { problem: 'invalidRadius' };
    }
    const unit = fileUnit ?? choices.unit;
    const radius = unit && convertSourceRadius(value, unit);
    const problem = radius ? undefined : 'invalidRadius';
    return { radius, problem, isUnitless: !fileUnit };
  }

  // Few radii are distinct in most tables.
  const readings = new Map<string, RadiusReading>();
  return (radiusCell, unitCell) => {
    const key = unitCell ? `${radiusCell}\n${unitCell}` : radiusCell;
    let reading = readings.get(key);
    if (!reading) {
      reading = readRadius(radiusCell.trim(), unitCell.trim());
      readings.set(key, reading);
    }
    return reading;
  };
}

/** The coordinates show how the file writes decimals. */
function detectDecimalSeparator(
  { sampleRows, delimiter }: Table,
  { columns: { lat = -1, lng = -1 } }: TableChoices
): string | undefined {
  const text = sampleRows.map((row) => `${row[lat]} ${row[lng]}`).join(' ');
  if (/\d\.\d/.test(text)) return '.';
  if (lat !== lng && /\d,\d/.test(text)) return ',';
  return delimiter.startsWith(',') ? '.' : undefined;
}
