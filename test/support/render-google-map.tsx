import { act, render, screen } from '@testing-library/react-native';
import { createRef, type ReactNode, useEffect } from 'react';
import type { ReactTestInstance } from 'react-test-renderer';

import { CoreContext, type CoreServices } from '@/core/context/core-context';
import { createTranslate } from '@/core/i18n/translate';
import type {
  MapAdapterProps,
  MapViewHandle,
} from '@/features/map/domain/map-view';
import type { Camera } from '@/features/map/domain/models/viewport';

// The library's own components render; only its native side is replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: { getCamera: jest.fn() },
}));
jest.requireActual('react-native').UIManager.hasViewManagerConfig = () => true;

// The library asks UIManager for the Google view when it is first loaded.
const { GoogleMapView } = jest.requireActual<
  typeof import('@/features/map/data/google-map-view')
>('@/features/map/data/google-map-view');

export const INITIAL_CAMERA: Camera = { lat: 51.5, lng: -0.12, zoom: 10 };
export const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const CORE_SERVICES = {
  translate: createTranslate({ decimal: '.', grouping: ',' }),
} as CoreServices;

function spyOnCommand(specNames: string[], commandName: string): jest.Mock {
  const command = jest.fn();
  for (const specName of specNames) {
    const { Commands } = jest.requireActual(
      `react-native-maps/src/specs/NativeComponent${specName}`
    );
    Commands[commandName] = (_view: unknown, ...args: unknown[]) =>
      command(
        ...args.map((arg) => (typeof arg === 'string' ? JSON.parse(arg) : arg))
      );
  }
  return command;
}

/** Returns the native views of one kind, in child order. */
export function getNativeViews(
  kind: 'MapView' | 'Circle' | 'Polygon' | 'Marker'
): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type.endsWith(kind)
  );
}

export function getNativeMap(): ReactTestInstance {
  return getNativeViews('MapView')[0]!;
}

/** Sends a native event to `view` alone, and returns the event. */
export async function sendNativeEvent(
  view: ReactTestInstance,
  handlerName: string,
  nativeEvent: object = {}
) {
  const event = { nativeEvent, stopPropagation: jest.fn() };
  await act(async () => view.props[handlerName](event));
  return event;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders `GoogleMapView` under fake timers, by default until it is ready. */
export async function renderGoogleMap(
  overrides: Partial<MapAdapterProps> = {},
  { isReady = true } = {}
) {
  jest.useFakeTimers();
  const ref = createRef<MapViewHandle>();
  const handlers = {
    onCameraMoveStart: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onMarkerDragStart: jest.fn(),
    onMarkerDragEnd: jest.fn(() => true),
    onClusterPress: jest.fn(),
  };
  const commands = {
    setCamera: spyOnCommand(['MapView', 'GoogleMapView'], 'setCamera'),
    animateCamera: spyOnCommand(['MapView', 'GoogleMapView'], 'animateCamera'),
    setCoordinates: spyOnCommand(['Marker'], 'setCoordinates'),
    getCamera: jest.requireMock(
      'react-native-maps/src/specs/NativeAirMapsModule'
    ).default.getCamera as jest.Mock,
  };
  let props: MapAdapterProps = {
    initialCamera: INITIAL_CAMERA,
    mapStyle: 'normal',
    padding: NO_PADDING,
    circles: [],
    markers: [],
    clusters: [],
    showsUserLocation: false,
    getMarkerName: ({ label }) => label ?? 'Marker',
    ...handlers,
    ...overrides,
  };

  function Parent({ onCommit }: { onCommit?: () => void }): ReactNode {
    useEffect(() => onCommit?.(), [onCommit]);
    return (
      <CoreContext value={CORE_SERVICES}>
        <GoogleMapView ref={ref} {...props} />
      </CoreContext>
    );
  }

  function setNativeCamera({ lat, lng, zoom }: Camera): void {
    commands.getCamera.mockResolvedValue({
      center: { latitude: lat, longitude: lng },
      zoom,
    });
  }

  setNativeCamera(INITIAL_CAMERA);
  render(<Parent />);
  await advanceTime(0);
  if (isReady) await sendNativeEvent(getNativeMap(), 'onMapReady');

  return {
    handlers,
    commands,
    setNativeCamera,
    moveCamera: (camera: Camera, durationMs: number) =>
      ref.current!.moveCamera(camera, durationMs),
    /** `onCommit` runs in an effect of the commit that applies `changes`. */
    async updateProps(
      changes: Partial<MapAdapterProps>,
      onCommit?: () => void
    ) {
      props = { ...props, ...changes };
      screen.rerender(<Parent onCommit={onCommit} />);
      await advanceTime(0);
    },
    async stopCameraAt(camera: Camera) {
      setNativeCamera(camera);
      await sendNativeEvent(getNativeMap(), 'onRegionChangeComplete');
    },
  };
}
