import { useEffect, useMemo, useState } from 'react';

import type { Bounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';
import { useTranslate } from '@/core/i18n/use-translate';
import { getItemTitle } from '@/features/map/presentation/item-text';
import { useItemState } from '@/features/map/presentation/map-context';

import type {
  ItemKind,
  KindFilter,
  ListSection,
} from '../../domain/listing/list-rows';
import { searchItems } from '../../domain/listing/search-index';
import { useItemListState } from '../item-list-context';
import { type IndexRequest, isResultCurrent } from '../item-list-store';

interface ListOptions {
  readonly query: string;
  readonly filter: KindFilter;
  readonly bounds?: Bounds;
  /** The position from which distances are measured. */
  readonly origin: LatLng;
}

interface ListSections {
  /** The sections that are ready and have a match. */
  readonly sections: readonly ListSection[];
  readonly isLoading: boolean;
}

export function useListSections(options: ListOptions): ListSections {
  const circles = useListSection('circle', options);
  const markers = useListSection('marker', options);
  const { filter } = options;

  return useMemo(() => {
    const sectionsByFilter = {
      all: [circles, markers],
      circle: [circles],
      marker: [markers],
    };
    const sections = sectionsByFilter[filter];
    return {
      sections: sections.flatMap((section) =>
        section?.items.length ? [section] : []
      ),
      isLoading: sections.includes(undefined),
    };
  }, [circles, markers, filter]);
}

/** Keeps the previous order on screen while a new one is sorted. */
function useListSection(
  kind: ItemKind,
  { query, bounds, origin }: ListOptions
): ListSection | undefined {
  const t = useTranslate();
  const queries = useItemState((state) => state.items);
  const sortOrder = useItemListState((state) => state.sortOrder);
  const result = useItemListState((state) => state.results[kind]);
  const requestIndex = useItemListState((state) => state.requestIndex);

  const items = useMemo(() => {
    if (bounds) {
      return queries
        .findItemsInBounds(bounds)
        .filter((item) => item.kind === kind);
    }
    return kind === 'circle' ? queries.getCircles() : queries.getMarkers();
  }, [queries, bounds, kind]);
  const request = useMemo(
    (): IndexRequest => ({
      kind,
      items,
      sortOrder,
      origin,
      getTitle: (item) => getItemTitle(item, t),
    }),
    [kind, items, sortOrder, origin, t]
  );
  useEffect(() => void requestIndex(request), [requestIndex, request]);

  // An earlier visit may have left an index of other items.
  const [outdatedResult] = useState(
    isResultCurrent(result, request) ? undefined : result
  );
  const index = result === outdatedResult ? undefined : result?.index;
  return useMemo(
    () => index && { kind, items: searchItems(index, query) },
    [index, kind, query]
  );
}
