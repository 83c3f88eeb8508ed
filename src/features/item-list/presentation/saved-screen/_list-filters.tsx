import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { SegmentedControl } from '@/core/components/segmented-control';
import { ThemedIcon } from '@/core/components/themed-icon';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import type { KindFilter } from '../../domain/listing/list-rows';

const FILTERS = ['all', 'circle', 'marker'] as const;

interface ListFiltersProps {
  readonly filter: KindFilter;
  readonly onChangeFilter: (filter: KindFilter) => void;
  readonly hasBounds: boolean;
}

export function ListFilters({
  filter,
  onChangeFilter,
  hasBounds,
}: ListFiltersProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <>
      {hasBounds && (
        <Card style={styles.boundsNotice}>
          <ListRow
            title={t('saved.oneSpot')}
            subtitle={t('saved.listEverything')}
            trailing={<ThemedIcon icon={X} color="textSecondary" />}
            onPress={() => router.setParams({ bounds: undefined })}
          />
        </Card>
      )}
      <SegmentedControl
        label={t('saved.filter')}
        options={FILTERS.map((value) => ({
          value,
          label: t(`saved.filter.${value}`),
        }))}
        value={filter}
        onChange={onChangeFilter}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  boundsNotice: { marginBottom: spacing.sm },
}));
