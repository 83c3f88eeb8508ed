import { useMemo } from 'react';

import { useCoreServices } from '@/core/context/core-context';
import { isSamePosition, type LatLng, roundPosition } from '@/core/geo/lat-lng';
import { playHaptic } from '@/core/haptics/play-haptic';
import { useSettingsStore } from '@/features/settings/presentation/settings-context';

import { createMarker, moveItem } from '../domain/models/item-factory';
import {
  type Circle,
  getItemPosition,
  type MapItem,
} from '../domain/models/map-item';
import { useMapServices } from './map-context';
import { useUndoableChange } from './use-undoable-change';

interface ItemActions {
  /** Withdraws an Undo that would overwrite `item` with an older record. */
  saveItem(item: MapItem): void;
  dropMarker(position: LatLng): void;
  /** Returns false, changing nothing, if the item is deleted or about to be. */
  moveItemTo(id: string, position: LatLng): boolean;
  moveItemToCrosshair(id: string): void;
  /** Call before `circle` moves, so that its rings can be brought along. */
  recordRingCenter(circle: Circle): void;
  confirmAndDelete(item: MapItem): Promise<void>;
}

export function useItemActions(): ItemActions {
  const { generateId, notificationStore } = useCoreServices();
  const { itemStore, overlayStore, viewportStore } = useMapServices();
  const settingsStore = useSettingsStore();
  const applyUndoableChange = useUndoableChange();

  return useMemo(() => {
    function saveItem(item: MapItem): void {
      const olderItems = overlayStore.getState().undoChange?.savedItems;
      if (olderItems?.some(({ id }) => id === item.id))
        notificationStore.getState().dismissSnackbar();
      void itemStore.getState().applyChange({ savedItems: [item] });
    }

    function dropMarker(position: LatLng): void {
      const marker = createMarker({
        id: generateId(),
        position: roundPosition(position),
        color: settingsStore.getState().settings.defaultMarkerColor,
      });
      playHaptic('drop');
      saveItem(marker);
      overlayStore.setState({ placedItem: marker });
    }

    function recordRingCenter(circle: Circle): void {
      const ringCenter = getItemPosition(circle);
      if (
        itemStore.getState().items.findConcentricCircles(ringCenter).length > 1
      ) {
        overlayStore.setState({
          detachedRing: { circleId: circle.id, ringCenter },
        });
      }
    }

    function moveItemTo(id: string, position: LatLng): boolean {
      const item = itemStore.getState().items.getItem(id);
      if (!item || overlayStore.getState().deletingId === id) return false;

      const destination = roundPosition(position);
      if (
        item.kind === 'circle' &&
        !isSamePosition(getItemPosition(item), destination)
      ) {
        recordRingCenter(item);
      }
      const placedItem = moveItem(item, destination);
      playHaptic('drop');
      overlayStore.setState({ placedItem });
      void applyUndoableChange(
        { savedItems: [placedItem] },
        { key: `change.${item.kind}.moved` }
      );
      return true;
    }

    function moveItemToCrosshair(id: string): void {
      const { viewport, destination } = viewportStore.getState();
      const camera = destination ?? viewport?.camera;
      if (camera) moveItemTo(id, camera);
    }

    async function confirmAndDelete({
      id,
      kind,
      label,
    }: MapItem): Promise<void> {
      overlayStore.setState({ deletingId: id });
      const isConfirmed = await notificationStore
        .getState()
        .requestConfirmation({
          title: { key: `change.${kind}.deleteTitle` },
          body:
            label === null
              ? { key: 'change.deleteBody' }
              : { key: 'change.deleteLabelledBody', params: { label } },
          confirmKey: 'common.delete',
          isDestructive: true,
        });
      if (isConfirmed) {
        await applyUndoableChange(
          { deletedIds: [id] },
          { key: `change.${kind}.deleted` }
        );
      }
      overlayStore.setState({ deletingId: undefined });
    }

    return {
      saveItem,
      dropMarker,
      moveItemTo,
      moveItemToCrosshair,
      recordRingCenter,
      confirmAndDelete,
    };
  }, [
    applyUndoableChange,
    generateId,
    itemStore,
    notificationStore,
    overlayStore,
    settingsStore,
    viewportStore,
  ]);
}
