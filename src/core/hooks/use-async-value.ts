import { useEffect, useState } from 'react';

/**
 * Returns the last result of `compute`, or the previous one while `isEqual`
 * holds for the two. Both functions must be memoised.
 */
export function useAsyncValue<Value>(
  compute: () => Promise<Value>,
  isEqual: (previous: Value, next: Value) => boolean = Object.is
): Value | undefined {
  const [result, setResult] = useState<{ value: Value }>();
  useEffect(() => {
    let isCurrent = true;
    void compute().then((value) => {
      if (!isCurrent) return;
      setResult((previous) =>
        previous && isEqual(previous.value, value) ? previous : { value }
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [compute, isEqual]);
  return result?.value;
}
