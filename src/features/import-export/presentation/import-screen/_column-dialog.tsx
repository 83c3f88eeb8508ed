import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { AppDialog } from '@/core/components/app-dialog';
import { Button } from '@/core/components/button';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import type { Translate } from '@/core/i18n/translate';
import { useTranslate } from '@/core/i18n/use-translate';

import { getSampleCell } from '../../domain/import/table/choose-column';
import type { Table } from '../../domain/import/table/table';
import { DialogRows } from '../components/dialog-rows';

const MAX_CELL_LENGTH = 60;

interface ColumnDialogProps {
  readonly title: string;
  readonly table: Table;
  readonly value: number | undefined;
  readonly isOptional: boolean;
  readonly onSelect: (index: number | undefined) => void;
  readonly onClose: () => void;
}

/** Lists a table's columns, each with its first value. */
export function ColumnDialog({
  title,
  table,
  value,
  isOptional,
  onSelect,
  onClose,
}: ColumnDialogProps): ReactNode {
  const t = useTranslate();
  const indexes = Array.from(
    { length: table.columnCount },
    (_, index) => index
  );

  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={
        <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
      }
    >
      <DialogRows role="radiogroup" aria-label={title}>
        {(isOptional ? [undefined, ...indexes] : indexes).map((index) => (
          <ListRow
            key={String(index)}
            role="radio"
            aria-checked={index === value}
            title={getColumnName(table, index, t)}
            subtitle={
              index === undefined
                ? undefined
                : getSampleCell(table, index)?.slice(0, MAX_CELL_LENGTH)
            }
            trailing={
              index === value ? <Icon icon={Check} color="primary" /> : null
            }
            onPress={() => onSelect(index)}
          />
        ))}
      </DialogRows>
    </AppDialog>
  );
}

export function getColumnName(
  table: Table,
  index: number | undefined,
  t: Translate
): string {
  if (index === undefined) return t('import.column.none');
  return (
    table.header[index]?.trim().slice(0, MAX_CELL_LENGTH) ||
    t('import.column.number', { number: index + 1 })
  );
}
