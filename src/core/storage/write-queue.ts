import type { KeyValueStorage } from './key-value-storage';

export const FIRST_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Returns the text to store, or `null` to remove the key. May reject. */
type GetValue = () => string | null | Promise<string | null>;

/** Writes one key at a time, and retries a failed write until it succeeds. */
export interface WriteQueue {
  /**
   * Schedules a write, replacing one to `key` that is waiting or has failed.
   * `getValue` runs when the write starts, and again for each retry.
   */
  enqueueWrite(key: string, getValue: GetValue): void;
  /**
   * Retries failed writes now. Resolves when no write is running, with
   * whether everything is stored. Never rejects.
   */
  flushWrites(): Promise<boolean>;
  /** True from a failed write to `key` until a later one succeeds. */
  hasFailedWrite(key: string): boolean;
}

interface WriteQueueOptions {
  readonly storage: KeyValueStorage;
  /** Called with true at the first failure, and false once all is stored. */
  readonly onErrorChange?: (hasError: boolean) => void;
}

export function createWriteQueue({
  storage,
  onErrorChange,
}: WriteQueueOptions): WriteQueue {
  const waitingWrites = new Map<string, GetValue>();
  const retryWrites = new Map<string, GetValue>();
  const failedKeys = new Set<string>();
  let runningTask: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let hasError = false;

  function setHasError(value: boolean): void {
    if (hasError === value) return;
    hasError = value;
    onErrorChange?.(value);
  }

  async function writeKey(key: string, getValue: GetValue): Promise<void> {
    try {
      const value = await getValue();
      await (value === null
        ? storage.removeItem(key)
        : storage.setItem(key, value));
      failedKeys.delete(key);
    } catch {
      failedKeys.add(key);
      if (!waitingWrites.has(key)) retryWrites.set(key, getValue);
      setHasError(true);
    }
  }

  async function drainQueue(): Promise<boolean> {
    // A Map iterator also visits the entries that are added while it runs.
    for (const [key, getValue] of waitingWrites) {
      waitingWrites.delete(key);
      await writeKey(key, getValue);
    }
    runningTask = undefined;
    clearTimeout(retryTimer);

    if (retryWrites.size > 0) {
      retryTimer = setTimeout(() => void flushWrites(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      return false;
    }
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    setHasError(false);
    return true;
  }

  function startWrites(): Promise<boolean> {
    // Starting in a microtask coalesces the writes of one synchronous caller.
    runningTask ??= Promise.resolve().then(drainQueue);
    return runningTask;
  }

  function enqueueWrite(key: string, getValue: GetValue): void {
    retryWrites.delete(key);
    waitingWrites.set(key, getValue);
    void startWrites();
  }

  function flushWrites(): Promise<boolean> {
    for (const [key, getValue] of retryWrites) enqueueWrite(key, getValue);
    return startWrites();
  }

  return {
    enqueueWrite,
    flushWrites,
    hasFailedWrite: (key) => failedKeys.has(key),
  };
}
