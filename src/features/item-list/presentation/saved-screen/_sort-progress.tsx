import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/core/components/progress-bar';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { useItemListState } from '../item-list-context';

/** Fills the gap below the search field, so that the list does not move. */
export function SortProgress(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const progress = useItemListState((state) => state.progress);
  return (
    <View style={styles.gap}>
      {progress !== undefined && (
        <View style={styles.bar}>
          <ProgressBar label={t('saved.sorting')} fraction={progress} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  gap: { height: spacing.md, justifyContent: 'center' },
  bar: { transform: [{ scaleY: 0.5 }] },
}));
