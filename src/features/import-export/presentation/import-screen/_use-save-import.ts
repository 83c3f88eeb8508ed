import { useCoreServices } from '@/core/context/core-context';
import { playHaptic } from '@/core/haptics/play-haptic';
import { findItemBounds } from '@/features/map/domain/find-item-bounds';
import type { Radius } from '@/features/map/domain/models/radius';
import { useMapServices } from '@/features/map/presentation/map-context';
import { returnToMap } from '@/features/map/presentation/map-navigation';

import { useImportExportServices } from '../import-export-context';

/** Saves the plan, shows it on the map, and offers Undo. */
export function useSaveImport(
  countsText: string
): (radius?: Radius) => Promise<void> {
  const { notificationStore } = useCoreServices();
  const { itemStore, viewportStore } = useMapServices();
  const { importStore } = useImportExportServices();

  return async (radius) => {
    const items = await importStore.getState().savePlan(radius);
    if (!items) return;
    const { showSnackbar, runWithProgress } = notificationStore.getState();
    const undoImport = () =>
      runWithProgress('common.working', (onProgress) =>
        itemStore
          .getState()
          .applyChange({ deletedIds: items.map(({ id }) => id) }, onProgress)
      );

    const bounds = await runWithProgress('common.working', (onProgress) =>
      findItemBounds(items, onProgress)
    );
    if (bounds) viewportStore.getState().fitBounds(bounds);
    returnToMap();
    playHaptic('confirm');
    showSnackbar(
      { key: 'import.done', params: { counts: countsText } },
      { labelKey: 'common.undo', onPress: () => void undoImport() }
    );
  };
}
