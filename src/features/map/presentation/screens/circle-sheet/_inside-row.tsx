import type { ReactNode } from 'react';

import { useCoreServices } from '@/core/context/core-context';
import { getBearingDegrees } from '@/core/geo/sphere';

import type { MarkerDistance } from '../../../domain/circle-contents';
import { formatDistance } from '../../../domain/measurement-format';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { ItemRow } from '../../components/item-row';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

interface InsideRowProps extends MarkerDistance {
  readonly circle: Circle;
}

export function InsideRow({
  circle,
  marker,
  distanceMeters,
}: InsideRowProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  if (distanceMeters === 0)
    return <ItemRow item={marker} subtitle={t('sheet.atCenter')} />;

  const bearing = getBearingDegrees(getItemPosition(circle), marker);
  const compassPoint = COMPASS_POINTS[Math.round(bearing / 45)] ?? 'north';
  return (
    <ItemRow
      item={marker}
      subtitle={t('sheet.distanceAndBearing', {
        distance: formatDistance(
          distanceMeters,
          circle.unit,
          locale.separators
        ),
        direction: t(`compass.${compassPoint}`),
        degrees: Math.round(bearing) % 360,
      })}
    />
  );
}
