import { useCallback } from 'react';

import { useAsyncValue } from '@/core/hooks/use-async-value';
import { useTranslate } from '@/core/i18n/use-translate';
import type { MapItem, Marker } from '@/features/map/domain/models/map-item';
import { getItemTitle } from '@/features/map/presentation/item-text';

import { buildSearchIndex } from '../../domain/listing/search-index';

/** Returns the previous list, at first an empty one, until it is sorted. */
export function useMarkersByName(
  markers: readonly Marker[] | undefined
): readonly MapItem[] {
  const t = useTranslate();
  const buildIndex = useCallback(
    () =>
      buildSearchIndex(markers ?? [], {
        sortOrder: 'name',
        origin: { lat: 0, lng: 0 },
        getTitle: (item) => getItemTitle(item, t),
      }),
    [markers, t]
  );
  return useAsyncValue(buildIndex)?.items ?? [];
}
