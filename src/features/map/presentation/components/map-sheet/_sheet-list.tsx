import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';

import type { MapSheetProps } from './sheet-props';

interface SheetListProps<Row> extends MapSheetProps<Row> {
  readonly isDraggable: boolean;
  readonly bottomPadding: number;
  readonly onSummaryLayout?: (height: number) => void;
}

/** The default of 21 would render hundreds of rows below a collapsed sheet. */
const RENDERED_SCREEN_COUNT = 3;

type ScrollMethods = Pick<FlatList, 'scrollToOffset'>;

export function SheetList<Row>({
  children,
  details,
  rows = [],
  renderRow,
  onEndReached,
  scrollAnchor,
  isDraggable,
  bottomPadding,
  onSummaryLayout,
}: SheetListProps<Row>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<ScrollMethods | null>(null);

  const heightsRef = useRef({ content: 0, frame: 0 });

  function scrollToAnchor(): void {
    if (scrollAnchor === undefined) return;
    // `scrollToEnd` does nothing in a list without rows.
    const { content, frame } = heightsRef.current;
    const offset = scrollAnchor === 'end' ? Math.max(0, content - frame) : 0;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  const listProps = {
    ref: (list: ScrollMethods | null) => {
      listRef.current = list;
    },
    data: rows,
    renderItem: ({ item, index }: { item: Row; index: number }) =>
      renderRow?.(item, index) ?? null,
    keyExtractor: (_row: Row, index: number) => String(index),
    onEndReached,
    windowSize: RENDERED_SCREEN_COUNT,
    onLayout: (event: LayoutChangeEvent) => {
      heightsRef.current.frame = event.nativeEvent.layout.height;
      scrollToAnchor();
    },
    onContentSizeChange: (_width: number, height: number) => {
      heightsRef.current.content = height;
      scrollToAnchor();
    },
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [
      styles.content,
      details !== undefined && { paddingBottom: bottomPadding },
    ],
    ListHeaderComponent: (
      <>
        <View
          style={[styles.summary, { paddingBottom: bottomPadding }]}
          onLayout={(event) =>
            onSummaryLayout?.(event.nativeEvent.layout.height)
          }
        >
          {children}
        </View>
        {details}
      </>
    ),
  };

  return isDraggable ? (
    <BottomSheetFlatList {...listProps} />
  ) : (
    <FlatList {...listProps} />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg },
  summary: { gap: spacing.sm },
}));
