import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';

interface CardProps extends ViewProps {
  /** Leave it off for a card of rows, which pad themselves. */
  readonly isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** One row's share of a card, for virtualised lists. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, sizes }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  separator: { height: sizes.hairline, backgroundColor: colors.separator },
  segment: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
