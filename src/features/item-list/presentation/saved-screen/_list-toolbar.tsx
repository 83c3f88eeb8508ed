import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/core/i18n/use-translate';
import { useNotifications } from '@/core/notifications/use-notifications';
import { createStyles } from '@/core/theme/create-styles';
import { findItemBounds } from '@/features/map/domain/find-item-bounds';
import { useMapServices } from '@/features/map/presentation/map-context';
import { returnToMap } from '@/features/map/presentation/map-navigation';

import {
  getSectionItems,
  type ListSection,
} from '../../domain/listing/list-rows';
import { SortButton } from './_sort-button';
import { TextButton } from './_text-button';
import type { Selection } from './_use-selection';

interface ListToolbarProps {
  readonly sections: readonly ListSection[];
  readonly selection: Selection;
}

export function ListToolbar({
  sections,
  selection,
}: ListToolbarProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { viewportStore } = useMapServices();
  const { runWithProgress } = useNotifications();

  async function showAllOnMap(): Promise<void> {
    const bounds = await runWithProgress('common.working', (onProgress) =>
      findItemBounds(getSectionItems(sections), onProgress)
    );
    if (bounds) viewportStore.getState().fitBounds(bounds);
    returnToMap();
  }

  return (
    <View style={styles.toolbar}>
      <SortButton />
      {selection.ids ? (
        <TextButton
          icon={CheckCheck}
          label={t(
            selection.hasAllMatches
              ? 'selection.deselectAll'
              : 'selection.selectAll'
          )}
          onPress={() => void selection.toggleAllMatches()}
        />
      ) : (
        <>
          <TextButton
            icon={Scan}
            label={t('saved.showAll')}
            onPress={() => void showAllOnMap()}
          />
          <TextButton
            icon={CircleCheck}
            label={t('selection.start')}
            onPress={selection.startSelection}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
