import { useEffect, useState } from 'react';

/** Returns the last result of `compute`, which must be memoised. */
export function useAsyncValue<Value>(
  compute: () => Promise<Value>
): Value | undefined {
  const [result, setResult] = useState<{ value: Value }>();
  useEffect(() => {
    let isCurrent = true;
    void compute().then((value) => {
      if (isCurrent) setResult({ value });
    });
    return () => {
      isCurrent = false;
    };
  }, [compute]);
  return result?.value;
}
