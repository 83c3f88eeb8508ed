import type { Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';
import type { TaskOptions } from '@/core/scheduling/time-slicing';

import type { MapItem } from './models/map-item';

export interface LoadedItems {
  readonly items: readonly MapItem[];
  /** True when a shard had bytes or records that could not be decoded. */
  readonly hasDamagedData: boolean;
  readonly writer: ItemWriter;
}

/** The items on the device. Only a successful read gives access to writes. */
export interface ItemRepository {
  loadItems(
    onWriteErrorChange: (hasError: boolean) => void
  ): Promise<Result<LoadedItems, Message>>;
}

export interface ItemWriter {
  /** Records a new or changed item for the next {@link startWrites}. */
  saveItem(item: MapItem): void;
  deleteItem(id: string): void;
  /** Like {@link saveItem}, but only {@link flushWrites} starts its write. */
  stageItem(item: MapItem): void;
  startWrites(): void;
  /** Writes all that is unwritten. Resolves with whether it is stored. */
  flushWrites(): Promise<boolean>;
  /**
   * Stores all or none of the `items` whose ids are new, and resolves with
   * them. `skippedIds` may grow during the call. Calls must not overlap.
   */
  importItems(
    items: readonly MapItem[],
    skippedIds: ReadonlySet<string>,
    options: TaskOptions
  ): Promise<Result<readonly MapItem[] | 'cancelled', Message>>;
}
