import { Decimal } from 'decimal.js';

import type { MapItem } from '@/features/map/domain/models/map-item';

export const FILL_OPACITY = 0.16;

/** A file is `header`, its items joined by `separator`, and `footer`. */
export interface FileWriter {
  readonly extension: string;
  readonly mimeType: string;
  readonly header: string;
  readonly separator: string;
  readonly footer: string;
  /** Returns ASCII text, apart from one copy of the item's label. */
  writeItem(item: MapItem): string;
}

/** Formats a number exactly and without an exponent, which GPX forbids. */
export function formatPlainNumber(value: number): string {
  const text = String(value);
  return text.includes('e') ? new Decimal(text).toFixed() : text;
}

/** The fields that restore an item, beyond its position, name and colour. */
export function getRestoreFields(
  item: MapItem
): Record<string, string | number> {
  const { id, createdAt, updatedAt } = item;
  if (item.kind === 'marker') return { id, createdAt, updatedAt };
  const { radiusValue, unit: radiusUnit, zIndex } = item;
  return { id, createdAt, updatedAt, radiusValue, radiusUnit, zIndex };
}

export function formatMeters(meters: number): string {
  return formatPlainNumber(Number(meters.toFixed(7)));
}
