import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSize } from '@/core/theme/app-size';
import { useAppTheme } from '@/core/theme/theme';

import { SheetHandle } from './_sheet-handle';
import { SheetList } from './_sheet-list';
import { type PanelProps, useSheetPresence } from './_use-sheet-presence';
import { useSheetStyles } from './_use-sheet-styles';

/** The form leaves this much of the map in view, unless it would get too short. */
const VISIBLE_MAP_HEIGHT = 150;
const MIN_HEIGHT = 300;
const SWIPE_START_DISTANCE = 8;
const SWIPE_CLOSE_DISTANCE = 100;

/**
 * A sheet that plain layout keeps at the bottom of its parent. The draggable
 * sheet loses its position when the keyboard resizes its parent.
 */
export function FormPanel<Row>(props: PanelProps<Row>): ReactNode {
  const sheetStyles = useSheetStyles();
  const { spacing, springs } = useAppTheme();
  const insets = useSafeAreaInsets();
  const appHeight = useAppSize().height;
  const [parentHeight, setParentHeight] = useState(appHeight);
  const [panelHeight, setPanelHeight] = useState(0);
  const offsetY = useSharedValue(appHeight);

  const keyboardHeight = Math.max(0, appHeight - parentHeight);
  const maxHeight = Math.max(
    parentHeight - insets.top - VISIBLE_MAP_HEIGHT,
    MIN_HEIGHT
  );
  useSheetPresence(
    props,
    Math.round((panelHeight || MIN_HEIGHT) + keyboardHeight),
    panelHeight > 0
  );

  useEffect(
    () => offsetY.set(withSpring(0, springs.sheet)),
    [offsetY, springs]
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SWIPE_START_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withSpring(0, springs.sheet));
      if (translationY > SWIPE_CLOSE_DISTANCE) props.onClose();
    });

  return (
    <View
      style={[styles.parent, { paddingTop: insets.top }]}
      onLayout={(event) => setParentHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View
        role="region"
        aria-label={props.label}
        style={[
          sheetStyles.background,
          styles.panel,
          { maxHeight },
          offsetStyle,
        ]}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <GestureDetector gesture={swipe}>
          <View style={sheetStyles.header}>
            <SheetHandle isExpanded={false} />
            {props.header}
          </View>
        </GestureDetector>
        <SheetList
          {...props}
          isDraggable={false}
          bottomPadding={Math.max(insets.bottom - keyboardHeight, spacing.lg)}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  parent: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { flexShrink: 1 },
});
