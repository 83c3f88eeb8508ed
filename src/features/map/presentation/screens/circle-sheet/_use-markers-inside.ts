import { useEffect, useState } from 'react';

import {
  findNearestMarkers,
  type MarkerDistance,
} from '../../../domain/circle-contents';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { convertRadiusToMeters } from '../../../domain/models/radius';
import { useItemState } from '../../map-context';

const FIRST_PAGE_ROW_COUNT = 100;

interface MarkersInside {
  readonly rows: readonly MarkerDistance[];
  loadMoreRows(): void;
}

/** Lists the markers inside `circle`, nearest first, a page at a time. */
export function useMarkersInside(circle: Circle | undefined): MarkersInside {
  const items = useItemState((state) => state.items);
  const [limit, setLimit] = useState(FIRST_PAGE_ROW_COUNT);
  const [rows, setRows] = useState<readonly MarkerDistance[]>([]);

  useEffect(() => {
    if (!circle) return;
    let isCurrent = true;
    const center = getItemPosition(circle);
    const markers = items.findMarkersWithin(
      center,
      convertRadiusToMeters(circle)
    );
    void findNearestMarkers(markers, center, limit).then((nextRows) => {
      if (isCurrent) setRows(nextRows);
    });
    return () => {
      isCurrent = false;
    };
  }, [items, circle, limit]);

  function loadMoreRows(): void {
    if (rows.length === limit) setLimit(2 * limit);
  }

  return { rows, loadMoreRows };
}
