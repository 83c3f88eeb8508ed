import type { ReactNode } from 'react';

import { ChoiceDialog } from '@/core/components/choice-dialog';
import type { Translate } from '@/core/i18n/translate';
import { useTranslate } from '@/core/i18n/use-translate';

import { getSampleCell } from '../../domain/import/table/choose-column';
import type { Table } from '../../domain/import/table/table';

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
  table,
  isOptional,
  ...dialogProps
}: ColumnDialogProps): ReactNode {
  const t = useTranslate();
  const indexes = Array.from(
    { length: table.columnCount },
    (_, index) => index
  );
  const choices = (isOptional ? [undefined, ...indexes] : indexes).map(
    (index) => ({
      value: index,
      title: getColumnName(table, index, t),
      subtitle:
        index === undefined
          ? undefined
          : getSampleCell(table, index)?.slice(0, MAX_CELL_LENGTH),
    })
  );

  return <ChoiceDialog choices={choices} {...dialogProps} />;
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
