import type { MapItem } from '../../domain/models/map-item';
import { encodeRecord } from './record-codec';
import { getIdPrefix, getShardKey } from './storage-keys';

/** Keeps the largest shard under 300 KB; Android cannot read 2 MB back. */
export const MAX_SHARD_RECORD_COUNT = 512;

export interface Shard {
  readonly key: string;
  /** A deleted item leaves `undefined` until the next launch. */
  readonly items: (MapItem | undefined)[];
  /** The import that wrote the item at the same index. */
  readonly importIds: (string | undefined)[];
  /** The stored text of a damaged shard, until it has been quarantined. */
  damagedText?: string;
}

/**
 * An id's position in a shard. It outlives a deletion, so that Undo writes to
 * the same key and no crash can leave one id in two shards.
 */
export interface Slot {
  readonly shard: Shard;
  readonly index: number;
}

interface PrefixGroup {
  readonly shards: Shard[];
  /** Built at the first write to the prefix, which keeps it out of launch. */
  slotsById?: Map<string, Slot>;
  /** Every shard before this index is full. */
  openIndex: number;
}

/** Assigns ids to shards by prefix. A full shard overflows into another. */
export class ShardTable {
  private readonly groupsByPrefix = new Map<string, PrefixGroup>();

  addShard(prefix: string, shard: Shard): void {
    this.getGroup(prefix).shards.push(shard);
  }

  getSlot(id: string): Slot {
    const prefix = getIdPrefix(id);
    const group = this.getGroup(prefix);
    const slotsById = (group.slotsById ??= indexSlots(group.shards));
    let slot = slotsById.get(id);
    if (!slot) {
      const shard = getOpenShard(group, prefix);
      slot = { shard, index: shard.items.push(undefined) - 1 };
      slotsById.set(id, slot);
    }
    return slot;
  }

  private getGroup(prefix: string): PrefixGroup {
    let group = this.groupsByPrefix.get(prefix);
    if (!group) {
      group = { shards: [], slotsById: undefined, openIndex: 0 };
      this.groupsByPrefix.set(prefix, group);
    }
    return group;
  }
}

export function createShard(key: string, items: MapItem[] = []): Shard {
  return { key, items, importIds: [], damagedText: undefined };
}

/** Returns the text to store for `shard`, or `null` when it is empty. */
export function encodeShard({ items, importIds }: Shard): string | null {
  const records: unknown[] = [];
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    if (item) records.push(encodeRecord(item, importIds[index] ?? null));
  }
  return records.length > 0 ? JSON.stringify(records) : null;
}

function indexSlots(shards: readonly Shard[]): Map<string, Slot> {
  const slotsById = new Map<string, Slot>();
  for (const shard of shards) {
    shard.items.forEach((item, index) => {
      if (item) slotsById.set(item.id, { shard, index });
    });
  }
  return slotsById;
}

function getOpenShard(group: PrefixGroup, prefix: string): Shard {
  const { shards } = group;
  for (; ; group.openIndex += 1) {
    const shard = (shards[group.openIndex] ??= createShard(
      findUnusedKey(shards, prefix)
    ));
    if (shard.items.length < MAX_SHARD_RECORD_COUNT) return shard;
  }
}

function findUnusedKey(shards: readonly Shard[], prefix: string): string {
  const usedKeys = new Set(shards.map(({ key }) => key));
  let number = shards.length;
  while (usedKeys.has(getShardKey(prefix, number))) number += 1;
  return getShardKey(prefix, number);
}
