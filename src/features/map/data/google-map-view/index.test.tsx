import {
  getNativeMap,
  renderGoogleMap,
  sendNativeEvent,
} from '@test/support/render-google-map';
import { Platform, useColorScheme } from 'react-native';

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

const TAP = { coordinate: { latitude: 10, longitude: 190 } };

beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

describe('map props', () => {
  it("renders Google's native map", async () => {
    await renderGoogleMap();
    expect(getNativeMap().type).toBe(
      Platform.select({ ios: 'RNMapsGoogleMapView', android: 'RNMapsMapView' })
    );
  });

  it('passes a whole initial camera and both zoom limits', async () => {
    await renderGoogleMap();
    expect(getNativeMap().props).toMatchObject({
      initialCamera: {
        center: { latitude: 51.5, longitude: -0.12 },
        zoom: 10,
        pitch: 0,
        heading: 0,
      },
      minZoom: 1,
      maxZoom: 21,
    });
  });

  it("turns off Google's own controls, rotation, pitch and safe-area padding", async () => {
    await renderGoogleMap();
    expect(getNativeMap().props).toMatchObject({
      moveOnMarkerPress: false,
      toolbarEnabled: false,
      showsMyLocationButton: false,
      poiClickEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
      paddingAdjustmentBehavior: 'never',
    });
  });

  it.each([
    ['normal', 'standard'],
    ['satellite', 'hybrid'],
    ['terrain', 'terrain'],
  ] as const)(
    'draws the %s style with the %s map type',
    async (mapStyle, expectedType) => {
      await renderGoogleMap({ mapStyle });
      expect(getNativeMap().props.mapType).toBe(expectedType);
    }
  );

  it('shows the location dot only when asked, since iOS prompts for it', async () => {
    const { updateProps } = await renderGoogleMap();
    expect(getNativeMap().props.showsUserLocation).toBe(false);
    await updateProps({ showsUserLocation: true });
    expect(getNativeMap().props.showsUserLocation).toBe(true);
  });

  it('replaces the map at its camera for a new colour scheme, on Android only', async () => {
    const { updateProps, stopCameraAt } = await renderGoogleMap();
    await stopCameraAt({ lat: 1, lng: 2, zoom: 3 });
    const lightMap = getNativeMap();
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await updateProps({});

    const isAndroid = Platform.OS === 'android';
    expect(getNativeMap() !== lightMap).toBe(isAndroid);
    expect(getNativeMap().props).toMatchObject({
      userInterfaceStyle: 'dark',
      initialCamera: { zoom: isAndroid ? 3 : 10 },
    });
  });
});

describe('taps', () => {
  it.each(['onPress', 'onPoiClick'])(
    'reports %s with a normalised longitude',
    async (handlerName) => {
      const { handlers } = await renderGoogleMap();
      await sendNativeEvent(getNativeMap(), handlerName, TAP);
      expect(handlers.onPress.mock.calls).toEqual([[{ lat: 10, lng: -170 }]]);
    }
  );

  it('ignores a marker press that reaches the map', async () => {
    const { handlers } = await renderGoogleMap();
    await sendNativeEvent(getNativeMap(), 'onPress', {
      ...TAP,
      action: 'marker-press',
    });
    expect(handlers.onPress).not.toHaveBeenCalled();
  });
});
