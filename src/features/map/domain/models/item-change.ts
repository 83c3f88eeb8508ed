import type { MapItem } from './map-item';

export interface ItemChange {
  /** Items to add, or to replace by `id`. */
  readonly savedItems?: readonly MapItem[];
  readonly deletedIds?: readonly string[];
}
