import type { Message } from '@/core/i18n/message';
import {
  forEachInSlices,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';

import {
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_ITEM_COUNT,
  MAX_FILE_MEGABYTES,
} from '../file-limits';

/** Ends a read from inside a parser's callback. It never leaves the domain. */
export class ImportError extends Error {
  constructor(readonly reason: Message) {
    super(`Import failed with reason ${reason.key}`);
  }
}

export function assertByteCount(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTE_COUNT) return;
  throw new ImportError({
    key: 'import.error.tooLarge',
    params: { max: MAX_FILE_MEGABYTES },
  });
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_FILE_ITEM_COUNT) throw new ImportError(TOO_MANY_ITEMS);
}

export const TOO_MANY_ITEMS: Message = {
  key: 'import.error.tooManyItems',
  params: { max: MAX_FILE_ITEM_COUNT },
};

export function createDamageError(format: string): ImportError {
  return new ImportError({ key: 'import.error.damaged', params: { format } });
}

/** {@link forEachInSlices}, but a cancellation throws. */
export async function visitValues<Value>(
  values: readonly Value[],
  visit: (value: Value, index: number) => void,
  task: TaskOptions
): Promise<void> {
  if ((await forEachInSlices(values, visit, task)) === 'cancelled') {
    throw new ImportError({ key: 'import.error.cancelled' });
  }
}

/** Visits `[0, length)` in consecutive ranges of at most `rangeLength`. */
export function visitRanges(
  length: number,
  rangeLength: number,
  visit: (start: number, end: number) => void,
  task: TaskOptions
): Promise<void> {
  const starts = Array.from(
    { length: Math.ceil(length / rangeLength) },
    (_, index) => index * rangeLength
  );
  return visitValues(
    starts,
    (start) => visit(start, Math.min(start + rangeLength, length)),
    task
  );
}
