import { router } from 'expo-router';

import { useCoreServices } from '@/core/context/core-context';
import type { MessageKey } from '@/core/i18n/message';
import { useNotifications } from '@/core/notifications/use-notifications';
import type { TaskOptions } from '@/core/scheduling/time-slicing';
import type { ItemChange } from '@/features/map/domain/models/item-change';
import type { Radius } from '@/features/map/domain/models/radius';
import type { SwatchColor } from '@/features/map/domain/models/swatch';
import { formatItemCounts } from '@/features/map/presentation/item-text';
import { useMapServices } from '@/features/map/presentation/map-context';
import { useUndoableChange } from '@/features/map/presentation/use-undoable-change';

import {
  createCirclesChange,
  createRadiusChange,
  createRecolorChange,
} from '../../domain/bulk-edits';
import { useItemListStore } from '../item-list-context';
import type { Selection } from './_use-selection';

interface SelectionActions {
  /** Such as "2 circles and 1 marker". */
  readonly itemCountText: string;
  recolorItems(color: SwatchColor): Promise<void>;
  setRadius(radius: Radius): Promise<void>;
  drawCircles(radius: Radius): Promise<void>;
  confirmAndDelete(): Promise<void>;
  openCoverage(): void;
}

export function useSelectionActions(selection: Selection): SelectionActions {
  const { circles, markers } = selection;
  const { translate: t, generateId } = useCoreServices();
  const { itemStore } = useMapServices();
  const itemListStore = useItemListStore();
  const { runWithProgress, requestConfirmation } = useNotifications();
  const applyUndoableChange = useUndoableChange();
  const itemCountText = formatItemCounts(
    { circleCount: circles.length, markerCount: markers.length },
    t
  );

  async function applyEdit(
    createChange: (
      onProgress: TaskOptions['onProgress']
    ) => Promise<ItemChange>,
    key: MessageKey,
    items: string
  ): Promise<void> {
    const change = await runWithProgress('common.working', createChange);
    await applyUndoableChange(change, { key, params: { items } });
  }

  return {
    itemCountText,

    recolorItems: (color) =>
      applyEdit(
        (onProgress) => createRecolorChange(selection, color, onProgress),
        'selection.recolored',
        itemCountText
      ),

    setRadius: (radius) =>
      applyEdit(
        (onProgress) => createRadiusChange(circles, radius, onProgress),
        'selection.radiusSet',
        t('item.circleCount', { count: circles.length })
      ),

    async drawCircles(radius) {
      const firstZIndex = itemStore.getState().items.getNextZIndex();
      const options = { radius, firstZIndex, generateId };
      selection.end();
      await applyEdit(
        (onProgress) => createCirclesChange(markers, options, onProgress),
        'selection.circlesDrawn',
        t('item.circleCount', { count: markers.length })
      );
    },

    async confirmAndDelete() {
      const params = { items: itemCountText, count: selection.itemCount };
      const isConfirmed = await requestConfirmation({
        title: { key: 'selection.deleteTitle', params },
        body: { key: 'selection.deleteBody', params },
        confirmKey: 'common.delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      selection.end();
      await applyUndoableChange(
        { deletedIds: [...circles, ...markers].map(({ id }) => id) },
        { key: 'selection.deleted', params }
      );
    },

    openCoverage() {
      const coverageCircleIds = new Set(circles.map(({ id }) => id));
      itemListStore.setState({ coverageCircleIds });
      router.dismissTo('/coverage');
    },
  };
}
