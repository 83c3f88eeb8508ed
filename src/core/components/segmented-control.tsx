import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { playHaptic } from '@/core/haptics/play-haptic';
import { createStyles } from '@/core/theme/create-styles';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly { value: Value; label: string }[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          style={styles.target}
          onPress={() => {
            playHaptic('select');
            onChange(option.value);
          }}
        >
          <View
            style={[styles.segment, option.value === value && styles.selected]}
          >
            <AppText variant="label" style={styles.label}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(
  ({ colors, radii, spacing, sizes, shadows }) => ({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.field,
      backgroundColor: colors.fill,
    },
    target: {
      flexGrow: 1,
      minWidth: sizes.control,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.xs,
    },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.xxs,
      borderRadius: radii.small,
    },
    selected: {
      backgroundColor: colors.raisedSurface,
      boxShadow: shadows.raised,
    },
    label: { textAlign: 'center' },
  })
);
