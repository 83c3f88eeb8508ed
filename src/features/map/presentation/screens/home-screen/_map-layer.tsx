import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useTranslate } from '@/core/i18n/use-translate';
import { applyOpacity } from '@/core/theme/apply-opacity';
import { useAppTheme } from '@/core/theme/theme';
import { useLocationState } from '@/features/location/presentation/location-context';
import {
  useSettings,
  useSettingsStore,
} from '@/features/settings/presentation/settings-context';

import type { Marker } from '../../../domain/models/map-item';
import { getSwatchName } from '../../../domain/models/swatch';
import type { MapLayout } from '../../../domain/models/viewport';
import type { VisibleItems } from '../../../domain/models/visible-items';
import { getItemTitle } from '../../item-text';
import {
  useItemState,
  useMapServices,
  useOverlayState,
  useViewportState,
} from '../../map-context';
import { useCircleOverlays } from './_use-circle-overlays';
import { useMapCamera } from './_use-map-camera';
import { useMapEvents } from './_use-map-events';

const NO_ITEMS: VisibleItems = {
  circles: [],
  markers: [],
  clusters: [],
  omittedCircleCount: 0,
};

export function MapLayer({
  layout,
}: {
  readonly layout: MapLayout;
}): ReactNode {
  const t = useTranslate();
  const { colors, opacities } = useAppTheme();
  const { MapView, overlayStore } = useMapServices();
  const [initialCamera] = useState(
    useSettingsStore().getState().settings.lastCamera
  );
  const mapStyle = useSettings((settings) => settings.mapStyle);
  const hasPermission = useLocationState((state) => state.hasPermission);
  const items = useItemState((state) => state.items);
  const viewport = useViewportState((state) => state.viewport);
  const selectedId = useOverlayState((state) => state.selectedId);
  const outline = useOverlayState((state) => state.highlightedOutline);

  const { circles, markers, clusters, omittedCircleCount } = useMemo(
    () => (viewport ? items.getVisibleItems(viewport, selectedId) : NO_ITEMS),
    [items, viewport, selectedId]
  );
  useEffect(
    () => overlayStore.setState({ omittedCircleCount }),
    [overlayStore, omittedCircleCount]
  );

  const highlightedArea = useMemo(
    () =>
      outline && {
        outline,
        strokeColor: colors.primary,
        fillColor: applyOpacity(colors.primary, opacities.highlight),
      },
    [outline, colors, opacities]
  );
  const getMarkerName = useCallback(
    (marker: Marker) =>
      t('map.markerName', {
        title: getItemTitle(marker, t),
        color: t(`swatch.${getSwatchName(marker.color)}`),
      }),
    [t]
  );

  return (
    <MapView
      {...useMapCamera(layout, initialCamera)}
      {...useMapEvents()}
      initialCamera={initialCamera}
      mapStyle={mapStyle}
      padding={layout.padding}
      circles={useCircleOverlays(circles)}
      markers={markers}
      clusters={clusters}
      highlightedArea={highlightedArea}
      selectedMarkerId={selectedId}
      showsUserLocation={hasPermission}
      getMarkerName={getMarkerName}
    />
  );
}
