import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { ThemedIcon } from '@/core/components/themed-icon';
import { Touchable } from '@/core/components/touchable';
import { createStyles } from '@/core/theme/create-styles';

interface TextButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  /** Defaults to `label`. */
  readonly accessibleName?: string;
  readonly onPress: () => void;
}

/** A toolbar button, small enough for three in a row at 320 dp. */
export function TextButton({
  icon,
  label,
  accessibleName = label,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={useStyles().button}
    >
      <ThemedIcon icon={icon} color="primary" size="iconSmall" />
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
}));
