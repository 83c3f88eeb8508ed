import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { Card, Separator } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { useCoreServices } from '@/core/context/core-context';
import { createStyles } from '@/core/theme/create-styles';
import {
  formatCoordinates,
  formatRadius,
} from '@/features/map/domain/measurement-format';
import {
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { ItemBadge } from '@/features/map/presentation/components/item-badge';
import { getItemTitle } from '@/features/map/presentation/item-text';

const SAMPLE_ITEM_COUNT = 3;

interface SummaryCardProps {
  readonly summary: string;
  /** Unset for a link. */
  readonly fileName?: string;
  readonly items: readonly MapItem[];
  /** Also counts the circles that are drawn around markers. */
  readonly itemCount: number;
  readonly skippedCount: number;
}

/** The counts, and the first items, so that a misread shows before saving. */
export function SummaryCard({
  summary,
  fileName,
  items,
  itemCount,
  skippedCount,
}: SummaryCardProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();
  const sampleItems = items.slice(0, SAMPLE_ITEM_COUNT);
  useAnnouncement(summary);

  function describeItem(item: MapItem): string {
    const position = formatCoordinates(
      getItemPosition(item),
      locale.separators
    );
    if (item.kind === 'marker') return position;
    const radius = formatRadius(item, locale.separators);
    return t('import.circleDetail', { radius, position });
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="figure">
          {summary}
        </AppText>
        <AppText variant="subhead" color="textSecondary">
          {fileName ?? t('import.fromLink')}
        </AppText>
        {skippedCount > 0 && (
          <AppText variant="subhead" color="danger">
            {t('import.skippedCount', { count: skippedCount })}
          </AppText>
        )}
      </View>
      {sampleItems.map((item) => (
        <Fragment key={item.id}>
          <Separator />
          <ListRow
            title={getItemTitle(item, t)}
            subtitle={describeItem(item)}
            leading={<ItemBadge item={item} />}
          />
        </Fragment>
      ))}
      {itemCount > sampleItems.length && (
        <>
          <Separator />
          <AppText variant="caption" color="textSecondary" style={styles.more}>
            {t('import.moreItems', { count: itemCount - sampleItems.length })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.xxs, padding: spacing.lg },
  more: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
