import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/core/theme/create-styles';
import { AdSlot } from '@/features/ads/presentation/ad-slot';
import { useShowsAds } from '@/features/subscription/presentation/subscription-context';

interface AdBarProps {
  readonly left: number;
  /** A covered banner stays mounted, so that editing sends no request. */
  readonly isCovered: boolean;
}

export function AdBar({ left, isCovered }: AdBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!useShowsAds()) return null;

  return (
    <View
      style={[
        styles.bar,
        { left, paddingBottom: insets.bottom },
        isCovered && styles.covered,
      ]}
    >
      <View style={styles.content}>
        <AdSlot />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes }) => ({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  covered: { display: 'none' },
  content: { width: '100%', maxWidth: sizes.pageContent },
}));
