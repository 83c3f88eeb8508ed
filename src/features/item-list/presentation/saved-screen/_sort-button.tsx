import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';

import { ChoiceDialog } from '@/core/components/choice-dialog';
import { useTranslate } from '@/core/i18n/use-translate';

import { SORT_ORDERS } from '../../domain/listing/search-index';
import { useItemListState, useItemListStore } from '../item-list-context';
import { TextButton } from './_text-button';

export function SortButton(): ReactNode {
  const t = useTranslate();
  const store = useItemListStore();
  const sortOrder = useItemListState((state) => state.sortOrder);
  const [isOpen, setIsOpen] = useState(false);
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
        <ChoiceDialog
          title={t('saved.sort')}
          choices={SORT_ORDERS.map((order) => ({
            value: order,
            title: t(`saved.sort.${order}`),
            subtitle: t(`saved.sort.${order}.detail`),
            accessibleName: t(`saved.sort.${order}`),
          }))}
          value={sortOrder}
          onSelect={(order) => store.setState({ sortOrder: order })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
