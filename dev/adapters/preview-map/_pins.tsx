import { getPinSvg, PIN_SIZE, SELECTED_PIN_SCALE } from '@assets/artwork';
import type { CSSProperties, ReactNode } from 'react';

import { useTranslate } from '@/core/i18n/use-translate';
import { useAppTheme } from '@/core/theme/theme';
import { ClusterBadge } from '@/features/map/data/google-map-view/cluster-badge';
import type { MapAdapterProps } from '@/features/map/domain/map-view';
import {
  getScreenPoint,
  type Viewport,
} from '@/features/map/domain/models/viewport';

import type { MarkerDrag } from './use-gestures';

const BUTTON_STYLE: CSSProperties = {
  position: 'absolute',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};

interface PinsProps {
  readonly viewport: Viewport;
  readonly drag?: MarkerDrag;
  readonly mapProps: MapAdapterProps;
}

export function Pins({ viewport, drag, mapProps }: PinsProps): ReactNode {
  const t = useTranslate();
  const { sizes } = useAppTheme();

  const clusters = mapProps.clusters.map((cluster) => {
    const { x, y } = getScreenPoint(viewport, cluster.position);
    return (
      <button
        key={cluster.id}
        data-testid="cluster"
        aria-label={t('map.cluster', { count: cluster.itemCount })}
        onClick={() => mapProps.onClusterPress(cluster)}
        style={{ ...BUTTON_STYLE, left: x, top: y, translate: '-50% -50%' }}
      >
        <ClusterBadge itemCount={cluster.itemCount} />
      </button>
    );
  });

  const markers = mapProps.markers.map((marker) => {
    const isLifted = drag?.marker.id === marker.id;
    const isLarge = isLifted || marker.id === mapProps.selectedMarkerId;
    const scale = isLarge ? SELECTED_PIN_SCALE : 1;
    const { x, y } = getScreenPoint(
      viewport,
      isLifted ? drag.position : marker
    );
    const image = encodeURIComponent(getPinSvg(marker.color));
    return (
      <button
        key={marker.id}
        data-testid="marker"
        data-marker-id={marker.id}
        data-color={marker.color}
        data-lat={marker.lat}
        data-lng={marker.lng}
        data-lifted={isLifted}
        aria-label={mapProps.getMarkerName(marker)}
        onClick={() => mapProps.onMarkerPress(marker.id)}
        style={{
          ...BUTTON_STYLE,
          left: x,
          top: y,
          width: sizes.touchTarget,
          height: Math.max(sizes.touchTarget, PIN_SIZE.height * scale),
          translate: '-50% -100%',
          zIndex: isLarge ? 1 : 0,
          background: `url("data:image/svg+xml,${image}") bottom / ${PIN_SIZE.width * scale}px no-repeat`,
          filter: isLifted ? 'drop-shadow(0 6px 4px #00000059)' : undefined,
        }}
      />
    );
  });

  return [...clusters, ...markers];
}
