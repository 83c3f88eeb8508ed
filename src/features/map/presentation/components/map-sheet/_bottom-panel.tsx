import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/core/theme/create-styles';
import { useTheme } from '@/core/theme/theme';

import { SheetHandle } from './_sheet-handle';
import { SheetList } from './_sheet-list';
import { type PanelProps, useSheetPresence } from './_use-sheet-presence';

const ESTIMATED_HEIGHT = 360;
const MAX_COLLAPSED_FRACTION = 0.68;
/** A form leaves this much of the map in view, unless it would get too short. */
const FORM_MAP_HEIGHT = 150;
const MIN_FORM_HEIGHT = 300;

export function BottomPanel<Row>(props: PanelProps<Row>): ReactNode {
  const { label, header, details, isForm, isSwipeDisabled, onClose } = props;
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  const isMeasured = headerHeight > 0 && summaryHeight > 0;
  const contentHeight = isMeasured
    ? headerHeight + summaryHeight
    : ESTIMATED_HEIGHT;
  const fullHeight = containerHeight - insets.top - spacing.sm;
  const maxHeight = isForm
    ? Math.max(fullHeight - FORM_MAP_HEIGHT, MIN_FORM_HEIGHT)
    : fullHeight * MAX_COLLAPSED_FRACTION;
  const collapsedHeight = Math.round(
    Math.min(contentHeight, maxHeight, fullHeight)
  );
  // A form's container ends at the top of the keyboard.
  const keyboardHeight =
    isForm && Keyboard.isVisible()
      ? Math.max(0, windowHeight - containerHeight)
      : 0;
  const isExpandable =
    !isForm && (details !== undefined || contentHeight > collapsedHeight + 1);
  const snapPoints = useMemo(
    () => (isExpandable ? [collapsedHeight, fullHeight] : [collapsedHeight]),
    [isExpandable, collapsedHeight, fullHeight]
  );
  useSheetPresence(props, collapsedHeight + keyboardHeight, isMeasured);

  return (
    <View
      style={styles.container}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose={!isSwipeDisabled}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        // The default makes the whole sheet one screen reader element.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        onChange={(index) => setIsExpanded(index > 0)}
        onClose={onClose}
      >
        <View role="region" aria-label={label} style={styles.content}>
          <View
            style={styles.header}
            onLayout={(event) =>
              setHeaderHeight(event.nativeEvent.layout.height)
            }
          >
            <SheetHandle
              isExpanded={isExpanded}
              onPress={
                isExpandable
                  ? () => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)
                  : undefined
              }
            />
            {header}
          </View>
          <SheetList
            {...props}
            isDraggable
            bottomPadding={Math.max(insets.bottom - keyboardHeight, spacing.lg)}
            onSummaryLayout={setSummaryHeight}
          />
        </View>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    content: { flex: 1 },
    header: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.lg + spacing.xs,
      paddingBottom: spacing.md,
    },
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderTopWidth: sizes.hairline,
      borderColor: colors.overlayBorder,
      backgroundColor: colors.background,
      boxShadow: shadows.sheet,
    },
  })
);
