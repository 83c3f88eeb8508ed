import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo } from 'react';

import { AppDialog } from '@/core/components/app-dialog';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { DialogRows } from '@/core/components/dialog-rows';
import { FieldError } from '@/core/components/field-error';
import { IconBadge } from '@/core/components/icon-badge';
import { ListRow } from '@/core/components/list-row';
import { ProgressBar } from '@/core/components/progress-bar';
import { useTranslate } from '@/core/i18n/use-translate';
import type { MapItem } from '@/features/map/domain/models/map-item';
import { formatItemCounts } from '@/features/map/presentation/item-text';
import { useItemState } from '@/features/map/presentation/map-context';

import { FormatList } from './_format-list';
import { useExport } from './_use-export';

interface ExportDialogProps {
  /** Omit it to export everything, and to offer a backup. */
  readonly items?: readonly MapItem[];
  readonly onClose: () => void;
}

export function ExportDialog({
  items: selectedItems,
  onClose,
}: ExportDialogProps): ReactNode {
  const t = useTranslate();
  const queries = useItemState((state) => state.items);
  const { state, errorKey, startExport, shareFile } = useExport(onClose);
  const items = useMemo(
    () => selectedItems ?? [...queries.getCircles(), ...queries.getMarkers()],
    [selectedItems, queries]
  );
  const circleCount = useMemo(
    () => items.filter((item) => item.kind === 'circle').length,
    [items]
  );
  const markerCount = items.length - circleCount;
  const title = t(
    state.status === 'writing' ? 'export.progress' : 'export.title'
  );

  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={
        <Button
          tone="neutral"
          label={t(state.status === 'split' ? 'common.done' : 'common.cancel')}
          onPress={onClose}
        />
      }
    >
      <AppText color="textSecondary">
        {items.length === 0
          ? t('export.empty')
          : formatItemCounts({ circleCount, markerCount }, t)}
      </AppText>
      {errorKey && <FieldError text={t(errorKey)} />}
      {state.status === 'choosing' && items.length > 0 && (
        <FormatList
          hasBackup={selectedItems === undefined}
          onSelect={(format) => void startExport(items, format)}
        />
      )}
      {state.status === 'writing' && (
        <ProgressBar label={title} fraction={state.fraction} />
      )}
      {state.status === 'split' && (
        <>
          <AppText>{t('export.split', { count: state.files.length })}</AppText>
          <DialogRows>
            {state.files.map((file, index) => (
              <ListRow
                key={file.name}
                title={t('export.sharePart', { number: index + 1 })}
                subtitle={file.name}
                leading={<IconBadge icon={Share} />}
                onPress={() => void shareFile(file)}
              />
            ))}
          </DialogRows>
        </>
      )}
    </AppDialog>
  );
}
