import { useCallback, useEffect, useMemo, useState } from 'react';

import { playHaptic } from '@/core/haptics/play-haptic';
import { useNotifications } from '@/core/notifications/use-notifications';
import { forEachInSlices } from '@/core/scheduling/time-slicing';
import type { MapItem } from '@/features/map/domain/models/map-item';
import { useMapServices } from '@/features/map/presentation/map-context';

import {
  getSectionItems,
  type ItemKind,
  type ListSection,
} from '../../domain/listing/list-rows';

type IdsByKind = Readonly<Record<ItemKind, ReadonlySet<string>>>;

interface SelectedIds extends IdsByKind {
  /** The sections that Select all covered, which saves testing each item. */
  readonly coveredSections?: readonly ListSection[];
}

const NO_IDS: SelectedIds = { circle: new Set(), marker: new Set() };

export interface Selection {
  /** Unset outside selection mode. A new search keeps the selection. */
  readonly ids?: IdsByKind;
  readonly circleCount: number;
  readonly markerCount: number;
  readonly itemCount: number;
  readonly hasAllMatches: boolean;
  /** Returns the ids of one kind, or of both, in the order of selection. */
  listIds(kind?: ItemKind): string[];
  startSelection(): void;
  endSelection(): void;
  /** Also starts selection mode. */
  toggleItem(item: MapItem): void;
  /** Selects every match of the current search, or deselects them all. */
  toggleAllMatches(): Promise<void>;
}

export function useSelection(sections: readonly ListSection[]): Selection {
  const { itemStore } = useMapServices();
  const { runWithProgress } = useNotifications();
  const [activeIds, setIds] = useState<SelectedIds>();
  const ids = activeIds ?? NO_IDS;
  const hasAllMatches = useMemo(
    () =>
      ids.coveredSections === sections ||
      sections.every(
        ({ kind, items }) =>
          ids[kind].size >= items.length &&
          items.every(({ id }) => ids[kind].has(id))
      ),
    [sections, ids]
  );

  // Undo can delete selected items, which would leave the counts wrong.
  useEffect(
    () =>
      itemStore.subscribe((state, previous) => {
        if (
          state.circleCount < previous.circleCount ||
          state.markerCount < previous.markerCount
        ) {
          setIds(undefined);
        }
      }),
    [itemStore]
  );

  const toggleItem = useCallback(({ id, kind }: MapItem) => {
    playHaptic('select');
    setIds((previousIds = NO_IDS) => {
      const kindIds = new Set(previousIds[kind]);
      if (!kindIds.delete(id)) kindIds.add(id);
      return { ...previousIds, [kind]: kindIds, coveredSections: undefined };
    });
  }, []);

  async function toggleAllMatches(): Promise<void> {
    const nextIds = {
      circle: new Set(ids.circle),
      marker: new Set(ids.marker),
    };
    playHaptic('select');
    await runWithProgress('common.working', (onProgress) =>
      forEachInSlices(
        getSectionItems(sections),
        ({ id, kind }) =>
          hasAllMatches ? nextIds[kind].delete(id) : nextIds[kind].add(id),
        { onProgress }
      )
    );
    setIds({
      ...nextIds,
      coveredSections: hasAllMatches ? undefined : sections,
    });
  }

  return {
    ids: activeIds,
    circleCount: ids.circle.size,
    markerCount: ids.marker.size,
    itemCount: ids.circle.size + ids.marker.size,
    hasAllMatches,
    listIds: (kind) => (kind ? [...ids[kind]] : [...ids.circle, ...ids.marker]),
    startSelection: () => setIds(NO_IDS),
    endSelection: () => setIds(undefined),
    toggleItem,
    toggleAllMatches,
  };
}
