import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverlaySurface } from '@/core/components/overlay-surface';
import { Spinner } from '@/core/components/spinner';
import { ThemedIcon } from '@/core/components/themed-icon';
import { Touchable } from '@/core/components/touchable';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

interface MapControl {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly isActive?: boolean;
  readonly isBusy?: boolean;
}

/** A column of icon buttons on one translucent surface. */
export function ControlGroup({
  controls,
}: {
  readonly controls: readonly MapControl[];
}): ReactNode {
  const styles = useStyles();
  const { radii } = useAppTheme();

  return (
    <OverlaySurface cornerRadius={radii.control} style={styles.group}>
      {controls.map(({ icon, label, onPress, isActive, isBusy }, index) => (
        <View key={label}>
          {index > 0 && <View style={styles.separator} />}
          <Touchable
            aria-label={label}
            aria-busy={isBusy}

            onPress={onPress}
            style={styles.button}
          >
            {isBusy ? (
              <Spinner />
            ) : (
              <ThemedIcon
                icon={icon}
                size="iconLarge"
                color={isActive ? 'primary' : 'text'}
              />
            )}
          </Touchable>
        </View>
      ))}
    </OverlaySurface>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  group: { width: sizes.control },
  button: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  separator: {
    height: sizes.hairline,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.separator,
  },
}));
