import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

interface SheetHandleProps {
  readonly isExpanded: boolean;
  /** Unset when the sheet has only one height. */
  readonly onPress?: () => void;
}

export function SheetHandle({
  isExpanded,
  onPress,
}: SheetHandleProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const bar = <View style={styles.bar} />;

  if (!onPress) return <View style={[styles.target, styles.inert]}>{bar}</View>;
  return (
    <Touchable
      aria-label={t(isExpanded ? 'common.showLess' : 'common.showMore')}
      onPress={onPress}
      style={styles.target}
    >
      {bar}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: sizes.badgeLarge,
    height: sizes.touchTarget,
    paddingTop: spacing.sm,
  },
  inert: { pointerEvents: 'none' },
  bar: {
    width: sizes.badge,
    height: spacing.xs + sizes.hairline,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
}));
