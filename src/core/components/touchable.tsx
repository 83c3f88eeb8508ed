import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '@/core/theme/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A button that dims while it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const { opacities } = useAppTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        props.disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
