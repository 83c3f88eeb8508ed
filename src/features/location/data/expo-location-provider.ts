import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { LatLng } from '@/core/geo/lat-lng';

import {
  type LocationPermission,
  type LocationProvider,
  WATCH_DISTANCE_FILTER_METERS,
} from '../domain/location-provider';

const POSITION_OPTIONS: Location.LocationOptions = {
  // The default, Balanced, is accurate to about 100 m.
  accuracy: Location.Accuracy.High,
  // Android would otherwise prompt to turn on network location, also when a
  // watch resumes by itself, and reject if the user keeps to GPS.
  mayShowUserSettingsDialog: false,
};

export function createExpoLocationProvider(): LocationProvider {
  return {
    hasServicesEnabled: Location.hasServicesEnabledAsync,
    openSystemSettings: openSettings,

    getPermission: async () =>
      convertPermission(await Location.getForegroundPermissionsAsync()),

    requestPermission: async () =>
      convertPermission(await Location.requestForegroundPermissionsAsync()),

    getCurrentPosition: async () =>
      convertLocation(await Location.getCurrentPositionAsync(POSITION_OPTIONS)),

    async watchPosition(onPosition, onError) {
      const subscription = await Location.watchPositionAsync(
        { ...POSITION_OPTIONS, distanceInterval: WATCH_DISTANCE_FILTER_METERS },
        (location) => onPosition(convertLocation(location)),
        onError
      );
      return () => subscription.remove();
    },
  };
}

function convertPermission({
  granted,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  if (!granted) return 'none';
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

function convertLocation({ coords }: Location.LocationObject): LatLng {
  return { lat: coords.latitude, lng: coords.longitude };
}
