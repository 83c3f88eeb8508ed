import type { Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';
import {
  forEachInSlices,
  type TaskOptions,
  type TaskOutcome,
} from '@/core/scheduling/time-slicing';

import type { ItemWriter } from '../item-repository';
import type { ItemChange } from '../models/item-change';
import type { MapItem } from '../models/map-item';
import type { ItemIndex } from '.';

export const MAX_SMALL_CHANGE_SIZE = 1000;

/** An item to save, or the id of one to delete. */
type Operation = MapItem | string;

/**
 * Keeps the index and storage in step. Small changes apply at once. Large
 * changes and imports run one after another, in slices, and skip any id that
 * a later small change has already set, so the last call wins.
 */
export class ItemEditor {
  private lastTask: Promise<unknown> = Promise.resolve();
  private readonly supersededIdSets = new Set<Set<string>>();

  constructor(
    private readonly index: ItemIndex,
    private readonly writer: ItemWriter,
    private readonly onChange: () => void
  ) {}

  async applyChange(
    { deletedIds = [], savedItems = [] }: ItemChange,
    onProgress?: TaskOptions['onProgress']
  ): Promise<ItemChange> {
    const operations = new Array<Operation>().concat(deletedIds, savedItems);
    const previousItems = new Map<string, MapItem | undefined>();

    if (operations.length <= MAX_SMALL_CHANGE_SIZE) {
      for (const operation of operations) {
        this.applyOperation(operation, previousItems);
        for (const ids of this.supersededIdSets) ids.add(getId(operation));
      }
      return this.finishChange(previousItems);
    }

    return this.enqueueTask(async (supersededIds) => {
      const visitOperation = (operation: Operation): void => {
        if (supersededIds.has(getId(operation))) return;
        this.applyOperation(operation, previousItems);
      };
      await forEachInSlices(operations, visitOperation, { onProgress });
      return this.finishChange(previousItems);
    });
  }

  stageItems(items: readonly MapItem[]): void {
    const changedItems = items.filter((item) => {
      const current = this.index.queries.getItem(item.id);
      return current !== undefined && current !== item;
    });
    for (const item of changedItems) {
      this.index.setItem(item);
      this.writer.stageItem(item);
    }
    if (changedItems.length > 0) this.onChange();
  }

  async flushWrites(): Promise<void> {
    await this.writer.flushWrites();
  }

  importItems(
    items: readonly MapItem[],
    options: TaskOptions
  ): Promise<Result<TaskOutcome, Message>> {
    return this.enqueueTask(async (supersededIds) => {
      const result = await this.writer.importItems(
        items,
        supersededIds,
        options
      );
      return result.asyncMap(async (newItems): Promise<TaskOutcome> => {
        if (newItems === 'cancelled') return newItems;
        await forEachInSlices(newItems, (item) => {
          if (!supersededIds.has(item.id)) this.index.addItem(item);
        });
        this.onChange();
        return 'completed';
      });
    });
  }

  private applyOperation(
    operation: Operation,
    previousItems: Map<string, MapItem | undefined>
  ): void {
    const id = getId(operation);
    if (!previousItems.has(id)) {
      previousItems.set(id, this.index.queries.getItem(id));
    }
    if (typeof operation === 'string') {
      this.index.deleteItem(id);
      this.writer.deleteItem(id);
    } else {
      this.index.setItem(operation);
      this.writer.saveItem(operation);
    }
  }

  /** Starts the writes, and returns the change that restores `previousItems`. */
  private finishChange(
    previousItems: ReadonlyMap<string, MapItem | undefined>
  ): ItemChange {
    this.writer.startWrites();
    this.onChange();
    const savedItems: MapItem[] = [];
    const deletedIds: string[] = [];
    previousItems.forEach((item, id) => {
      if (item) savedItems.push(item);
      else if (this.index.queries.getItem(id)) deletedIds.push(id);
    });
    return { savedItems, deletedIds };
  }

  private enqueueTask<Value>(
    runTask: (supersededIds: ReadonlySet<string>) => Promise<Value>
  ): Promise<Value> {
    const supersededIds = new Set<string>();
    this.supersededIdSets.add(supersededIds);
    const task = this.lastTask
      .then(() => runTask(supersededIds))
      .finally(() => this.supersededIdSets.delete(supersededIds));
    this.lastTask = task.catch(() => undefined);
    return task;
  }
}

function getId(operation: Operation): string {
  return typeof operation === 'string' ? operation : operation.id;
}
