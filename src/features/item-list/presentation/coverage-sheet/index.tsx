import { Redirect, useIsFocused } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import { type ReactNode, useEffect } from 'react';

import { CardSegment } from '@/core/components/card';
import { IconBadge } from '@/core/components/icon-badge';
import { SectionTitle } from '@/core/components/section-title';
import { useCoreServices } from '@/core/context/core-context';
import { useRowLimit } from '@/core/hooks/use-row-limit';
import { formatCoordinates } from '@/features/map/domain/measurement-format';
import {
  type Circle,
  getItemPosition,
} from '@/features/map/domain/models/map-item';
import { ItemRow } from '@/features/map/presentation/components/item-row';
import {
  MapSheet,
  SheetHeader,
} from '@/features/map/presentation/components/map-sheet';
import {
  useItemState,
  useMapServices,
} from '@/features/map/presentation/map-context';

import { useItemListState } from '../item-list-context';
import { CoverageProgress } from './_coverage-progress';
import { CoverageSummary } from './_coverage-summary';
import { UncoveredCard } from './_uncovered-card';
import { useCameraTarget } from './_use-camera-target';
import { useCircles } from './_use-circles';
import { useCoverage } from './_use-coverage';
import { useMarkersByName } from './_use-markers-by-name';

export function CoverageSheet(): ReactNode {
  const circleIds = useItemListState((state) => state.coverageCircleIds);
  const circles = useCircles(circleIds);
  // Unmounting stops the measurement while another screen is on top.
  if (!useIsFocused() || !circles) return null;
  if (circles.length === 0) return <Redirect href="/" />;
  return <CoverageContent circleIds={circleIds} circles={circles} />;
}

interface CoverageContentProps {
  readonly circleIds: readonly string[];
  readonly circles: readonly Circle[];
}

function CoverageContent({
  circleIds,
  circles,
}: CoverageContentProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const { overlayStore } = useMapServices();
  const markers = useItemState((state) => state.items.getMarkers());
  const state = useCoverage(circles, markers);
  const coverage = state.status === 'ready' ? state.coverage : undefined;

  const cameraTarget = useCameraTarget(circleIds);
  const sortedMarkers = useMarkersByName(coverage?.uncoveredMarkers);
  const { rowLimit, raiseRowLimit } = useRowLimit(sortedMarkers.length);

  const highlightedOutline = coverage?.commonArea?.outline;
  useEffect(() => {
    overlayStore.setState({ highlightedOutline });
    return () => overlayStore.setState({ highlightedOutline: undefined });
  }, [overlayStore, highlightedOutline]);

  return (
    <MapSheet
      label={t('coverage.title')}
      cameraTarget={cameraTarget}
      header={
        <SheetHeader
          badge={<IconBadge icon={Blend} />}
          title={t('coverage.title')}
          subtitle={t('item.circleCount', { count: circles.length })}
        />
      }
      details={
        sortedMarkers.length > 0 ? (
          <SectionTitle>{t('coverage.uncoveredTitle')}</SectionTitle>
        ) : undefined
      }
      rows={sortedMarkers.slice(0, rowLimit)}
      renderRow={(item, index) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === sortedMarkers.length - 1}
        >
          <ItemRow
            item={item}
            subtitle={formatCoordinates(
              getItemPosition(item),
              locale.separators
            )}
          />
        </CardSegment>
      )}
      onEndReached={raiseRowLimit}
    >
      {state.status === 'measuring' ? (
        <CoverageProgress fraction={state.progress} />
      ) : (
        <CoverageSummary circles={circles} coverage={state.coverage} />
      )}
      {coverage && markers.length > 0 && (
        <UncoveredCard
          uncoveredMarkers={coverage.uncoveredMarkers}
          markerCount={markers.length}
        />
      )}
    </MapSheet>
  );
}
