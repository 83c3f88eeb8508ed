import { useCallback } from 'react';

import { useAsyncValue } from '@/core/hooks/use-async-value';

import {
  findNearestMarkers,
  type MarkerDistance,
} from '../../../domain/circle-contents';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { convertRadiusToMeters } from '../../../domain/models/radius';
import { useItemState } from '../../map-context';

/** Lists the first `rowLimit` markers inside `circle`, nearest first. */
export function useMarkersInside(
  circle: Circle | undefined,
  rowLimit: number
): readonly MarkerDistance[] {
  const items = useItemState((state) => state.items);
  const findRows = useCallback(async () => {
    if (!circle) return [];
    const center = getItemPosition(circle);
    const markers = items.findMarkersWithin(
      center,
      convertRadiusToMeters(circle)
    );
    return findNearestMarkers(markers, center, rowLimit);
  }, [items, circle, rowLimit]);
  return useAsyncValue(findRows) ?? [];
}
