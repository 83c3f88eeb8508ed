import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { AppText } from './app-text';
import { BUTTON_COLORS, type ButtonTone } from './button';
import { Spinner } from './spinner';
import { ThemedIcon } from './themed-icon';
import { Touchable } from './touchable';

interface ActionTileProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: ButtonTone;
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
}

/** A button with its icon above its label. Place it in an `ActionTileRow`. */
export function ActionTile({
  icon,
  label,
  onPress,
  tone = 'surface',
  isBusy,
  isDisabled,
}: ActionTileProps): ReactNode {
  const styles = useStyles();
  const { colors, sizes } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { background, text } = BUTTON_COLORS[tone];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: colors[background],
          flexBasis: sizes.control * fontScale,
        },
      ]}
    >
      {isBusy ? <Spinner /> : <ThemedIcon icon={icon} color={text} />}
      <AppText variant="small" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays tiles out at equal widths, wrapping at large text sizes. */
export function ActionTileRow({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ radii, spacing, sizes }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: sizes.badgeLarge + spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  label: { textAlign: 'center' },
}));
