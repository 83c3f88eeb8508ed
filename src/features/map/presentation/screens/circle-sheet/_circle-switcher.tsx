import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useCoreServices } from '@/core/context/core-context';
import type { LatLng } from '@/core/geo/lat-lng';
import { playHaptic } from '@/core/haptics/play-haptic';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { findRelatedCircles } from '../../../domain/circle-contents';
import { formatRadius } from '../../../domain/measurement-format';
import type { Circle } from '../../../domain/models/map-item';
import { getDisplayColor } from '../../get-display-color';
import { useItemState } from '../../map-context';
import { openItemSheet } from '../../map-navigation';

interface CircleSwitcherProps {
  readonly circle: Circle;
  readonly tapPosition?: LatLng;
}

/** Switches between circles that share a centre or lie under the same tap. */
export function CircleSwitcher({
  circle,
  tapPosition,
}: CircleSwitcherProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();
  const { isDark } = useAppTheme();
  const items = useItemState((state) => state.items);
  const circles = findRelatedCircles(items, circle, tapPosition);
  if (circles.length < 2) return null;

  return (
    <View
      role="radiogroup"
      aria-label={t('sheet.circlesHere')}
      style={styles.strip}
    >
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={circles}
        extraData={circle.id}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => {
          const radius = formatRadius(item, locale.separators);
          const label =
            item.label === null
              ? radius
              : t('sheet.labelledRadius', { label: item.label, radius });
          const isSelected = item.id === circle.id;
          return (
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              style={[styles.chip, isSelected && styles.selectedChip]}
              onPress={() => {
                playHaptic('select');
                openItemSheet(item, tapPosition);
              }}
            >
              <View
                style={[
                  styles.dot,
                  { backgroundColor: getDisplayColor(item.color, isDark) },
                ]}
              />
              <AppText variant="label" color={isSelected ? 'primary' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
}));
