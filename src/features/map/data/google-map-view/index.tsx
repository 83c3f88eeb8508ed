import {
  type ReactNode,
  type RefAttributes,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { Platform } from 'react-native';

import { useAppTheme } from '@/core/theme/theme';

import type { MapAdapterProps, MapViewHandle } from '../../domain/map-view';
import { MapSurface } from './_map-surface';
import { createCameraController } from './camera-controller';
import { useLatestValue } from './use-latest-value';

/** The phone's map: react-native-maps with the Google provider. */
export function GoogleMapView({
  ref,
  ...mapProps
}: MapAdapterProps & RefAttributes<MapViewHandle>): ReactNode {
  const { isDark } = useAppTheme();
  const getProps = useLatestValue(mapProps);
  const [cameraController] = useState(() => createCameraController(getProps));
  useImperativeHandle(ref, () => cameraController, [cameraController]);
  // A layout effect, so that it precedes a parent's `moveCamera` in any effect.
  useLayoutEffect(
    () => cameraController.setPadding(mapProps.padding),
    [cameraController, mapProps.padding]
  );

  return (
    <MapSurface
      // Android reads the colour scheme only when it creates the map.
      key={String(Platform.OS === 'android' && isDark)}
      mapProps={mapProps}
      getProps={getProps}
      cameraController={cameraController}
    />
  );
}
