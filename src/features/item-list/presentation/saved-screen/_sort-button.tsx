import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppDialog } from '@/core/components/app-dialog';
import { Button } from '@/core/components/button';
import { ListRow } from '@/core/components/list-row';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { SORT_ORDERS } from '../../domain/listing/search-index';
import { useItemListState, useItemListStore } from '../item-list-context';
import { CheckMark } from './_check-mark';
import { TextButton } from './_text-button';

export function SortButton(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const store = useItemListStore();
  const sortOrder = useItemListState((state) => state.sortOrder);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const label = t(`saved.sort.${sortOrder}`);

  return (
    <>
      <TextButton
        icon={ArrowUpDown}
        label={label}
        accessibleName={t('saved.sortName', { order: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title={t('saved.sort')}
          onDismiss={closeDialog}
          actions={
            <Button
              label={t('common.cancel')}
              tone="neutral"
              onPress={closeDialog}
            />
          }
        >
          <View
            role="radiogroup"
            aria-label={t('saved.sort')}
            style={styles.options}
          >
            {SORT_ORDERS.map((order) => (
              <ListRow
                key={order}
                role="radio"
                aria-label={t(`saved.sort.${order}`)}
                aria-checked={order === sortOrder}
                title={t(`saved.sort.${order}`)}
                subtitle={t(`saved.sort.${order}.detail`)}
                trailing={<CheckMark isChecked={order === sortOrder} />}
                onPress={() => {
                  closeDialog();
                  store.setState({ sortOrder: order });
                }}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { marginHorizontal: -spacing.lg },
}));
