import { err, ok, type Result, ResultAsync } from 'neverthrow';

import type { Message } from '@/core/i18n/message';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createWriteQueue } from '@/core/storage/write-queue';

import type { ItemRepository } from '../../domain/item-repository';
import { readShards, type StoredShards } from './read-shards';
import { ShardWriter } from './shard-writer';
import { isNewerFormatKey } from './storage-keys';

interface ItemRepositoryOptions {
  readonly storage: KeyValueStorage;
  readonly generateId: () => string;
}

export function createItemRepository({
  storage,
  generateId,
}: ItemRepositoryOptions): ItemRepository {
  async function readStorage(): Promise<Result<StoredShards, Message>> {
    const keys = await storage.getAllKeys();
    if (keys.some(isNewerFormatKey)) return err({ key: 'storage.newerFormat' });
    return ok(await readShards(storage, keys));
  }

  return {
    async loadItems(onErrorChange) {
      const result = await ResultAsync.fromPromise(
        readStorage(),
        (): Message => ({ key: 'storage.readFailed' })
      ).andThen((shards) => shards);

      return result.map(({ items, table, staleShards, journalKeys }) => {
        const queue = createWriteQueue({ storage, onErrorChange });
        const writer = new ShardWriter({ storage, queue, table, generateId });
        const hasDamagedData = staleShards.some(
          (shard) => shard.damagedText !== undefined
        );
        void writer.repairShards(staleShards, journalKeys);
        return { items, hasDamagedData, writer };
      });
    },
  };
}
