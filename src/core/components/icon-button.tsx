import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';
import type { ColorName } from '@/core/theme/palette';

import { ThemedIcon } from './themed-icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  /** `surface` is a full-size disc, `subtle` a small grey one. */
  readonly appearance?: 'surface' | 'subtle' | 'plain';
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  appearance = 'surface',
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.target}
    >
      <View style={[styles.disc, styles[appearance]]}>
        <ThemedIcon
          icon={icon}
          color={color}
          size={appearance === 'subtle' ? 'iconSmall' : 'icon'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, radii }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    backgroundColor: colors.surface,
  },
  subtle: {
    width: sizes.badgeSmall,
    height: sizes.badgeSmall,
    backgroundColor: colors.fill,
  },
  plain: {},
}));
