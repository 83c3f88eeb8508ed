import { useCallback, useMemo, useState } from 'react';

import { playHaptic } from '@/core/haptics/play-haptic';
import { useItemState } from '@/features/map/presentation/map-context';

import { findSelectedItems, type SelectedItems } from '../../domain/bulk-edits';
import type { ListSection } from '../../domain/listing/list-rows';

export interface Selection extends SelectedItems {
  /** Unset outside selection mode. A new search keeps the selection. */
  readonly ids?: ReadonlySet<string>;
  readonly itemCount: number;
  readonly hasAllMatches: boolean;
  start(): void;
  end(): void;
  /** Also starts selection mode. */
  toggleItem(id: string): void;
  /** Selects every match of the current search, or deselects them all. */
  toggleAllMatches(): void;
}

export function useSelection(sections: readonly ListSection[]): Selection {
  const items = useItemState((state) => state.items);
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const { circles, markers } = useMemo(
    () => findSelectedItems(items, ids ?? new Set()),
    [items, ids]
  );
  const hasAllMatches = useMemo(
    () =>
      sections.length > 0 &&
      sections.every((section) =>
        section.items.every(({ id }) => ids?.has(id))
      ),
    [sections, ids]
  );

  const toggleItem = useCallback((id: string) => {
    playHaptic('select');
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  function toggleAllMatches(): void {
    const nextIds = new Set(ids);
    for (const section of sections) {
      section.items.forEach(({ id }) =>
        hasAllMatches ? nextIds.delete(id) : nextIds.add(id)
      );
    }
    playHaptic('select');
    setIds(nextIds);
  }

  return {
    ids,
    circles,
    markers,
    itemCount: circles.length + markers.length,
    hasAllMatches,
    start: () => setIds(new Set()),
    end: () => setIds(undefined),
    toggleItem,
    toggleAllMatches,
  };
}
