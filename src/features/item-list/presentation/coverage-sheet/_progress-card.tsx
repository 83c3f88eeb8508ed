import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ProgressBar } from '@/core/components/progress-bar';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { returnToMap } from '@/features/map/presentation/map-navigation';

export function ProgressCard({
  fraction,
}: {
  readonly fraction: number;
}): ReactNode {
  const t = useTranslate();
  return (
    <Card isPadded style={useStyles().card}>
      <AppText variant="row">{t('coverage.measuring')}</AppText>
      <ProgressBar label={t('coverage.measuring')} fraction={fraction} />
      <Button label={t('common.cancel')} tone="neutral" onPress={returnToMap} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
}));
