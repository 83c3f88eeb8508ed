import { useEffect, useState } from 'react';

import type { Circle } from '@/features/map/domain/models/map-item';
import { useItemState } from '@/features/map/presentation/map-context';

import { findSelectedItems } from '../../domain/selected-items';

/** Returns the same array until one of these circles changes. */
export function useCircles(
  ids: readonly string[]
): readonly Circle[] | undefined {
  const items = useItemState((state) => state.items);
  const [circles, setCircles] = useState<readonly Circle[]>();

  useEffect(() => {
    let isCurrent = true;
    void findSelectedItems(items, ids).then(({ circles: latest }) => {
      if (!isCurrent) return;
      setCircles((previous) =>
        previous?.length === latest.length &&
        previous.every((circle, index) => circle === latest[index])
          ? previous
          : latest
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [items, ids]);

  return circles;
}
