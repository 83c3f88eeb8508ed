import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { ActionTile, ActionTileRow } from '@/core/components/action-tile';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import { useTranslate } from '@/core/i18n/use-translate';
import { useFileActions } from '@/features/import-export/presentation/use-file-actions';

import type { Circle } from '../../../domain/models/map-item';
import { openRingEditor } from '../../map-navigation';
import { RingBands } from './_ring-bands';

interface CircleDetailsProps {
  readonly circle: Circle;
  readonly insideCount: number;
}

export function CircleDetails({
  circle,
  insideCount,
}: CircleDetailsProps): ReactNode {
  const t = useTranslate();
  const { shareItem, exportMarkersInside } = useFileActions();

  return (
    <>
      <ActionTileRow>
        <ActionTile
          icon={Target}
          label={t('sheet.addRing')}
          onPress={() => openRingEditor(circle)}
        />
        <ActionTile
          icon={Share}
          label={t('sheet.share')}
          onPress={() => shareItem(circle)}
        />
        {insideCount > 0 && (
          <ActionTile
            icon={Table}
            label={t('sheet.exportInside')}
            onPress={() => exportMarkersInside(circle)}
          />
        )}
      </ActionTileRow>
      <RingBands circle={circle} />
      <SectionTitle>{t('sheet.insideTitle')}</SectionTitle>
      {insideCount === 0 && (
        <Card isPadded>
          <AppText variant="subhead" color="textSecondary">
            {t('sheet.noneInside')}
          </AppText>
        </Card>
      )}
    </>
  );
}
