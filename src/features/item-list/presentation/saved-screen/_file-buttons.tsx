import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useTranslate } from '@/core/i18n/use-translate';
import { ExportDialog } from '@/features/import-export/presentation/components/export-dialog';
import { useFileActions } from '@/features/import-export/presentation/use-file-actions';
import type { MapItem } from '@/features/map/domain/models/map-item';

import type { Selection } from './_use-selection';

interface FileButtonsProps {
  readonly hasItems: boolean;
  readonly selection: Selection;
}

/** Export takes the selection in selection mode, and otherwise everything. */
export function FileButtons({
  hasItems,
  selection: { ids, circles, markers, itemCount },
}: FileButtonsProps): ReactNode {
  const t = useTranslate();
  const { startImport } = useFileActions();
  const [request, setRequest] = useState<{ items?: readonly MapItem[] }>();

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
        onPress={() => setRequest({ items: ids && [...circles, ...markers] })}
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
