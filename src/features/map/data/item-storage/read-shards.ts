import type { KeyValueStorage } from '@/core/storage/key-value-storage';

import { decodeShard } from './shard-codec';
import { type Shard, ShardTable } from './shard-table';
import { JOURNAL_KEY_PREFIX, SHARD_KEY_PREFIX } from './storage-keys';

export interface StoredShards {
  readonly table: ShardTable;
  /** Shards that hold damage, a duplicate or part of an unfinished import. */
  readonly staleShards: ReadonlySet<Shard>;
  readonly journalKeys: readonly string[];
}

/** Reads the shards among `keys`. Writes nothing; rejects if a read does. */
export async function readShards(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<StoredShards> {
  const table = new ShardTable();
  const staleShards = new Set<Shard>();
  const journalKeys = keys.filter((key) => key.startsWith(JOURNAL_KEY_PREFIX));
  const unfinishedImportIds = new Set(
    journalKeys.map((key) => key.slice(JOURNAL_KEY_PREFIX.length))
  );

  // Each shard is decoded in the task of its own read, so the UI runs between.
  async function readShard(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text === null) return;
    const shard = table.getShard(key);
    const decoded = decodeShard(text, unfinishedImportIds);
    if (decoded.isDamaged) shard.damagedText = text;
    if (decoded.isDamaged || decoded.hasUnfinishedImport) {
      staleShards.add(shard);
    }

    for (const item of decoded.items) {
      const duplicate = table.findSlot(item.id);
      if (duplicate?.item && duplicate.item.updatedAt >= item.updatedAt) {
        staleShards.add(shard);
        continue;
      }
      if (duplicate) {
        duplicate.item = undefined;
        staleShards.add(duplicate.shard);
      }
      table.addSlot(item.id, shard).item = item;
    }
  }

  await Promise.all(
    keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX)).map(readShard)
  );
  return { table, staleShards, journalKeys };
}
