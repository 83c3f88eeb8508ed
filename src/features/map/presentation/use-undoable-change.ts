import { useCallback } from 'react';

import type { Message } from '@/core/i18n/message';
import { useNotifications } from '@/core/notifications/use-notifications';

import type { ItemChange } from '../domain/models/item-change';
import { useMapServices } from './map-context';

type ApplyUndoableChange = (
  change: ItemChange,
  message: Message
) => Promise<void>;

/** Applies a change, with progress if it is long, and then offers Undo. */
export function useUndoableChange(): ApplyUndoableChange {
  const { itemStore, overlayStore } = useMapServices();
  const { applyChange } = itemStore.getState();
  const { runWithProgress, showSnackbar } = useNotifications();

  return useCallback(
    async (change, message) => {
      const applyWithProgress = (nextChange: ItemChange): Promise<ItemChange> =>
        runWithProgress('common.working', (onProgress) =>
          applyChange(nextChange, onProgress)
        );

      const undoChange = await applyWithProgress(change);
      overlayStore.setState({ undoChange });
      showSnackbar(message, {
        labelKey: 'common.undo',
        onPress: () => void applyWithProgress(undoChange),
      });
    },
    [applyChange, overlayStore, runWithProgress, showSnackbar]
  );
}
