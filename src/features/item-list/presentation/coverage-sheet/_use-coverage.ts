import { useEffect, useState } from 'react';

import type { Circle, Marker } from '@/features/map/domain/models/map-item';

import {
  computeCoverage,
  type Coverage,
} from '../../domain/coverage/compute-coverage';

type CoverageState =
  | { readonly status: 'measuring'; readonly progress: number }
  | { readonly status: 'ready'; readonly coverage: Coverage };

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
