import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { getItemPosition } from '../../../domain/models/map-item';
import { getScreenPoint } from '../../../domain/models/viewport';
import { useOverlayState, useViewportState } from '../../map-context';

/** A ring that spreads and fades where an item was dropped or moved to. */
export function PlacementPulse(): ReactNode {
  const styles = useStyles();
  const { durations, sizes } = useAppTheme();
  const item = useOverlayState((state) => state.placedItem);
  const viewport = useViewportState((state) => state.viewport);
  const progress = useSharedValue(1);

  useEffect(() => {
    if (!item) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: durations.pulse }));
  }, [item, progress, durations]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: progress.get() }],
  }));
  if (!item || !viewport) return null;

  const { x, y } = getScreenPoint(viewport, getItemPosition(item));
  const offset = sizes.badgeLarge / 2;
  return (
    <Animated.View
      style={[
        styles.ring,
        { left: x - offset, top: y - offset, borderColor: item.color },
        pulseStyle,
      ]}
    />
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  ring: {
    position: 'absolute',
    width: sizes.badgeLarge,
    height: sizes.badgeLarge,
    borderRadius: radii.full,
    borderWidth: sizes.selectedBorder,
    pointerEvents: 'none',
  },
}));
