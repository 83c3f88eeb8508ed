import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { createStyles } from '@/core/theme/create-styles';
import type { ColorName } from '@/core/theme/palette';
import { useAppTheme } from '@/core/theme/theme';

import { Spinner } from './spinner';

export const BUTTON_COLORS = {
  primary: { background: 'primary', text: 'onPrimary' },
  tonal: { background: 'primaryTint', text: 'primary' },
  surface: { background: 'surface', text: 'primary' },
  danger: { background: 'dangerTint', text: 'danger' },
  neutral: { background: 'fill', text: 'text' },
} as const satisfies Record<string, { background: ColorName; text: ColorName }>;

export type ButtonTone = keyof typeof BUTTON_COLORS;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** `plain` has no background. */
  readonly tone?: ButtonTone | 'plain';
  /** A 44 dp pill, where the default is a 54 dp block. */
  readonly isCompact?: boolean;
  readonly icon?: LucideIcon;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  isCompact = false,
  icon: Glyph,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors, sizes, radii } = useAppTheme();
  const styles = useStyles();
  const colorNames = tone === 'plain' ? undefined : BUTTON_COLORS[tone];

  // Paper's own `loading` spinner has no accessible name.
  function renderIcon({ color }: { color: string }): ReactNode {
    if (isBusy) return <Spinner color={color} />;
    return Glyph && <Glyph color={color} size={sizes.icon} aria-hidden />;
  }

  return (
    <PaperButton
      mode={colorNames ? 'contained' : 'text'}
      accessibilityLabel={label}
      buttonColor={colorNames && colors[colorNames.background]}
      textColor={colors[colorNames?.text ?? 'primary']}
      icon={isBusy || Glyph ? renderIcon : undefined}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[{ borderRadius: isCompact ? radii.full : radii.card }, style]}
      contentStyle={{ minHeight: isCompact ? sizes.touchTarget : sizes.button }}
      labelStyle={[styles.label, (Glyph || isBusy) && styles.labelAfterIcon]}
    >
      {label}
    </PaperButton>
  );
}

const useStyles = createStyles(({ typography, spacing }) => ({
  label: { ...typography.button, marginHorizontal: spacing.lg, flexShrink: 1 },
  labelAfterIcon: { marginLeft: spacing.xl },
}));
