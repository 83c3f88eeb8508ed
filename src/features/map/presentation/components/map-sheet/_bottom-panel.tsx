import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSize } from '@/core/theme/app-size';
import { useAppTheme } from '@/core/theme/theme';

import { SheetHandle } from './_sheet-handle';
import { SheetList } from './_sheet-list';
import { type PanelProps, useSheetPresence } from './_use-sheet-presence';
import { useSheetStyles } from './_use-sheet-styles';

const DRAG_START_RANGE: [number, number] = [-8, 8];
const ESTIMATED_HEIGHT = 360;
const MAX_COLLAPSED_FRACTION = 0.68;

export function BottomPanel<Row>(props: PanelProps<Row>): ReactNode {
  const { label, header, details, onClose } = props;
  const sheetStyles = useSheetStyles();
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const appHeight = useAppSize().height;
  const [containerHeight, setContainerHeight] = useState(appHeight);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  const isMeasured = headerHeight > 0 && summaryHeight > 0;
  const contentHeight = isMeasured
    ? headerHeight + summaryHeight
    : ESTIMATED_HEIGHT;
  const fullHeight = containerHeight - insets.top - spacing.sm;
  const collapsedHeight = Math.round(
    Math.min(contentHeight, fullHeight * MAX_COLLAPSED_FRACTION)
  );
  const isExpandable =
    details !== undefined || contentHeight > collapsedHeight + 1;
  const snapPoints = useMemo(
    () => (isExpandable ? [collapsedHeight, fullHeight] : [collapsedHeight]),
    [isExpandable, collapsedHeight, fullHeight]
  );
  useSheetPresence(props, collapsedHeight, isMeasured);

  return (
    <View
      style={styles.container}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enablePanDownToClose
        // A sideways drag belongs to the circle switcher.
        activeOffsetY={DRAG_START_RANGE}
        failOffsetX={DRAG_START_RANGE}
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
            style={sheetStyles.header}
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
            bottomPadding={Math.max(insets.bottom, spacing.lg)}
            onSummaryLayout={setSummaryHeight}
          />
        </View>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useSheetStyles().background]} />;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  content: { flex: 1 },
});
