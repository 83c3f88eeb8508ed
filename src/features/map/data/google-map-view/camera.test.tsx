import {
  advanceTime,
  getNativeMap,
  INITIAL_CAMERA,
  NO_PADDING,
  renderGoogleMap,
  sendNativeEvent,
} from '@test/support/render-google-map';

import { type Camera, getScreenPoint } from '../../domain/models/viewport';
import { IDLE_EVENT_TIMEOUT_MS } from './camera-controller';

const PARIS = { lat: 48.86, lng: 2.35, zoom: 12 };
const NATIVE_PARIS = {
  center: { latitude: 48.86, longitude: 2.35 },
  zoom: 12,
  pitch: 0,
  heading: 0,
};
const SHEET_PADDING = { ...NO_PADDING, top: 40, bottom: 340 };
const SIZE = { width: 390, height: 844 };

const startGesture = () =>
  sendNativeEvent(getNativeMap(), 'onRegionChangeStart', { isGesture: true });

function getLastCamera(command: jest.Mock): Camera {
  const [{ center, zoom }] = command.mock.lastCall;
  return { lat: center.latitude, lng: center.longitude, zoom };
}

describe('camera reports', () => {
  it('reports the camera once the map is ready', async () => {
    const { handlers } = await renderGoogleMap({}, { isReady: false });
    expect(handlers.onCameraIdle).not.toHaveBeenCalled();
    await sendNativeEvent(getNativeMap(), 'onMapReady');
    expect(handlers.onCameraIdle.mock.calls).toEqual([[INITIAL_CAMERA]]);
  });

  it("reports the camera's target with a normalised longitude, not the region", async () => {
    const { handlers, setNativeCamera } = await renderGoogleMap();
    await startGesture();
    setNativeCamera({ lat: -17, lng: 181, zoom: 5 });
    await sendNativeEvent(getNativeMap(), 'onRegionChangeComplete', {
      region: { latitude: -20, longitude: 1, longitudeDelta: -340 },
    });
    expect(handlers.onCameraMoveStart).toHaveBeenCalledTimes(1);
    expect(handlers.onCameraIdle).toHaveBeenLastCalledWith({
      lat: -17,
      lng: -179,
      zoom: 5,
    });
  });

  it('discards a camera that arrives after the next gesture started', async () => {
    const { handlers, commands } = await renderGoogleMap();
    let resolveCamera: (camera: unknown) => void = () => {};
    commands.getCamera.mockReturnValueOnce(
      new Promise((resolve) => (resolveCamera = resolve))
    );
    await sendNativeEvent(getNativeMap(), 'onRegionChangeComplete');
    await startGesture();
    resolveCamera(NATIVE_PARIS);
    await advanceTime(0);
    expect(handlers.onCameraIdle).not.toHaveBeenCalledWith(PARIS);
  });

  it('reports the target when the camera cannot be read', async () => {
    const { handlers, commands, moveCamera } = await renderGoogleMap();
    commands.getCamera.mockRejectedValue(new Error('map view is null'));
    moveCamera(PARIS, 350);
    await sendNativeEvent(getNativeMap(), 'onRegionChangeComplete');
    expect(handlers.onCameraIdle).toHaveBeenLastCalledWith(PARIS);
  });
});

describe('moveCamera', () => {
  it('queues the last move until the map is ready', async () => {
    const { commands, moveCamera } = await renderGoogleMap(
      {},
      { isReady: false }
    );
    moveCamera(INITIAL_CAMERA, 350);
    moveCamera(PARIS, 350);
    expect(commands.animateCamera).not.toHaveBeenCalled();
    await sendNativeEvent(getNativeMap(), 'onMapReady');
    expect(commands.animateCamera.mock.calls).toEqual([[NATIVE_PARIS, 350]]);
  });

  it('does not animate a move of 0 ms', async () => {
    const { commands, moveCamera } = await renderGoogleMap();
    moveCamera(PARIS, 0);
    expect(commands.setCamera).toHaveBeenCalledWith(NATIVE_PARIS);
    expect(commands.animateCamera).not.toHaveBeenCalled();
  });

  it('reports idle even when the SDK sends no event', async () => {
    const { handlers, moveCamera } = await renderGoogleMap();
    handlers.onCameraIdle.mockClear();
    moveCamera(INITIAL_CAMERA, 350);
    await advanceTime(350 + IDLE_EVENT_TIMEOUT_MS);
    expect(handlers.onCameraMoveStart).toHaveBeenCalledTimes(1);
    expect(handlers.onCameraIdle.mock.calls).toEqual([[INITIAL_CAMERA]]);
  });
});

