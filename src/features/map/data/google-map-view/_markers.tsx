import { getPinSvg, PIN_SIZE, SELECTED_PIN_SCALE } from '@assets/artwork';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import {
  type MapMarker,
  type MapMarkerProps,
  Marker as NativeMarker,
} from 'react-native-maps';
import { SvgXml } from 'react-native-svg';

import type { MapAdapterProps } from '../../domain/map-view';
import type { Marker } from '../../domain/models/map-item';
import { getSwatchName, SWATCH_COLORS } from '../../domain/models/swatch';
import type { Cluster } from '../../domain/models/visible-items';
import { ClusterBadge } from './cluster-badge';
import { fromNativeLatLng, toNativeLatLng } from './coordinates';
import { PIN_IMAGES } from './pin-images';
import type { MarkerGestures } from './use-marker-gestures';

/** How long the SDK keeps redrawing a marker's view after it mounts. */
export const VIEW_TRACKING_MS = 500;

const PIN_ANCHOR = { x: 0.5, y: 1 };
const CLUSTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { cluster: 1, pin: 2, selectedPin: 3 };

interface SharedProps {
  readonly title?: string;
  readonly getProps: () => MapAdapterProps;
}

interface PinMarkerProps extends SharedProps {
  readonly marker: Marker;
  readonly isSelected: boolean;
  readonly gestures: MarkerGestures;
}

/** Its `key` must hold the colour and selection: an icon change can be lost. */
export const PinMarker = memo(function PinMarker({
  marker,
  isSelected,
  title,
  gestures,
  getProps,
}: PinMarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);
  const iconProps = getIconProps(marker, isSelected);
  const tracksViewChanges = useViewTracking('children' in iconProps);
  // A marker that is removed during its drag sends no end event.
  useEffect(() => () => gestures.stopDrag(marker.id), [gestures, marker.id]);

  return (
    <NativeMarker
      ref={markerRef}
      identifier={marker.id}
      coordinate={toNativeLatLng(marker)}
      anchor={PIN_ANCHOR}
      zIndex={isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin}
      title={title}
      tracksViewChanges={tracksViewChanges}
      draggable
      stopPropagation
      onPress={() => getProps().onMarkerPress(marker.id)}
      // iOS does not send the map's own marker drag events.
      onDragStart={() => gestures.startDrag(marker.id)}
      onDragEnd={({ nativeEvent }) => {
        const position = fromNativeLatLng(nativeEvent.coordinate);
        // An unchanged `coordinate` prop leaves the marker where it was dropped.
        if (!getProps().onMarkerDragEnd(marker.id, position)) {
          markerRef.current?.setCoordinates(toNativeLatLng(marker));
        }
        gestures.stopDrag(marker.id);
      }}
      {...iconProps}
    />
  );
});

/** Its `key` must hold the count and colour scheme: the view is drawn once. */
export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  title,
  getProps,
}: SharedProps & { readonly cluster: Cluster }): ReactNode {
  return (
    <NativeMarker
      identifier={cluster.id}
      coordinate={toNativeLatLng(cluster.position)}
      anchor={CLUSTER_ANCHOR}
      zIndex={Z_INDEXES.cluster}
      title={title}
      tracksViewChanges={useViewTracking(true)}
      stopPropagation
      onPress={() => getProps().onClusterPress(cluster)}
    >
      <ClusterBadge itemCount={cluster.itemCount} />
    </NativeMarker>
  );
});

/**
 * Android's `pinColor` keeps only the hue, and iOS never loads `image`. The
 * stock iOS pin has one size and no light outline, so a selected pin and a
 * black one are views there.
 */
function getIconProps(
  { color }: Marker,
  isSelected: boolean
): Partial<MapMarkerProps> {
  if (Platform.OS === 'android') {
    const images = PIN_IMAGES[getSwatchName(color)];
    return { image: isSelected ? images.selected : images.normal };
  }
  if (!isSelected && color !== SWATCH_COLORS.black) return { pinColor: color };

  const scale = isSelected ? SELECTED_PIN_SCALE : 1;
  const size = {
    width: PIN_SIZE.width * scale,
    height: PIN_SIZE.height * scale,
  };
  return {
    children: (
      <View collapsable={false} style={size}>
        <SvgXml xml={getPinSvg(color)} {...size} />
      </View>
    ),
  };
}

/** iOS redraws a tracked view on every frame, so tracking soon stops. */
function useViewTracking(hasView: boolean): boolean {
  const [isTracking, setIsTracking] = useState(hasView);
  useEffect(() => {
    if (!hasView) return;
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [hasView]);
  return isTracking;
}
