import type { Result } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import type { Message } from '@/core/i18n/message';
import type { TaskOptions, TaskOutcome } from '@/core/scheduling/time-slicing';

import type { ItemQueries } from '../../domain/item-queries';
import type { ItemChange } from '../../domain/models/item-change';
import type { MapItem } from '../../domain/models/map-item';

export interface ItemState {
  /** `failed` means that storage could not be read; nothing is then written. */
  readonly status: 'loading' | 'ready' | 'failed';
  /** The cause, while `status` is `failed`. */
  readonly loadError?: Message;
  /** A new object after each change, so that it can key a memo. */
  readonly items: ItemQueries;
  readonly circleCount: number;
  readonly markerCount: number;
  /** True from a failed write until its retry succeeds. */
  readonly hasWriteError: boolean;

  /** Reads storage. May be called again after it failed. */
  loadItems(): Promise<void>;
  /**
   * Applies `change`, starts its write, and resolves with the change that
   * reverses it. A small change is applied before the call returns; a large
   * one yields to the UI and reports progress.
   */
  applyChange(
    change: ItemChange,
    onProgress?: TaskOptions['onProgress']
  ): Promise<ItemChange>;
  /** Replaces existing items in memory; {@link flushWrites} writes them. */
  stageItems(items: readonly MapItem[]): void;
  /** Writes what is staged or failed, and resolves when no write is running. */
  flushWrites(): Promise<void>;
  /**
   * Adds items whose ids are not yet saved. Either all are stored, or after a
   * cancellation, an error or a crash, none.
   */
  importItems(
    items: readonly MapItem[],
    options?: TaskOptions
  ): Promise<Result<TaskOutcome, Message>>;
}

export type ItemStore = StoreApi<ItemState>;
