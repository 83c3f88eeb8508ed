import type { KeyValueStorage } from '@/core/storage/key-value-storage';

import type { MapItem } from '../../domain/models/map-item';
import { decodeShard } from './shard-codec';
import { createShard, type Shard, ShardTable } from './shard-table';
import {
  JOURNAL_KEY_PREFIX,
  parseIdPrefix,
  SHARD_KEY_PREFIX,
} from './storage-keys';

export interface StoredShards {
  readonly items: readonly MapItem[];
  readonly table: ShardTable;
  /** Shards that hold damage or part of an unfinished import. */
  readonly staleShards: readonly Shard[];
  readonly journalKeys: readonly string[];
}

/** Reads the shards among `keys`. Writes nothing; rejects if a read does. */
export async function readShards(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<StoredShards> {
  const table = new ShardTable();
  const items: MapItem[] = [];
  const staleShards: Shard[] = [];
  const journalKeys = keys.filter((key) => key.startsWith(JOURNAL_KEY_PREFIX));
  const unfinishedImportIds = new Set(
    journalKeys.map((key) => key.slice(JOURNAL_KEY_PREFIX.length))
  );

  // Each shard is decoded in the task of its own read, so the UI runs between.
  async function readShard(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text === null) return;
    const idPrefix = parseIdPrefix(key);
    const decoded = decodeShard(text, idPrefix, unfinishedImportIds);
    const shard = createShard(key, decoded.items);
    if (decoded.isDamaged) shard.damagedText = text;
    if (decoded.isDamaged || decoded.hasUnfinishedImport)
      staleShards.push(shard);
    table.addShard(idPrefix, shard);
    items.push(...decoded.items);
  }

  await Promise.all(
    keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX)).map(readShard)
  );
  return { items, table, staleShards, journalKeys };
}
