import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedIcon } from '@/core/components/themed-icon';
import { Touchable } from '@/core/components/touchable';
import { playHaptic } from '@/core/haptics/play-haptic';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import {
  SWATCH_COLORS,
  SWATCH_NAMES,
  type SwatchColor,
} from '../../domain/models/swatch';
import { getDisplayColor } from '../get-display-color';

interface SwatchPickerProps {
  readonly value: SwatchColor | undefined;
  readonly onChange: (color: SwatchColor) => void;
  /** The accessible name of the group. Defaults to "Colour". */
  readonly label?: string;
}

export function SwatchPicker({
  value,
  onChange,
  label,
}: SwatchPickerProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { isDark } = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label ?? t('swatch.group')}
      style={styles.grid}
    >
      {SWATCH_NAMES.map((name) => {
        const color = SWATCH_COLORS[name];
        const isSelected = color === value;
        const borderColor = getDisplayColor(color, isDark);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`swatch.${name}`)}
            aria-checked={isSelected}
            style={styles.cell}
            onPress={() => {
              playHaptic('select');
              onChange(color);
            }}
          >
            <View style={[styles.ring, isSelected && { borderColor }]}>
              <View
                style={[styles.swatch, { backgroundColor: color, borderColor }]}
              >
                {isSelected && (
                  <ThemedIcon icon={Check} color="onSwatch" size="iconSmall" />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
  cell: {
    width: '16.66%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
  swatch: {
    width: sizes.swatch,
    height: sizes.swatch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
  },
}));
