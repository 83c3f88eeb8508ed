import { useEffect, useMemo, useState } from 'react';

import type { Circle, Marker } from '@/features/map/domain/models/map-item';
import { useItemState } from '@/features/map/presentation/map-context';

import { findSelectedItems } from '../../domain/bulk-edits';
import {
  computeCoverage,
  type Coverage,
} from '../../domain/coverage/compute-coverage';

type CoverageState =
  | { readonly status: 'measuring'; readonly progress: number }
  | { readonly status: 'ready'; readonly coverage: Coverage };

/** Returns the same array until one of these circles changes. */
export function useCircles(ids: ReadonlySet<string>): readonly Circle[] {
  const items = useItemState((state) => state.items);
  const latest = useMemo(
    () => findSelectedItems(items, ids).circles,
    [items, ids]
  );
  const [circles, setCircles] = useState(latest);
  const hasChanged = useMemo(
    () =>
      latest.length !== circles.length ||
      latest.some((circle, index) => circle !== circles[index]),
    [latest, circles]
  );
  if (hasChanged) setCircles(latest);
  return hasChanged ? latest : circles;
}

/** Measures again after each change, and cancels when unmounted. */
export function useCoverage(
  circles: readonly Circle[],
  markers: readonly Marker[]
): CoverageState {
  const [state, setState] = useState<CoverageState>({
    status: 'measuring',
    progress: 0,
  });

  useEffect(() => {
    const controller = new AbortController();
    void computeCoverage(circles, markers, {
      signal: controller.signal,
      onProgress: (progress) => setState({ status: 'measuring', progress }),
    }).then((coverage) => {
      if (coverage) setState({ status: 'ready', coverage });
    });
    return () => controller.abort();
  }, [circles, markers]);

  return state;
}
