import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Point } from '@/core/geo/mercator';
import { playHaptic } from '@/core/haptics/play-haptic';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

/** A touch that moves fewer dp than this is a tap, and changes nothing. */
const DRAG_THRESHOLD = 4;

interface HandleProps {
  readonly kind: 'center' | 'edge';
  readonly point: Point;
  readonly color: string;
  readonly onDrag: (point: Point) => void;
  /** `isCompleted` is false when the system interrupted the touch. */
  readonly onDragEnd: (isCompleted: boolean) => void;
}

export function Handle({
  kind,
  point,
  color,
  onDrag,
  onDragEnd,
}: HandleProps): ReactNode {
  const styles = useStyles();
  const { sizes, durations } = useAppTheme();
  const dragRef = useRef({
    handleStart: point,
    touchStart: point,
    hasMoved: false,
  });

  function endDrag(isCompleted: boolean): void {
    if (!dragRef.current.hasMoved) return;
    dragRef.current.hasMoved = false;
    onDragEnd(isCompleted);
  }

  // A pinch unmounts the handle in mid-drag, and it then gets no release.
  const cancelDrag = useEffectEvent(() => endDrag(false));
  useEffect(() => () => cancelDrag(), []);

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    playHaptic('lift');
    dragRef.current = {
      handleStart: point,
      touchStart: { x: nativeEvent.pageX, y: nativeEvent.pageY },
      hasMoved: false,
    };
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const drag = dragRef.current;
    const offsetX = nativeEvent.pageX - drag.touchStart.x;
    const offsetY = nativeEvent.pageY - drag.touchStart.y;
    drag.hasMoved ||= Math.hypot(offsetX, offsetY) >= DRAG_THRESHOLD;
    if (drag.hasMoved)
      onDrag({
        x: drag.handleStart.x + offsetX,
        y: drag.handleStart.y + offsetY,
      });
  }

  return (
    <View
      testID={`${kind}-handle`}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={() => endDrag(true)}
      onResponderTerminate={() => endDrag(false)}
      style={[
        styles.target,
        {
          left: point.x - sizes.touchTarget / 2,
          top: point.y - sizes.touchTarget / 2,
        },
      ]}
    >
      <Animated.View
        entering={ZoomIn.duration(durations.fade)}
        style={[
          styles.knob,
          kind === 'center'
            ? { backgroundColor: color }
            : { borderColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  knob: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.full,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.onSwatch,
    backgroundColor: colors.onSwatch,
    boxShadow: shadows.raised,
  },
}));
