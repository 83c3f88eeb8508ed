import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Fragment, type ReactNode, useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Card, Separator } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { SectionTitle } from '@/core/components/section-title';
import { ThemedIcon } from '@/core/components/themed-icon';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import type { TableSetup } from '../../domain/import/import-plan';
import { chooseColumn } from '../../domain/import/table/choose-column';
import type { TableChoices } from '../../domain/import/table/table';
import { ColumnDialog, getColumnName } from './_column-dialog';

const ROLES = ['lat', 'lng', 'label', 'radius', 'color'] as const;

type ChosenRole = (typeof ROLES)[number];

interface ColumnsCardProps {
  readonly setup: TableSetup;
  readonly onChange: (choices: TableChoices) => void;
}

export function ColumnsCard({
  setup: { table, choices },
  onChange,
}: ColumnsCardProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const [openRole, setOpenRole] = useState<ChosenRole>();

  function renderRow(role: ChosenRole): ReactNode {
    const index = choices.columns[role];
    const isMissing = index === undefined && isRequired(role);
    const title = t(`import.column.${role}`);
    const name = isMissing
      ? t('import.column.choose')
      : getColumnName(table, index, t);
    return (
      <ListRow
        aria-label={t('import.column.name', { title, name })}
        title={title}
        onPress={() => setOpenRole(role)}
        trailing={
          <>
            <AppText
              variant={isMissing ? 'button' : 'body'}
              color={isMissing ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              style={styles.value}
            >
              {name}
            </AppText>
            <ThemedIcon
              icon={ChevronsUpDown}
              color="textSecondary"
              size="iconSmall"
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('import.columns')}</SectionTitle>
      <Card>
        {table.question && (
          <Card isPadded>
            <AppText variant="subhead">
              {t(`import.question.${table.question}`)}
            </AppText>
          </Card>
        )}
        {ROLES.map((role, index) => (
          <Fragment key={role}>
            {(index > 0 || table.question) && <Separator />}
            {renderRow(role)}
          </Fragment>
        ))}
      </Card>
      {openRole && (
        <ColumnDialog
          title={t(`import.column.${openRole}`)}
          table={table}
          value={choices.columns[openRole]}
          isOptional={!isRequired(openRole)}
          onClose={() => setOpenRole(undefined)}
          onSelect={(index) =>
            onChange(chooseColumn(table, choices, openRole, index))
          }
        />
      )}
    </>
  );
}

function isRequired(role: ChosenRole): boolean {
  return role === 'lat' || role === 'lng';
}

const useStyles = createStyles(() => ({ value: { maxWidth: '40%' } }));
