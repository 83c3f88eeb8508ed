import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { useAds } from './ads-context';

/** Requests an ad when it mounts, so render it only under `useShowsAds()`. */
export function AdSlot(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { AdBanner } = useAds();

  return (
    <View role="complementary" aria-label={t('ads.label')} style={styles.slot}>
      <AdBanner />
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  slot: {
    height: sizes.adBanner,
    overflow: 'hidden',
  },
}));
