import { router } from 'expo-router';

import { useCoreServices } from '@/core/context/core-context';
import type { Message } from '@/core/i18n/message';
import { useNotifications } from '@/core/notifications/use-notifications';
import {
  createSubtask,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';
import { createCirclesAroundMarkers } from '@/features/map/domain/circles-around-markers';
import type { ItemChange } from '@/features/map/domain/models/item-change';
import type { Radius } from '@/features/map/domain/models/radius';
import type { SwatchColor } from '@/features/map/domain/models/swatch';
import { formatItemCounts } from '@/features/map/presentation/item-text';
import { useMapServices } from '@/features/map/presentation/map-context';
import { useUndoableChange } from '@/features/map/presentation/use-undoable-change';

import {
  createRadiusChange,
  createRecolorChange,
} from '../../domain/bulk-edits';
import {
  findSelectedItems,
  type SelectedItems,
} from '../../domain/selected-items';
import { useItemListStore } from '../item-list-context';
import type { Selection } from './_use-selection';

type CreateChange = (
  items: SelectedItems,
  onProgress: TaskOptions['onProgress']
) => Promise<ItemChange>;

interface SelectionActions {
  recolorItems(color: SwatchColor): Promise<void>;
  setRadius(radius: Radius): Promise<void>;
  drawCircles(radius: Radius): Promise<void>;
  confirmAndDelete(): Promise<void>;
  openCoverage(): void;
}

export function useSelectionActions(selection: Selection): SelectionActions {
  const { translate: t, generateId } = useCoreServices();
  const { itemStore } = useMapServices();
  const itemListStore = useItemListStore();
  const { runWithProgress, requestConfirmation } = useNotifications();
  const applyUndoableChange = useUndoableChange();
  const params = {
    items: formatItemCounts(selection, t),
    count: selection.itemCount,
  };
  const getCircleParams = (count: number): Message['params'] => ({
    items: t('item.circleCount', { count }),
  });

  async function applyEdit(
    createChange: CreateChange,
    message: Message
  ): Promise<void> {
    const change = await runWithProgress(
      'common.working',
      async (onProgress) => {
        const items = await findSelectedItems(
          itemStore.getState().items,
          selection.listIds(),
          createSubtask({ onProgress }, 0, 0.2).onProgress
        );
        return createChange(
          items,
          createSubtask({ onProgress }, 0.2, 1).onProgress
        );
      }
    );
    await applyUndoableChange(change, message);
  }

  return {
    recolorItems: (color) =>
      applyEdit(
        (items, onProgress) => createRecolorChange(items, color, onProgress),
        { key: 'selection.recolored', params }
      ),

    setRadius: (radius) =>
      applyEdit(
        ({ circles }, onProgress) =>
          createRadiusChange(circles, radius, onProgress),
        {
          key: 'selection.radiusSet',
          params: getCircleParams(selection.circleCount),
        }
      ),

    async drawCircles(radius) {
      const firstZIndex = itemStore.getState().items.getNextZIndex();
      const options = { radius, firstZIndex, generateId };
      selection.endSelection();
      await applyEdit(
        async ({ markers }, onProgress) => ({
          savedItems: await createCirclesAroundMarkers(
            markers,
            options,
            onProgress
          ),
        }),
        {
          key: 'selection.circlesDrawn',
          params: getCircleParams(selection.markerCount),
        }
      );
    },

    async confirmAndDelete() {
      const isConfirmed = await requestConfirmation({
        title: { key: 'selection.deleteTitle', params },
        body: { key: 'selection.deleteBody', params },
        confirmKey: 'common.delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      selection.endSelection();
      await applyUndoableChange(
        { deletedIds: selection.listIds() },
        { key: 'selection.deleted', params }
      );
    },

    openCoverage() {
      itemListStore.setState({
        coverageCircleIds: selection.listIds('circle'),
      });
      router.dismissTo('/coverage');
    },
  };
}
