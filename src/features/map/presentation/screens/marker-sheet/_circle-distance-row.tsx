import type { ReactNode } from 'react';

import { useCoreServices } from '@/core/context/core-context';
import { getDistanceMeters } from '@/core/geo/sphere';

import {
  formatDistance,
  formatRadius,
} from '../../../domain/measurement-format';
import {
  type Circle,
  getItemPosition,
  type Marker,
} from '../../../domain/models/map-item';
import { convertRadiusToMeters } from '../../../domain/models/radius';
import { ItemRow } from '../../components/item-row';

interface CircleDistanceRowProps {
  readonly circle: Circle;
  readonly marker: Marker;
  readonly isCovering: boolean;
}

/** Gives the distance to a covering circle's centre, or else to its edge. */
export function CircleDistanceRow({
  circle,
  marker,
  isCovering,
}: CircleDistanceRowProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const centerMeters = getDistanceMeters(getItemPosition(circle), marker);
  const meters = isCovering
    ? centerMeters
    : centerMeters - convertRadiusToMeters(circle);

  return (
    <ItemRow
      item={circle}
      subtitle={t(isCovering ? 'sheet.fromCenter' : 'sheet.outside', {
        radius: formatRadius(circle, locale.separators),
        distance: formatDistance(meters, circle.unit, locale.separators),
      })}
    />
  );
}
