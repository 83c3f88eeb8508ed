import type { ReactNode } from 'react';

import { getCircleOutline } from '@/core/geo/circle-outline';
import type { LatLng } from '@/core/geo/lat-lng';
import { getMetersPerDp } from '@/core/geo/mercator';
import { useAppTheme } from '@/core/theme/theme';
import type {
  AreaOverlay,
  CircleOverlay,
} from '@/features/map/domain/map-view';
import {
  getScreenPoint,
  type Viewport,
} from '@/features/map/domain/models/viewport';

import { createRingTracer, projectRing } from './ring-projection';

interface ShapesProps {
  readonly viewport: Viewport;
  readonly circles: readonly CircleOverlay[];
  readonly highlightedArea?: AreaOverlay;
  readonly userPosition?: LatLng;
}

export function Shapes({
  viewport,
  circles,
  highlightedArea,
  userPosition,
}: ShapesProps): ReactNode {
  const { colors, sizes } = useAppTheme();
  const traceRing = createRingTracer(viewport);
  const userPoint = userPosition && getScreenPoint(viewport, userPosition);

  function traceCircle({ center, radiusMeters }: CircleOverlay): string {
    const radius =
      radiusMeters / getMetersPerDp(center.lat, viewport.camera.zoom);
    const vertexCount = Math.min(720, 16 + Math.ceil(6 * Math.sqrt(radius)));
    return traceRing(
      projectRing(getCircleOutline(center, radiusMeters, vertexCount))
    );
  }

  return (
    <svg aria-hidden {...viewport.size} style={{ position: 'absolute' }}>
      {[...circles]
        .sort((first, second) => first.zIndex - second.zIndex)
        .map((circle) => (
          <path
            key={circle.id}
            data-testid="circle"
            data-lat={circle.center.lat}
            data-lng={circle.center.lng}
            data-radius-meters={circle.radiusMeters}
            d={traceCircle(circle)}
            stroke={circle.strokeColor}
            strokeWidth={circle.strokeWidth}
            fill={circle.fillColor}
          />
        ))}
      {highlightedArea && (
        <path
          data-testid="highlighted-area"
          d={traceRing(projectRing(highlightedArea.outline))}
          stroke={highlightedArea.strokeColor}
          strokeWidth={sizes.border}
          fill={highlightedArea.fillColor}
        />
      )}
      {userPoint && (
        <g
          data-testid="user-location"
          transform={`translate(${userPoint.x} ${userPoint.y})`}
          fill={colors.userLocation}
        >
          <circle r={17} opacity={0.2} />
          <circle r={7.5} stroke={colors.onSwatch} strokeWidth={3} />
        </g>
      )}
    </svg>
  );
}
