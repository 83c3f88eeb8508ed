import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';

interface ProgressBarProps {
  readonly label: string;
  /** From 0 to 1. */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: {
    alignSelf: 'stretch',
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary },
}));
