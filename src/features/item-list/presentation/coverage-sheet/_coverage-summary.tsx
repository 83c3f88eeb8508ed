import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';
import { useCoreServices } from '@/core/context/core-context';
import { getPointBounds, mergeBounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';
import { formatSquareMeters } from '@/features/map/domain/measurement-format';
import type { Circle } from '@/features/map/domain/models/map-item';
import { useViewportState } from '@/features/map/presentation/map-context';
import { useSettings } from '@/features/settings/presentation/settings-context';

import type { Coverage } from '../../domain/coverage/compute-coverage';
import { AreaCard } from './_area-card';

interface CoverageSummaryProps {
  readonly circles: readonly Circle[];
  readonly coverage: Coverage;
}

/** Areas are in the circles' unit, or in the default one if theirs differ. */
export function CoverageSummary({
  circles,
  coverage: { unionSquareMeters, commonArea },
}: CoverageSummaryProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const fitBounds = useViewportState((state) => state.fitBounds);
  const defaultUnit = useSettings((settings) => settings.defaultUnit);
  const firstUnit = circles[0]?.unit ?? defaultUnit;
  const unit = circles.every((circle) => circle.unit === firstUnit)
    ? firstUnit
    : defaultUnit;
  const formatValue = (squareMeters: number): string =>
    formatSquareMeters(squareMeters, unit, locale.separators);

  function zoomToOutline(outline: readonly LatLng[]): void {
    const bounds = mergeBounds(outline.map(getPointBounds));
    if (bounds) fitBounds(bounds);
  }

  return (
    <>
      <AreaCard
        label={t('coverage.union')}
        value={formatValue(unionSquareMeters)}
        note={t('coverage.unionNote')}
      />
      {commonArea ? (
        <AreaCard
          label={t('coverage.common')}
          value={formatValue(commonArea.squareMeters)}
          note={t('coverage.commonNote')}
          action={
            <IconButton
              icon={Scan}
              label={t('coverage.showCommon')}
              appearance="plain"
              color="primary"
              onPress={() => zoomToOutline(commonArea.outline)}
            />
          }
        />
      ) : (
        <AreaCard
          label={t('coverage.common')}
          value={t('coverage.noCommon')}
          note={t('coverage.noCommonNote')}
        />
      )}
    </>
  );
}
