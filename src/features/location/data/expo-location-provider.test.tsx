import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import { createExpoLocationProvider } from './expo-location-provider';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const locationModule = jest.mocked(Location);
const provider = createExpoLocationProvider();
const LOCATION = {
  coords: { latitude: 51.5, longitude: -0.12, accuracy: 5 },
} as Location.LocationObject;

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['none', { status: 'undetermined', granted: false }],
  ['none', { granted: false, ios: { accuracy: 'reduced' } }],
  ['none', { granted: false, android: { accuracy: 'none' } }],
  ['precise', { granted: true, ios: { accuracy: 'full' } }],
  ['precise', { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
])('permission %s for %j', (expectedPermission, fields) => {
  const response = fields as Location.LocationPermissionResponse;

  it('is read without a prompt', async () => {
    locationModule.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await provider.getPermission()).toBe(expectedPermission);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is returned by the foreground prompt', async () => {
    locationModule.requestForegroundPermissionsAsync.mockResolvedValue(
      response
    );

    expect(await provider.requestPermission()).toBe(expectedPermission);
  });
});

it('reports that location services are off', async () => {
  locationModule.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await provider.hasServicesEnabled()).toBe(false);
});

it('requests a position at high accuracy with no settings dialog', async () => {
  locationModule.getCurrentPositionAsync.mockResolvedValue(LOCATION);

  expect(await provider.getCurrentPosition()).toEqual({
    lat: 51.5,
    lng: -0.12,
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

it('rejects when the position request fails', async () => {
  const error = new Error('Current location is unavailable');
  locationModule.getCurrentPositionAsync.mockRejectedValue(error);

  await expect(provider.getCurrentPosition()).rejects.toBe(error);
});

it('opens the system settings through expo-linking', async () => {
  await provider.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('watchPosition', () => {
  async function startWatch() {
    const [onPosition, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
    locationModule.watchPositionAsync.mockResolvedValue({ remove });
    const removeWatch = await provider.watchPosition(onPosition, onError);
    const [options, emitLocation, emitError] =
      locationModule.watchPositionAsync.mock.calls[0];
    const listeners = { onPosition, onError, emitLocation, emitError };
    return { ...listeners, options, remove, removeWatch };
  }

  it('uses high accuracy, a 10 m filter and no settings dialog', async () => {
    expect((await startWatch()).options).toEqual({
      accuracy: Location.Accuracy.High,
      distanceInterval: 10,
      mayShowUserSettingsDialog: false,
    });
  });

  it('reports each position', async () => {
    const { emitLocation, onPosition } = await startWatch();

    emitLocation(LOCATION);

    expect(onPosition).toHaveBeenCalledWith({ lat: 51.5, lng: -0.12 });
  });

  it('reports an error of a running watch', async () => {
    const { emitError, onError } = await startWatch();

    emitError?.('Location services are disabled');

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('removes the native subscription', async () => {
    const { removeWatch, remove } = await startWatch();

    removeWatch();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('rejects when the watch cannot start', async () => {
    const error = new Error('Not authorized to use location services');
    locationModule.watchPositionAsync.mockRejectedValue(error);

    await expect(provider.watchPosition(jest.fn(), jest.fn())).rejects.toBe(
      error
    );
  });
});
