import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { Page } from '@/core/components/page';
import { parseCoordinates } from '@/core/geo/coordinate-text';
import { useTranslate } from '@/core/i18n/use-translate';
import {
  useItemState,
  useViewportState,
} from '@/features/map/presentation/map-context';
import { useSettings } from '@/features/settings/presentation/settings-context';

import type { KindFilter } from '../../domain/listing/list-rows';
import { parseBounds } from '../../domain/listing/parse-bounds';
import { useItemListState } from '../item-list-context';
import { EmptyState } from './_empty-state';
import { FileButtons } from './_file-buttons';
import { ListFilters } from './_list-filters';
import { ListToolbar } from './_list-toolbar';
import { NoMatchState } from './_no-match-state';
import { PositionCard } from './_position-card';
import { SavedList } from './_saved-list';
import { SavedSearchInput } from './_saved-search-input';
import { SelectionBar } from './_selection-bar';
import { SortProgress } from './_sort-progress';
import { useListSections } from './_use-list-sections';
import { useSelection } from './_use-selection';

export function SavedScreen(): ReactNode {
  const t = useTranslate();
  const boundsText = String(useLocalSearchParams().bounds ?? '');
  const bounds = useMemo(() => parseBounds(boundsText), [boundsText]);
  const hasItems = useItemState(
    (state) => state.circleCount + state.markerCount > 0
  );
  const lastCamera = useSettings((settings) => settings.lastCamera);
  const camera = useViewportState((state) => state.viewport?.camera);
  const [origin] = useState(camera ?? lastCamera);
  const sortOrder = useItemListState((state) => state.sortOrder);
  const [filter, setFilter] = useState<KindFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const coordinates = useMemo(() => parseCoordinates(query), [query]);
  const { sections, isLoading } = useListSections({
    query,
    filter,
    bounds,
    origin,
  });
  const selection = useSelection(sections);
  const hasMatches = sections.length > 0;

  function getTitle(): string {
    if (!selection.ids) return t('saved.title');
    if (selection.itemCount === 0) return t('selection.emptyTitle');
    return t('selection.title', { count: selection.itemCount });
  }

  function renderEmptyState(): ReactNode {
    if (isLoading || coordinates.isOk()) return null;
    if (query === '') return <EmptyState hasItems={hasItems} filter={filter} />;
    return (
      <NoMatchState error={coordinates.error} onChangeQuery={setSearchText} />
    );
  }

  return (
    <Page
      title={getTitle()}
      isScrollable={false}
      leadingAction={
        selection.ids && (
          <IconButton
            icon={X}
            label={t('common.done')}
            onPress={selection.endSelection}
          />
        )
      }
      actions={<FileButtons hasItems={hasItems} selection={selection} />}
      footer={selection.ids && <SelectionBar selection={selection} />}
    >
      <SavedSearchInput value={searchText} onChange={setSearchText} />
      <SortProgress />
      <SavedList
        sections={sections}
        selection={selection}
        origin={sortOrder === 'distance' ? origin : undefined}
        resetKey={[query, filter, sortOrder].join()}
        header={
          <>
            {coordinates.isOk() && (
              <PositionCard position={coordinates.value} />
            )}
            {hasItems && (hasMatches || coordinates.isErr()) && (
              <ListFilters
                filter={filter}
                onChangeFilter={setFilter}
                hasBounds={bounds !== undefined}
              />
            )}
            {hasMatches && (
              <ListToolbar sections={sections} selection={selection} />
            )}
          </>
        }
        emptyState={<>{renderEmptyState()}</>}
      />
    </Page>
  );
}
