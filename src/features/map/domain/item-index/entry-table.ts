import type { MapItem } from '../models/map-item';
import { createEntry, type Entry } from './entry';

interface IdGroup {
  readonly sequencesById: Map<string, number>;
  /** Entries that `sequencesById` does not hold yet. */
  newEntries: Entry[];
}

/**
 * Entries in order of insertion, and by id. Hashing 100,000 ids is an eighth
 * of a launch, so ids are grouped by their first character, and a group is
 * hashed at its first lookup.
 */
export class EntryTable {
  private readonly entries: (Entry | undefined)[] = [];
  private readonly groups = new Map<number, IdGroup>();

  findEntry(id: string): Entry | undefined {
    const group = this.getGroup(id);
    if (group.newEntries.length > 0) {
      for (const { item, sequence } of group.newEntries) {
        group.sequencesById.set(item.id, sequence);
      }
      group.newEntries = [];
    }
    const sequence = group.sequencesById.get(id);
    return sequence === undefined ? undefined : this.entries[sequence];
  }

  /** `item.id` must not be in the table. */
  addEntry(item: MapItem): Entry {
    const entry = createEntry(item, this.entries.length);
    this.entries.push(entry);
    this.getGroup(item.id).newEntries.push(entry);
    return entry;
  }

  replaceEntry({ sequence }: Entry, item: MapItem): Entry {
    return (this.entries[sequence] = createEntry(item, sequence));
  }

  /** `entry` must come from {@link findEntry}. */
  removeEntry({ item, sequence }: Entry): void {
    this.entries[sequence] = undefined;
    this.getGroup(item.id).sequencesById.delete(item.id);
  }

  listItems<Item extends MapItem>(
    isListed: (item: MapItem) => item is Item
  ): Item[] {
    const items: Item[] = [];
    this.entries.forEach((entry) => {
      if (entry && isListed(entry.item)) items.push(entry.item);
    });
    return items;
  }

  private getGroup(id: string): IdGroup {
    const key = id.charCodeAt(0);
    let group = this.groups.get(key);
    if (!group) {
      group = { sequencesById: new Map(), newEntries: [] };
      this.groups.set(key, group);
    }
    return group;
  }
}
