import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useTranslate } from '@/core/i18n/use-translate';
import { useNotifications } from '@/core/notifications/use-notifications';
import { ExportDialog } from '@/features/import-export/presentation/components/export-dialog';
import { useFileActions } from '@/features/import-export/presentation/use-file-actions';
import type { MapItem } from '@/features/map/domain/models/map-item';
import { useMapServices } from '@/features/map/presentation/map-context';

import { findSelectedItems } from '../../domain/selected-items';
import type { Selection } from './_use-selection';

interface FileButtonsProps {
  readonly hasItems: boolean;
  readonly selection: Selection;
}

/** Export takes the selection in selection mode, and otherwise everything. */
export function FileButtons({
  hasItems,
  selection: { ids, itemCount, listIds },
}: FileButtonsProps): ReactNode {
  const t = useTranslate();
  const { itemStore } = useMapServices();
  const { runWithProgress } = useNotifications();
  const { startImport } = useFileActions();
  const [request, setRequest] = useState<{ items?: readonly MapItem[] }>();

  async function exportSelection(): Promise<void> {
    const { circles, markers } = await runWithProgress(
      'common.working',
      (onProgress) =>
        findSelectedItems(itemStore.getState().items, listIds(), onProgress)
    );
    setRequest({ items: [...circles, ...markers] });
  }

  return (
    <>
      {!ids && (
        <IconButton
          icon={Download}
          label={t('saved.import')}
          onPress={startImport}
        />
      )}
      <IconButton
        icon={Share}
        label={t('saved.export')}
        isDisabled={ids ? itemCount === 0 : !hasItems}
        onPress={() => (ids ? void exportSelection() : setRequest({}))}
      />
      {request && (
        <ExportDialog
          items={request.items}
          onClose={() => setRequest(undefined)}
        />
      )}
    </>
  );
}
