import type { LatLng } from '@/core/geo/lat-lng';
import {
  createCircle,
  createMarker,
  getCurrentTimestamp,
} from '@/features/map/domain/models/item-factory';
import {
  type MapItem,
  MAX_LABEL_LENGTH,
} from '@/features/map/domain/models/map-item';
import type { Radius } from '@/features/map/domain/models/radius';
import {
  DEFAULT_CIRCLE_COLOR,
  type SwatchColor,
} from '@/features/map/domain/models/swatch';

import { replaceControlCharacters } from '../label-text';
import { createIdSequence } from './id-sequence';
import type {
  ChangeReason,
  ImportContext,
  ImportPlan,
  SkipReason,
} from './import-plan';
import { assertItemCount } from './import-task';
import { matchSwatch } from './match-swatch';

const MAX_LISTED_RECORD_COUNT = 20;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const Z_INDEX_PATTERN = /^\d{1,9}$/;

/** A marker, or with `radius` a circle. Its position and radius are valid. */
interface ImportRecord extends LatLng {
  readonly radius?: Radius;
  readonly label?: string;
  readonly color?: string;
  /** With a UUID here, the remaining fields restore an exported item. */
  readonly id?: string;
  readonly createdAt?: string;
  readonly updatedAt?: string;
  readonly zIndex?: string;
}

export interface PlanBuilder {
  addRecord(record: ImportRecord, recordNumber: number): void;
  skipRecord(reason: SkipReason, recordNumber: number): void;
  getPlan(): ImportPlan;
}

/** Applies the rules that all formats share. */
export function createPlanBuilder(context: ImportContext): PlanBuilder {
  const items: MapItem[] = [];
  const skips = createNoteList<SkipReason>();
  const changes = createNoteList<ChangeReason>();
  const fileIds = new Set<string>();
  const swatchesByText = new Map<string, SwatchColor | null>();
  const getNextId = createIdSequence(context.generateId);
  const createdAt = getCurrentTimestamp();
  const firstZIndex = context.savedItems.getNextZIndex();
  let circleCount = 0;

  function readLabel(text: string, recordNumber: number): string | null {
    const label = replaceControlCharacters(text);
    if (label.length <= MAX_LABEL_LENGTH) return label || null;
    changes.addRecord('labelCut', recordNumber);
    return label
      .slice(0, MAX_LABEL_LENGTH)
      .replace(/[\ud800-\udbff]$/, '')
      .trimEnd();
  }

  function readColor(text: string, recordNumber: number) {
    let color = swatchesByText.get(text);
    if (color === undefined) {
      color = matchSwatch(text) ?? null;
      swatchesByText.set(text, color);
    }
    if (!color && text.trim()) changes.addRecord('unknownColor', recordNumber);
    return color;
  }

  function createItem(record: ImportRecord, recordNumber: number, id: string) {
    const { radius } = record;
    const label = record.label ? readLabel(record.label, recordNumber) : null;
    const color =
      (record.color && readColor(record.color, recordNumber)) ||
      (radius ? DEFAULT_CIRCLE_COLOR : context.defaultMarkerColor);
    const position = record;
    if (!radius) return createMarker({ id, position, label, color, createdAt });
    const zIndex = firstZIndex + circleCount;
    circleCount += 1;
    return createCircle({
      id,
      position,
      label,
      color,
      createdAt,
      radius,
      zIndex,
    });
  }

  return {
    addRecord(record, recordNumber) {
      const id = record.id?.trim().toLowerCase();
      if (!id || !UUID_PATTERN.test(id)) {
        items.push(createItem(record, recordNumber, getNextId()));
      } else if (context.savedItems.getItem(id)) {
        skips.addRecord('alreadySaved', recordNumber);
      } else if (fileIds.has(id)) {
        skips.addRecord('repeatedId', recordNumber);
      } else {
        fileIds.add(id);
        items.push(restoreItem(createItem(record, recordNumber, id), record));
      }
      assertItemCount(items.length);
    },

    skipRecord: skips.addRecord,

    getPlan: () => ({
      items,
      circleCount,
      markerCount: items.length - circleCount,
      skips: skips.getNotes(),
      changes: changes.getNotes(),
    }),
  };
}

function restoreItem(item: MapItem, record: ImportRecord): MapItem {
  const createdAt = readTimestamp(record.createdAt) ?? item.createdAt;
  const updatedAt = readTimestamp(record.updatedAt) ?? createdAt;
  return item.kind === 'circle' && Z_INDEX_PATTERN.test(record.zIndex ?? '')
    ? { ...item, createdAt, updatedAt, zIndex: Number(record.zIndex) }
    : { ...item, createdAt, updatedAt };
}

function readTimestamp(text = ''): string | undefined {
  const isValid = TIMESTAMP_PATTERN.test(text) && !isNaN(Date.parse(text));
  return isValid ? text : undefined;
}

function createNoteList<Reason>() {
  const notes = new Map<
    Reason,
    { reason: Reason; count: number; recordNumbers: number[] }
  >();
  return {
    addRecord(reason: Reason, recordNumber: number): void {
      const note = notes.get(reason) ?? { reason, count: 0, recordNumbers: [] };
      notes.set(reason, note);
      note.count += 1;
      if (note.count <= MAX_LISTED_RECORD_COUNT) {
        note.recordNumbers.push(recordNumber);
      }
    },
    getNotes: () => [...notes.values()],
  };
}
