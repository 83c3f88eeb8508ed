import {
  Fragment,
  type ReactNode,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapType, PROVIDER_GOOGLE } from 'react-native-maps';

import { useTranslate } from '@/core/i18n/use-translate';
import { useAppTheme } from '@/core/theme/theme';

import type { MapAdapterProps } from '../../domain/map-view';
import {
  type MapStyle,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../domain/models/viewport';
import { ClusterMarker, PinMarker } from './_markers';
import { AreaShape, CircleShape, getCircleKey } from './_shapes';
import type { CameraController } from './camera-controller';
import { fromNativeLatLng } from './coordinates';
import { toNativeCamera } from './native-camera';
import { useMarkerGestures } from './use-marker-gestures';
import { useIsScreenReaderEnabled } from './use-screen-reader';

const MAP_TYPES: Record<MapStyle, MapType> = {
  normal: 'standard',
  satellite: 'hybrid',
  terrain: 'terrain',
};

const FIXED_PROPS = {
  provider: PROVIDER_GOOGLE,
  style: StyleSheet.absoluteFill,
  // `padding` already includes the safe area.
  paddingAdjustmentBehavior: 'never',
  // On iOS a minimum alone sets the maximum to 0.
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  // The app's overlays assume a flat map with north at the top.
  rotateEnabled: false,
  pitchEnabled: false,
  // The app has its own controls and sheets.
  moveOnMarkerPress: false,
  toolbarEnabled: false,
  showsMyLocationButton: false,
  showsCompass: false,
  zoomControlEnabled: false,
  poiClickEnabled: false,
} as const;

interface MapSurfaceProps {
  readonly mapProps: MapAdapterProps;
  readonly getProps: () => MapAdapterProps;
  readonly cameraController: CameraController;
}

/** One native map. No child may be wrapped in a View: Android miscounts it. */
export function MapSurface({
  mapProps,
  getProps,
  cameraController,
}: MapSurfaceProps): ReactNode {
  const t = useTranslate();
  const colorScheme = useAppTheme().isDark ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() =>
    toNativeCamera(cameraController.getCamera())
  );
  const [reattachCount, setReattachCount] = useState(0);
  const hasBeenReady = useRef(false);
  const { gestures, selectedMarkerId } = useMarkerGestures(
    getProps,
    mapProps.selectedMarkerId
  );
  // A title is a marker's only accessible name, but a tap also shows it.
  const hasTitles = useIsScreenReaderEnabled();
  useLayoutEffect(() => cameraController.detachMap, [cameraController]);

  function handleMapReady(): void {
    // Android is ready again after each reattachment, with stale shapes.
    if (hasBeenReady.current) setReattachCount((count) => count + 1);
    hasBeenReady.current = true;
    if (mapRef.current) cameraController.attachMap(mapRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      {...FIXED_PROPS}
      accessibilityLabel={t('map.name')}
      initialCamera={initialCamera}
      mapType={MAP_TYPES[mapProps.mapStyle]}
      mapPadding={mapProps.padding}
      userInterfaceStyle={colorScheme}
      showsUserLocation={mapProps.showsUserLocation}
      onMapReady={handleMapReady}
      onRegionChangeStart={(_region, { isGesture = false }) =>
        cameraController.handleMoveStart(isGesture)
      }
      onRegionChangeComplete={cameraController.handleMoveEnd}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action === 'marker-press') return;
        mapProps.onPress(fromNativeLatLng(nativeEvent.coordinate));
      }}
      // On iOS a tap on a place label sends this instead of `onPress`.
      onPoiClick={({ nativeEvent }) =>
        mapProps.onPress(fromNativeLatLng(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) =>
        gestures.handleLongPress(fromNativeLatLng(nativeEvent.coordinate))
      }
    >
      <Fragment key={reattachCount}>
        {mapProps.circles.map((circle) => (
          <CircleShape key={getCircleKey(circle)} circle={circle} />
        ))}
        {mapProps.highlightedArea && (
          <AreaShape area={mapProps.highlightedArea} />
        )}
      </Fragment>
      {mapProps.clusters.map((cluster) => (
        <ClusterMarker
          key={`${cluster.id} ${cluster.itemCount} ${colorScheme}`}
          cluster={cluster}
          title={
            hasTitles
              ? t('map.cluster', { count: cluster.itemCount })
              : undefined
          }
          getProps={getProps}
        />
      ))}
      {mapProps.markers.map((marker) => (
        <PinMarker
          key={`${marker.id} ${marker.color} ${marker.id === selectedMarkerId}`}
          marker={marker}
          isSelected={marker.id === selectedMarkerId}
          title={hasTitles ? mapProps.getMarkerName(marker) : undefined}
          gestures={gestures}
          getProps={getProps}
        />
      ))}
    </MapView>
  );
}
