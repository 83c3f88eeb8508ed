import type { LatLng } from '@/core/geo/lat-lng';

import type { Circle, MapItem, Marker } from '../models/map-item';
import { convertRadiusToMeters } from '../models/radius';

interface IdGroup {
  readonly rowsById: Map<string, number>;
  /** Rows that `rowsById` does not hold yet. */
  newRows: number[];
}

/**
 * One row for each item, in order of insertion; an edit keeps the row. The
 * geometry is in columns, which cost the garbage collector nothing per item.
 *
 * Hashing 100,000 ids would be an eighth of a launch, so ids are grouped by
 * their first character, and a group is hashed at its first lookup.
 */
export class ItemTable {
  readonly items: (MapItem | undefined)[] = [];
  /** A marker's position or a circle's centre. */
  readonly lats: number[] = [];
  readonly lngs: number[] = [];
  /** 0 for a marker. */
  readonly radiiMeters: number[] = [];
  private readonly idGroups = new Map<number, IdGroup>();

  findRow(id: string): number | undefined {
    const group = this.getIdGroup(id);
    if (group.newRows.length > 0) {
      for (const row of group.newRows) {
        const item = this.items[row];
        if (item) group.rowsById.set(item.id, row);
      }
      group.newRows = [];
    }
    return group.rowsById.get(id);
  }

  /** `item.id` must not be in the table. */
  addRow(item: MapItem): number {
    const row = this.items.length;
    this.setRow(row, item);
    this.getIdGroup(item.id).newRows.push(row);
    return row;
  }

  setRow(row: number, item: MapItem): void {
    const hasRadius = item.kind === 'circle';
    this.items[row] = item;
    this.lats[row] = hasRadius ? item.centerLat : item.lat;
    this.lngs[row] = hasRadius ? item.centerLng : item.lng;
    this.radiiMeters[row] = hasRadius ? convertRadiusToMeters(item) : 0;
  }

  removeRow(row: number, id: string): void {
    this.items[row] = undefined;
    this.getIdGroup(id).rowsById.delete(id);
  }

  getPosition(row: number): LatLng {
    return { lat: this.lats[row] ?? NaN, lng: this.lngs[row] ?? NaN };
  }

  getRadiusMeters(row: number): number {
    return this.radiiMeters[row] ?? NaN;
  }

  /** Returns the items in `rows` that pass `isIncluded`. */
  getItems<Item extends MapItem>(
    rows: readonly number[] | Int32Array,
    isIncluded: (item: MapItem | undefined) => item is Item
  ): Item[] {
    const items: Item[] = [];
    rows.forEach((row) => {
      const item = this.items[row];
      if (isIncluded(item)) items.push(item);
    });
    return items;
  }

  private getIdGroup(id: string): IdGroup {
    const key = id.charCodeAt(0);
    let group = this.idGroups.get(key);
    if (!group) {
      group = { rowsById: new Map(), newRows: [] };
      this.idGroups.set(key, group);
    }
    return group;
  }
}

export function isCircle(item: MapItem | undefined): item is Circle {
  return item?.kind === 'circle';
}

export function isMarker(item: MapItem | undefined): item is Marker {
  return item?.kind === 'marker';
}
