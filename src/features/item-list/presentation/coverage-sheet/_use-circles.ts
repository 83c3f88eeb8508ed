import { useCallback } from 'react';

import { useAsyncValue } from '@/core/hooks/use-async-value';
import type { Circle } from '@/features/map/domain/models/map-item';
import { useItemState } from '@/features/map/presentation/map-context';

import { findSelectedItems } from '../../domain/selected-items';

/** Returns the same array until one of these circles changes. */
export function useCircles(
  ids: readonly string[]
): readonly Circle[] | undefined {
  const items = useItemState((state) => state.items);
  const findCircles = useCallback(
    async () => (await findSelectedItems(items, ids)).circles,
    [items, ids]
  );
  return useAsyncValue(findCircles, hasSameCircles);
}

function hasSameCircles(
  first: readonly Circle[],
  second: readonly Circle[]
): boolean {
  return (
    first.length === second.length &&
    first.every((circle, index) => circle === second[index])
  );
}
