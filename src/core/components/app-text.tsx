import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/core/theme/palette';
import { useAppTheme } from '@/core/theme/theme';
import type { TextVariant } from '@/core/theme/typography';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { typography, colors } = useAppTheme();
  return (
    <Text
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
