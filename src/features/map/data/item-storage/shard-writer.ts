import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';
import {
  forEachInSlices,
  type TaskOptions,
  type TaskOutcome,
} from '@/core/scheduling/time-slicing';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { WriteQueue } from '@/core/storage/write-queue';

import type { ItemWriter } from '../../domain/item-repository';
import type { MapItem } from '../../domain/models/map-item';
import { encodeShard, type Shard, type ShardTable } from './shard-table';
import { JOURNAL_KEY_PREFIX, QUARANTINE_KEY_PREFIX } from './storage-keys';

/** Each report renders a screen, which takes longer than writing a shard. */
const PROGRESS_REPORT_COUNT = 20;

/** Every imported record repeats the id. A UUID ends in 48 random bits. */
const IMPORT_ID_LENGTH = 12;

interface ShardWriterOptions {
  readonly storage: KeyValueStorage;
  readonly queue: WriteQueue;
  readonly table: ShardTable;
  readonly generateId: () => string;
}

export class ShardWriter implements ItemWriter {
  private readonly changedShards = new Set<Shard>();
  private readonly stagedShards = new Set<Shard>();

  constructor(private readonly options: ShardWriterOptions) {}

  saveItem(item: MapItem): void {
    this.changedShards.add(this.setItem(item.id, item));
  }

  deleteItem(id: string): void {
    this.changedShards.add(this.setItem(id, undefined));
  }

  stageItem(item: MapItem): void {
    this.stagedShards.add(this.setItem(item.id, item));
  }

  startWrites(): void {
    for (const shard of this.changedShards) this.enqueueShard(shard);
  }

  flushWrites(): Promise<boolean> {
    this.startWrites();
    for (const shard of this.stagedShards) this.enqueueShard(shard);
    return this.options.queue.flushWrites();
  }

  async importItems(
    items: readonly MapItem[],
    skippedIds: ReadonlySet<string>,
    options: TaskOptions
  ): Promise<Result<readonly MapItem[] | 'cancelled', Message>> {
    const { table, generateId } = this.options;
    const importId = generateId().slice(-IMPORT_ID_LENGTH);
    const journalKey = JOURNAL_KEY_PREFIX + importId;
    const newItems: MapItem[] = [];
    const shards = new Set<Shard>();

    const addItem = (item: MapItem): void => {
      const { shard, index } = table.getSlot(item.id);
      if (shard.items[index] || skippedIds.has(item.id)) return;
      shard.items[index] = item;
      shard.importIds[index] = importId;
      shards.add(shard);
      newItems.push(item);
    };

    // An edit may write a shard at any time, so the journal is stored before
    // the first record enters one.
    let outcome: TaskOutcome | 'failed' = 'failed';
    if (await this.writeJournal(journalKey, '{}')) {
      await forEachInSlices(items, addItem, { signal: options.signal });
      outcome = await this.writeShards([...shards], options);
    }
    if (outcome === 'completed') {
      if (await this.writeJournal(journalKey, null)) return ok(newItems);
      // Replaces the failed removal, whose retry would commit the import.
      await this.writeJournal(journalKey, '{}');
    }

    for (const shard of shards) {
      shard.importIds.forEach((id, index) => {
        if (id === importId) shard.items[index] = undefined;
      });
    }
    await this.repairShards(shards, [journalKey]);
    return outcome === 'cancelled'
      ? ok(outcome)
      : err({ key: 'storage.importFailed' });
  }

  /** Rewrites `shards`; removes `journalKeys` only if all were written. */
  async repairShards(
    shards: Iterable<Shard>,
    journalKeys: readonly string[]
  ): Promise<void> {
    for (const shard of shards) this.enqueueShard(shard);
    if (!(await this.options.queue.flushWrites())) return;
    await Promise.all(journalKeys.map((key) => this.writeJournal(key, null)));
  }

  private setItem(id: string, item: MapItem | undefined): Shard {
    const { shard, index } = this.options.table.getSlot(id);
    shard.items[index] = item;
    shard.importIds[index] = undefined;
    return shard;
  }

  private writeJournal(key: string, value: string | null): Promise<boolean> {
    this.options.queue.enqueueWrite(key, () => value);
    return this.waitForWrite(key);
  }

  private async waitForWrite(key: string): Promise<boolean> {
    await this.options.queue.flushWrites();
    return !this.options.queue.hasFailedWrite(key);
  }

  private async writeShards(
    shards: readonly Shard[],
    { signal, onProgress }: TaskOptions
  ): Promise<TaskOutcome | 'failed'> {
    const reportInterval = Math.ceil(shards.length / PROGRESS_REPORT_COUNT);
    for (const [index, shard] of shards.entries()) {
      if (signal?.aborted) break;
      this.enqueueShard(shard);
      if (!(await this.waitForWrite(shard.key))) return 'failed';
      if (index % reportInterval === 0)
        onProgress?.((index + 1) / shards.length);
    }
    return signal?.aborted ? 'cancelled' : 'completed';
  }

  private enqueueShard(shard: Shard): void {
    const { storage, queue, generateId } = this.options;
    this.changedShards.delete(shard);
    this.stagedShards.delete(shard);
    queue.enqueueWrite(shard.key, async () => {
      if (shard.damagedText !== undefined) {
        const quarantineKey = QUARANTINE_KEY_PREFIX + generateId();
        await storage.setItem(quarantineKey, shard.damagedText);
        shard.damagedText = undefined;
      }
      return encodeShard(shard);
    });
  }
}
