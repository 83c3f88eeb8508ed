import { useEffect, useRef } from 'react';

import { isSamePosition } from '@/core/geo/lat-lng';
import { playHaptic } from '@/core/haptics/play-haptic';
import { goBack } from '@/core/navigation/go-back';
import { useNotifications } from '@/core/notifications/use-notifications';

import {
  type CameraTarget,
  createItemTarget,
} from '../../../domain/camera-targets';
import { updateItem } from '../../../domain/models/item-factory';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { useMapServices } from '../../map-context';
import { openItemSheet, returnToMap } from '../../map-navigation';
import { useItemActions } from '../../use-item-actions';
import type { EditorSubject } from './_use-editor-subject';

interface EditorExit {
  saveCircle(circle: Circle): void;
  /** Closes the editor once the user agrees to lose the draft. */
  confirmDiscard(): Promise<void>;
}

/** On closing, the camera shows the saved circle, or returns to where it was. */
export function useEditorExit(subject: EditorSubject): EditorExit {
  const { itemStore, viewportStore } = useMapServices();
  const { requestConfirmation } = useNotifications();
  const { saveItem, recordRingCenter } = useItemActions();
  const exitTargetRef = useRef<CameraTarget>(() => subject.openingCamera);

  useEffect(
    () => () => viewportStore.getState().requestCamera(exitTargetRef.current),
    [viewportStore]
  );

  function saveCircle(draftCircle: Circle): void {
    const { items } = itemStore.getState();
    const isMoved = !isSamePosition(
      getItemPosition(draftCircle),
      getItemPosition(subject.circle)
    );
    const source = items.getItem(subject.sourceId ?? draftCircle.id);

    // A following circle has moved on since the editor opened.
    const hasLiveCenter = !isMoved && source?.kind === 'circle';
    const circle = updateItem(
      draftCircle,
      hasLiveCenter
        ? { centerLat: source.centerLat, centerLng: source.centerLng }
        : {}
    );
    if (isMoved && subject.mode === 'edit') recordRingCenter(subject.circle);

    playHaptic('confirm');
    saveItem(circle);
    exitTargetRef.current = createItemTarget(
      circle,
      subject.openingCamera.zoom
    );
    if (subject.mode === 'new') {
      returnToMap();
    } else {
      openItemSheet(circle);
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: { key: 'editor.discardTitle' },
      body: { key: 'editor.discardBody' },
      confirmKey: 'editor.discard',
      cancelKey: 'editor.keepEditing',
      isDestructive: true,
    });
    if (isConfirmed) goBack();
  }

  return { saveCircle, confirmDiscard };
}
