import type { MapItem } from '../../domain/models/map-item';
import { encodeRecord } from './record-codec';
import { SHARD_KEY_PREFIX } from './storage-keys';

/** Keeps the largest shard under 300 KB; Android cannot read 2 MB back. */
export const MAX_SHARD_RECORD_COUNT = 512;

const ID_PREFIX_LENGTH = 2;

export interface Shard {
  readonly key: string;
  readonly slots: Slot[];
  /** The stored text of a damaged shard, until it has been quarantined. */
  damagedText?: string;
}

/**
 * An id's position in a shard. It outlives a deletion, so that Undo writes to
 * the same key and no crash can leave one id in two shards.
 */
export interface Slot {
  readonly shard: Shard;
  item: MapItem | undefined;
  importId: string | null;
}

/** Assigns ids to shards by prefix. A full shard overflows into another. */
export class ShardTable {
  private readonly shardsByKey = new Map<string, Shard>();
  private readonly openShardsByPrefix = new Map<string, Shard>();
  private readonly slotsById = new Map<string, Slot>();

  getShard(key: string): Shard {
    const shard = this.shardsByKey.get(key) ?? { key, slots: [] };
    this.shardsByKey.set(key, shard);
    return shard;
  }

  findSlot(id: string): Slot | undefined {
    return this.slotsById.get(id);
  }

  getSlot(id: string): Slot {
    return this.slotsById.get(id) ?? this.addSlot(id, this.getOpenShard(id));
  }

  addSlot(id: string, shard: Shard): Slot {
    const slot: Slot = { shard, item: undefined, importId: null };
    shard.slots.push(slot);
    this.slotsById.set(id, slot);
    return slot;
  }

  getItems(): MapItem[] {
    const items: MapItem[] = [];
    this.slotsById.forEach(({ item }) => item && items.push(item));
    return items;
  }

  private getOpenShard(id: string): Shard {
    const prefix = id.slice(0, ID_PREFIX_LENGTH);
    let shard = this.openShardsByPrefix.get(prefix);
    let index = 0;
    while (!shard || shard.slots.length >= MAX_SHARD_RECORD_COUNT) {
      shard = this.getShard(`${SHARD_KEY_PREFIX}${prefix}-${index}`);
      this.openShardsByPrefix.set(prefix, shard);
      index += 1;
    }
    return shard;
  }
}

/** Returns the text to store for `shard`, or `null` when it is empty. */
export function encodeShard(shard: Shard): string | null {
  const records: unknown[] = [];
  for (const { item, importId } of shard.slots) {
    if (item) records.push(encodeRecord(item, importId));
  }
  return records.length > 0 ? JSON.stringify(records) : null;
}
