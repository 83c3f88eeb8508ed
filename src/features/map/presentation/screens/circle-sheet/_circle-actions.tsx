import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionTile, ActionTileRow } from '@/core/components/action-tile';
import { useTranslate } from '@/core/i18n/use-translate';
import { useLocationState } from '@/features/location/presentation/location-context';

import { createItemTarget } from '../../../domain/camera-targets';
import { moveCircle } from '../../../domain/models/item-factory';
import type { Circle } from '../../../domain/models/map-item';
import { useViewportState } from '../../map-context';
import { openCircleEditor } from '../../map-navigation';
import { useItemActions } from '../../use-item-actions';

export function CircleActions({
  circle,
}: {
  readonly circle: Circle;
}): ReactNode {
  const t = useTranslate();
  const { moveItemTo, moveItemToCrosshair, confirmAndDelete } =
    useItemActions();
  const requestCamera = useViewportState((state) => state.requestCamera);
  const requestPosition = useLocationState((state) => state.requestPosition);
  const isLocating = useLocationState((state) => state.isLocating);

  async function moveToUser(): Promise<void> {
    const position = await requestPosition();
    if (position && moveItemTo(circle.id, position)) {
      requestCamera(createItemTarget(moveCircle(circle, position)));
    }
  }

  return (
    <ActionTileRow>
      <ActionTile
        icon={Pencil}
        label={t('sheet.edit')}
        tone="primary"
        onPress={() => openCircleEditor(circle)}
      />
      <ActionTile
        icon={Crosshair}
        label={t('sheet.moveHere')}
        onPress={() => moveItemToCrosshair(circle.id)}
      />
      <ActionTile
        icon={LocateFixed}
        label={t('sheet.moveToLocation')}
        isBusy={isLocating}
        onPress={() => void moveToUser()}
      />
      <ActionTile
        icon={Trash}
        label={t('common.delete')}
        tone="danger"
        onPress={() => void confirmAndDelete(circle)}
      />
    </ActionTileRow>
  );
}