describe('a padding change', () => {
  it('leaves every position where it is on screen', async () => {
    const { commands, updateProps } = await renderGoogleMap();
    await updateProps({ padding: SHEET_PADDING });
    const camera = getLastCamera(commands.setCamera);
    const point = getScreenPoint(
      { camera, size: SIZE, padding: SHEET_PADDING },
      INITIAL_CAMERA
    );
    expect(getNativeMap().props.mapPadding).toEqual(SHEET_PADDING);
    expect(point.x).toBeCloseTo(SIZE.width / 2);
    expect(point.y).toBeCloseTo(SIZE.height / 2);
  });

  it('reports the centre of the new padded area, and no move start', async () => {
    const { commands, handlers, updateProps, stopCameraAt } =
      await renderGoogleMap();
    await updateProps({ padding: SHEET_PADDING });
    const expectedCamera = getLastCamera(commands.setCamera);
    await sendNativeEvent(getNativeMap(), 'onRegionChangeStart');
    await stopCameraAt(expectedCamera);
    expect(handlers.onCameraIdle).toHaveBeenLastCalledWith(expectedCamera);
    expect(handlers.onCameraMoveStart).not.toHaveBeenCalled();
  });

  it('cancels out when it is reverted before the map reports', async () => {
    const { commands, updateProps } = await renderGoogleMap();
    await updateProps({ padding: SHEET_PADDING });
    await updateProps({ padding: NO_PADDING });
    expect(getLastCamera(commands.setCamera).lat).toBeCloseTo(
      INITIAL_CAMERA.lat,
      9
    );
  });

  it('sends nothing for equal values in a new object', async () => {
    const { commands, updateProps } = await renderGoogleMap();
    await updateProps({ padding: { ...NO_PADDING } });
    expect(commands.setCamera).not.toHaveBeenCalled();
  });

  it('does not move the camera during a gesture', async () => {
    const { commands, updateProps } = await renderGoogleMap();
    await startGesture();
    await updateProps({ padding: SHEET_PADDING });
    expect(commands.setCamera).not.toHaveBeenCalled();
  });
});

describe('a padding change with moveCamera in the same commit', () => {
  async function renderMovingMap() {
    const map = await renderGoogleMap();
    map.handlers.onCameraIdle.mockClear();
    await map.updateProps({ padding: SHEET_PADDING }, () =>
      map.moveCamera(PARIS, 350)
    );
    return map;
  }

  it('resends a move that the padding cancelled, and reports only its end', async () => {
    const { commands, handlers, stopCameraAt } = await renderMovingMap();
    await stopCameraAt(INITIAL_CAMERA);
    await stopCameraAt(PARIS);
    expect(commands.animateCamera.mock.calls).toEqual([
      [NATIVE_PARIS, 350],
      [NATIVE_PARIS, 350],
    ]);
    expect(handlers.onCameraIdle.mock.calls).toEqual([[PARIS]]);
  });

  it('stops resending a target that the SDK cannot reach', async () => {
    const { handlers, setNativeCamera } = await renderMovingMap();
    const clampedCamera = { ...PARIS, zoom: 11 };
    setNativeCamera(clampedCamera);
    await advanceTime(10_000);
    expect(handlers.onCameraIdle.mock.calls).toEqual([[clampedCamera]]);
  });

  it('gives way to a gesture', async () => {
    const { commands, handlers, stopCameraAt } = await renderMovingMap();
    await startGesture();
    await stopCameraAt(INITIAL_CAMERA);
    expect(commands.animateCamera).toHaveBeenCalledTimes(1);
    expect(handlers.onCameraIdle.mock.calls).toEqual([[INITIAL_CAMERA]]);
  });
});
