import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useShowsAds } from '@/features/subscription/presentation/subscription-context';

import { useAds } from './ads-context';

/** Mounts the banner only for a known free user, so no one else requests ads. */
export function AdSlot(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { AdBanner } = useAds();
  if (!useShowsAds()) return null;

  return (
    <View role="complementary" aria-label={t('ads.label')} style={styles.slot}>
      <AdBanner />
    </View>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  slot: {
    height: sizes.adBanner,
    width: '100%',
    maxWidth: sizes.pageContent,
    alignSelf: 'center',
    overflow: 'hidden',
  },
}));
