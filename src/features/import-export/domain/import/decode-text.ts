import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { ImportError, visitRanges } from './import-task';

const RANGE_BYTE_COUNT = 4 * 1024;

/**
 * Decodes UTF-8, the one encoding of the `TextDecoder` that Expo provides on
 * Hermes. It drops a byte-order mark and refuses an invalid sequence.
 */
export async function decodeText(
  bytes: Uint8Array,
  task: TaskOptions
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];

  function decodeRange(start: number, end: number): void {
    try {
      const stream = end < bytes.length;
      parts.push(decoder.decode(bytes.subarray(start, end), { stream }));
    } catch {
      throw new ImportError({ key: 'import.error.encoding' });
    }
  }

  await visitRanges(bytes.length, RANGE_BYTE_COUNT, decodeRange, task);
  return parts.join('');
}
