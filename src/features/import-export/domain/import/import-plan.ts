import type { ItemQueries } from '@/features/map/domain/item-queries';
import type { MapItem } from '@/features/map/domain/models/map-item';
import type { SwatchColor } from '@/features/map/domain/models/swatch';

import type { Table, TableChoices } from './table/table';

export type SkipReason =
  | 'alreadySaved'
  | 'repeatedId'
  | 'noPosition'
  | 'addressOnly'
  | 'invalidPosition'
  | 'outOfRange'
  | 'swapped'
  | 'invalidRadius'
  | 'ambiguousRadius'
  | 'extraCells'
  | 'cutShort'
  | 'track'
  | 'shape'
  | 'overlay'
  | 'networkLink';

export type ChangeReason = 'labelCut' | 'unknownColor';

/** Rows or features that are skipped, or changed, for one reason. */
export interface ImportNote<Reason> {
  readonly reason: Reason;
  readonly count: number;
  /** The first few row or feature numbers, counted from 1. */
  readonly recordNumbers: readonly number[];
}

/** What an import would save. */
export interface ImportPlan {
  readonly items: readonly MapItem[];
  readonly circleCount: number;
  readonly markerCount: number;
  readonly skips: readonly ImportNote<SkipReason>[];
  readonly changes: readonly ImportNote<ChangeReason>[];
}

export interface ImportPreview {
  readonly plan: ImportPlan;
  /** Set for CSV and TSV, whose plan depends on the user's choices. */
  readonly tableSetup?: TableSetup;
}

export interface TableSetup {
  readonly table: Table;
  readonly choices: TableChoices;
  /** True when a radius has no unit in the file, and takes `choices.unit`. */
  readonly hasUnitlessRadius: boolean;
}

export interface ImportContext {
  readonly savedItems: Pick<ItemQueries, 'getItem' | 'getNextZIndex'>;
  readonly defaultMarkerColor: SwatchColor;
  /** Returns a random UUID. */
  readonly generateId: () => string;
}

/** Returns what the user must choose before the plan can be saved. */
export function getOpenChoice({
  tableSetup,
}: ImportPreview): 'columns' | 'unit' | undefined {
  if (!tableSetup) return undefined;
  const { columns, unit } = tableSetup.choices;
  if (columns.lat === undefined || columns.lng === undefined) return 'columns';
  return tableSetup.hasUnitlessRadius && !unit ? 'unit' : undefined;
}
