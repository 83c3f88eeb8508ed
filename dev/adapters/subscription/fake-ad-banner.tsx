import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { createStyles } from '@/core/theme/create-styles';
import { AdMark } from '@/features/ads/presentation/ad-mark';

/** Fills the whole slot, to show its bounds, and makes no request. */
export function FakeAdBanner(): ReactNode {
  return (
    <View style={useStyles().banner}>
      <AdMark />
      <AppText variant="label" numberOfLines={1}>
        Test banner
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
}));
