import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';

import type { MapSheetProps } from './sheet-props';

interface SheetListProps<Row> extends MapSheetProps<Row> {
  readonly isDraggable: boolean;
  readonly bottomPadding: number;
  readonly onSummaryLayout?: (height: number) => void;
}

type ScrollMethods = Pick<FlatList, 'scrollToEnd' | 'scrollToOffset'>;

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

  function scrollToAnchor(): void {
    if (scrollAnchor === 'start')
      listRef.current?.scrollToOffset({ offset: 0 });
    if (scrollAnchor === 'end') listRef.current?.scrollToEnd();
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
    onLayout: scrollToAnchor,
    onContentSizeChange: scrollToAnchor,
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
