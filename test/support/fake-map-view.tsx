import { useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';

import type { MapAdapterProps } from '@/features/map/domain/map-view';
import type { Camera } from '@/features/map/domain/models/viewport';
import type { MapViewComponent } from '@/features/map/presentation/map-view-component';

export interface FakeMap {
  readonly MapView: MapViewComponent;
  /** The props of the latest render. */
  props: MapAdapterProps;
  renderCount: number;
  /** Each camera that the app moved to, oldest first. */
  readonly cameraMoves: Camera[];
}

/** A plain view that records its props, and completes camera moves at once. */
export function createFakeMap(): FakeMap {
  const map = {
    renderCount: 0,
    cameraMoves: [] as Camera[],
    MapView: function FakeMapView({ ref, ...props }) {
      useLayoutEffect(() => recordRender(props));
      useImperativeHandle(ref, () => ({ moveCamera }), []);
      return <View accessible aria-label="Map" />;
    },
  } as FakeMap;

  function recordRender(props: MapAdapterProps) {
    map.props = props;
    map.renderCount += 1;
  }

  function moveCamera(camera: Camera) {
    map.cameraMoves.push(camera);
    map.props.onCameraMoveStart();
    map.props.onCameraIdle(camera);
  }

  return map;
}
