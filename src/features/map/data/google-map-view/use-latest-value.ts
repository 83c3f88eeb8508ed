import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable getter of the last committed `value`, for event handlers. */
export function useLatestValue<Value>(value: Value): () => Value {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return useCallback(() => valueRef.current, []);
}
