import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { useTranslate } from '@/core/i18n/use-translate';

import type { MapItem } from '../../domain/models/map-item';
import { getSwatchName } from '../../domain/models/swatch';
import { getItemTitle } from '../item-text';
import { openItemSheet } from '../map-navigation';
import { ItemBadge } from './item-badge';

interface ItemRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'title' | 'leading'
> {
  readonly item: MapItem;
  readonly subtitle: string;
}

/** A list row for an item. By default, a press shows the item on the map. */
export function ItemRow({ item, ...rowProps }: ItemRowProps): ReactNode {
  const t = useTranslate();
  const title = getItemTitle(item, t);
  const colorName = t(`swatch.${getSwatchName(item.color)}`);

  return (
    <ListRow
      title={title}
      aria-label={[title, rowProps.subtitle, colorName].join(', ')}
      leading={<ItemBadge item={item} />}
      onPress={() => openItemSheet(item)}
      {...rowProps}
    />
  );
}
