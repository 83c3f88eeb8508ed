export interface TaskOptions {
  readonly signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

export type TaskOutcome = 'completed' | 'cancelled';

const SLICE_DURATION_MS = 40;
const CLOCK_CHECK_INTERVAL = 32;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Calls `visit` for each value, yielding to the UI every
 * {@link SLICE_DURATION_MS}. Work shorter than one slice runs synchronously.
 */
export async function forEachInSlices<Value>(
  values: readonly Value[],
  visit: (value: Value, index: number) => void,
  { signal, onProgress }: TaskOptions = {}
): Promise<TaskOutcome> {
  if (signal?.aborted) return 'cancelled';
  let sliceEndMs = Date.now() + SLICE_DURATION_MS;
  let index = 0;
  for (const value of values) {
    visit(value, index);
    index += 1;
    if (index % CLOCK_CHECK_INTERVAL === 0 && Date.now() >= sliceEndMs) {
      onProgress?.(index / values.length);
      await yieldToEventLoop();
      if (signal?.aborted) return 'cancelled';
      sliceEndMs = Date.now() + SLICE_DURATION_MS;
    }
  }
  return 'completed';
}

/** `values.map(transform)`, yielding like {@link forEachInSlices}. */
export async function mapInSlices<Input, Output>(
  values: readonly Input[],
  transform: (value: Input, index: number) => Output,
  onProgress?: TaskOptions['onProgress']
): Promise<Output[]> {
  const outputs: Output[] = [];
  await forEachInSlices(
    values,
    (value, index) => outputs.push(transform(value, index)),
    { onProgress }
  );
  return outputs;
}

/** Returns options whose progress fills the range from `start` to `end`. */
export function createSubtask(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) => onProgress?.(start + fraction * (end - start)),
  };
}
