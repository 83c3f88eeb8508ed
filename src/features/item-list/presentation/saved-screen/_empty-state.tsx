import Download from 'lucide-react-native/icons/download';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { StatusPanel } from '@/core/components/status-panel';
import { useTranslate } from '@/core/i18n/use-translate';
import { useFileActions } from '@/features/import-export/presentation/use-file-actions';

import type { KindFilter } from '../../domain/listing/list-rows';

interface EmptyStateProps {
  readonly hasItems: boolean;
  readonly filter: KindFilter;
}

/** An empty list with no search text. */
export function EmptyState({ hasItems, filter }: EmptyStateProps): ReactNode {
  const t = useTranslate();
  const { startImport } = useFileActions();

  if (hasItems) {
    return (
      <StatusPanel
        icon={ListFilter}
        title={t(`saved.none.${filter}`)}
        body={t('saved.noneBody')}
      />
    );
  }
  return (
    <StatusPanel
      icon={MapPinned}
      title={t('saved.emptyTitle')}
      body={t('saved.emptyBody')}
    >
      <Button
        label={t('saved.emptyImport')}
        icon={Download}
        onPress={startImport}
      />
    </StatusPanel>
  );
}
