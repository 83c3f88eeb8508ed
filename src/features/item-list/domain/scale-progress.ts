import type { TaskOptions } from '@/core/scheduling/time-slicing';

/** Returns a callback that reports one phase's progress as `start` to `end`. */
export function scaleProgress(
  onProgress: TaskOptions['onProgress'],
  start: number,
  end: number
): (fraction: number) => void {
  return (fraction) => onProgress?.(start + fraction * (end - start));
}
