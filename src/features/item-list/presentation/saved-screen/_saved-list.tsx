import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import type { LatLng } from '@/core/geo/lat-lng';
import { useRowLimit } from '@/core/hooks/use-row-limit';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import {
  getSectionRows,
  type ListSection,
  type SectionRow,
} from '../../domain/listing/list-rows';
import { SavedRow } from './_saved-row';
import type { Selection } from './_use-selection';

interface SavedListProps {
  readonly sections: readonly ListSection[];
  readonly selection: Selection;
  /** When set, rows show their distance from here. */
  readonly origin?: LatLng;
  /** The list returns to its top when this changes. */
  readonly resetKey: string;
  readonly header: ReactElement;
  readonly emptyState: ReactElement;
}

export function SavedList({
  sections,
  selection: { ids, toggleItem },
  origin,
  resetKey,
  header,
  emptyState,
}: SavedListProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<SectionRow>>(null);
  const { rowLimit, raiseRowLimit } = useRowLimit(
    sections.reduce((count, section) => count + section.items.length, 0),
    resetKey
  );
  const rows = useMemo(
    () => getSectionRows(sections, rowLimit),
    [sections, rowLimit]
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  function renderRow({ item: row }: { item: SectionRow }): ReactElement {
    if (row.type === 'header') {
      const { kind, items } = row.section;
      const title = t(`item.${kind}Count`, { count: items.length });
      return <SectionTitle>{title}</SectionTitle>;
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <SavedRow
          item={row.item}
          origin={origin}
          isSelected={ids?.[row.item.kind].has(row.item.id)}
          onToggle={toggleItem}
        />
      </CardSegment>
    );
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onEndReached={raiseRowLimit}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: spacing.lg + (ids ? 0 : insets.bottom),
        }}
      />
    </View>
  );
}

function getRowKey(row: SectionRow): string {
  return row.type === 'header' ? row.section.kind : row.item.id;
}

function getRowType(row: SectionRow): string {
  return row.type;
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1, marginHorizontal: -spacing.lg },
}));
