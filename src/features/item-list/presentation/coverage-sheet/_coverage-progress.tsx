import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ProgressBar } from '@/core/components/progress-bar';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { returnToMap } from '@/features/map/presentation/map-navigation';

import { AreaCard } from './_area-card';

/** As tall as the result, so that the framed circles stay clear of the sheet. */
export function CoverageProgress({
  fraction,
}: {
  readonly fraction: number;
}): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const value = t('coverage.unknown');
  const note = t('coverage.measuring');

  return (
    <>
      <AreaCard label={t('coverage.union')} value={value} note={note} />
      <AreaCard label={t('coverage.common')} value={value} note={note} />
      <Card style={styles.card}>
        <View style={styles.bar}>
          <ProgressBar label={note} fraction={fraction} />
        </View>
        <Button
          isCompact
          label={t('common.cancel')}
          tone="neutral"
          onPress={returnToMap}
        />
      </Card>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  bar: { flex: 1 },
}));
