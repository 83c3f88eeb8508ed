import {
  type ReactNode,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'zustand';

import { useTranslate } from '@/core/i18n/use-translate';
import { useLatestValue } from '@/features/map/data/google-map-view/use-latest-value';
import type { MapViewComponent } from '@/features/map/presentation/map-view-component';

import type { SimulatedLocation } from '../simulated-location';
import { Basemap } from './_basemap';
import { Pins } from './_pins';
import { Shapes } from './_shapes';
import { createCameraStore } from './camera-store';
import { useGestures } from './use-gestures';

/** Returns the browser's stand-in for the Google map. It calls no host. */
export function createPreviewMapView(
  location: SimulatedLocation
): MapViewComponent {
  return function PreviewMapView({ ref, ...props }): ReactNode {
    const t = useTranslate();
    const getProps = useLatestValue(props);
    const [store] = useState(() => createCameraStore(getProps));
    const { viewport, isIdle, setPadding, setSize, animateCamera } =
      useStore(store);
    const { handlers, drag } = useGestures(store, getProps);
    const userPosition = useSyncExternalStore(
      location.subscribe,
      location.getSimulatedPosition
    );

    useLayoutEffect(
      () => setPadding(props.padding),
      [setPadding, props.padding]
    );
    useImperativeHandle(ref, () => ({ moveCamera: animateCamera }), [
      animateCamera,
    ]);

    const rootRef = useRef<HTMLDivElement>(null);
    useLayoutEffect(() => {
      const root = rootRef.current;
      if (!root) return;
      const observer = new ResizeObserver(() => {
        const { clientWidth: width, clientHeight: height } = root;
        // A screen that another one covers is hidden, and has no size.
        if (width > 0 && height > 0) setSize({ width, height });
      });
      observer.observe(root);
      return () => observer.disconnect();
    }, [setSize]);

    return (
      <div
        ref={rootRef}
        role="group"
        aria-label={t('map.name')}
        data-testid="map"
        data-idle={isIdle}
        data-map-style={props.mapStyle}
        data-viewport={JSON.stringify(viewport)}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          isolation: 'isolate',
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
        }}
        {...handlers}
      >
        <Basemap viewport={viewport} mapStyle={props.mapStyle} />
        <Shapes
          viewport={viewport}
          circles={props.circles}
          highlightedArea={props.highlightedArea}
          userPosition={props.showsUserLocation ? userPosition : undefined}
        />
        <Pins viewport={viewport} drag={drag} mapProps={props} />
      </div>
    );
  };
}
