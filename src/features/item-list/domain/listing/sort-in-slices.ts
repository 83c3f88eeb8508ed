import {
  forEachInSlices,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';

const BLOCK_SIZE = 256;

/** Writes one block of the pass that produces sorted runs of `runLength`. */
interface SortStep {
  readonly runLength: number;
  readonly start: number;
}

/** A stable, bottom-up merge sort that yields to the UI between blocks. */
export async function sortInSlices<Value extends object>(
  values: readonly Value[],
  compareValues: (first: Value, second: Value) => number,
  onProgress?: TaskOptions['onProgress']
): Promise<readonly Value[]> {
  let source = values;
  let target: Value[] = [];
  let leftIndex = 0;
  let rightIndex = 0;

  function mergeBlock({ runLength, start }: SortStep): void {
    const runStart = start - (start % runLength);
    const leftEnd = runStart + runLength / 2;
    const rightEnd = runStart + runLength;
    if (start === runStart) {
      leftIndex = runStart;
      rightIndex = leftEnd;
    }
    for (let count = 0; count < BLOCK_SIZE; count += 1) {
      const left = leftIndex < leftEnd ? source[leftIndex] : undefined;
      const right = rightIndex < rightEnd ? source[rightIndex] : undefined;
      if (left && (!right || compareValues(left, right) <= 0)) {
        target.push(left);
        leftIndex += 1;
      } else if (right) {
        target.push(right);
        rightIndex += 1;
      }
    }
  }

  function runStep(step: SortStep): void {
    const end = step.start + BLOCK_SIZE;
    if (step.runLength === BLOCK_SIZE) {
      target.push(...source.slice(step.start, end).sort(compareValues));
    } else {
      mergeBlock(step);
    }
    if (end >= values.length) [source, target] = [target, []];
  }

  await forEachInSlices(createSortSteps(values.length), runStep, {
    onProgress,
  });
  return source;
}

function createSortSteps(valueCount: number): SortStep[] {
  const steps: SortStep[] = [];
  for (let runLength = BLOCK_SIZE; ; runLength *= 2) {
    for (let start = 0; start < valueCount; start += BLOCK_SIZE) {
      steps.push({ runLength, start });
    }
    if (runLength >= valueCount) return steps;
  }
}
