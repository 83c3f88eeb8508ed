import Crosshair from 'lucide-react-native/icons/crosshair';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { ActionTile, ActionTileRow } from '@/core/components/action-tile';
import { useTranslate } from '@/core/i18n/use-translate';
import { useFileActions } from '@/features/import-export/presentation/use-file-actions';

import type { Marker } from '../../../domain/models/map-item';
import { useItemActions } from '../../use-item-actions';
import { LabelDialog } from './_label-dialog';

export function MarkerActions({
  marker,
}: {
  readonly marker: Marker;
}): ReactNode {
  const t = useTranslate();
  const { moveItemToCrosshair } = useItemActions();
  const { shareItem } = useFileActions();
  const [isEditingLabel, setIsEditingLabel] = useState(false);

  return (
    <ActionTileRow>
      <ActionTile
        icon={Pencil}
        label={t('sheet.editLabel')}
        onPress={() => setIsEditingLabel(true)}
      />
      <ActionTile
        icon={Crosshair}
        label={t('sheet.moveHere')}
        onPress={() => moveItemToCrosshair(marker.id)}
      />
      <ActionTile
        icon={Share}
        label={t('sheet.share')}
        onPress={() => shareItem(marker)}
      />
      {isEditingLabel && (
        <LabelDialog marker={marker} onClose={() => setIsEditingLabel(false)} />
      )}
    </ActionTileRow>
  );
}
