import Papa from 'papaparse';

import { getDistanceMeters } from '@/core/geo/sphere';
import {
  type Circle,
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { METERS_PER_UNIT } from '@/features/map/domain/models/radius';

import { FORMULA_PATTERN, replaceControlCharacters } from '../label-text';
import { type FileWriter, formatPlainNumber } from './file-writer';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const DISTANCE_DECIMAL_COUNT = 3;

export const CSV_WRITER = createCsvWriter(
  'radius,unit,colour,id,z_index,created_at,updated_at',
  (item) => {
    const circle = item.kind === 'circle' ? item : undefined;
    return [
      circle?.radiusValue,
      circle?.unit,
      item.color,
      item.id,
      circle?.zIndex,
      item.createdAt,
      item.updatedAt,
    ];
  }
);

/** Writes each item's distance from the centre of `circle`, in its unit. */
export function createDistanceWriter(circle: Circle): FileWriter {
  const center = getItemPosition(circle);
  return createCsvWriter(`distance_${circle.unit},colour,id`, (item) => {
    const meters = getDistanceMeters(center, getItemPosition(item));
    const distance = meters / METERS_PER_UNIT[circle.unit];
    return [distance.toFixed(DISTANCE_DECIMAL_COUNT), item.color, item.id];
  });
}

/** `getExtraCells` returns no user text, so its cells need no escaping. */
function createCsvWriter(
  extraHeader: string,
  getExtraCells: (item: MapItem) => (string | number | undefined)[]
): FileWriter {
  return {
    extension: 'csv',
    mimeType: 'text/csv',
    header: `${BYTE_ORDER_MARK}name,latitude,longitude,${extraHeader}\r\n`,
    separator: '\r\n',
    footer: '\r\n',
    writeItem(item) {
      const { lat, lng } = getItemPosition(item);
      return [
        item.label && writeLabelCell(item.label),
        formatPlainNumber(lat),
        formatPlainNumber(lng),
        ...getExtraCells(item),
      ].join(',');
    },
  };
}

function writeLabelCell(label: string): string {
  // Always quoted: a spreadsheet that splits at semicolons would otherwise
  // start a cell, and so possibly a formula, inside the label.
  return Papa.unparse([[replaceControlCharacters(label)]], {
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  });
}
