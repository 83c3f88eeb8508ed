import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';

import { getDeviceLocale } from '@/core/i18n/get-device-locale';
import { createExpoNetworkMonitor } from '@/core/network/expo-network-monitor';
import { createDeviceFileAccess } from '@/features/import-export/data/device-file-access';
import { createExpoLocationProvider } from '@/features/location/data/expo-location-provider';
import { GoogleMapView } from '@/features/map/data/google-map-view';

import type { Adapters } from './adapters';

/** Returns a phone's adapters, except those of the store and the server. */
export function createDeviceAdapters(): Omit<Adapters, 'subscription'> {
  return {
    MapView: GoogleMapView,
    storage: AsyncStorage,
    locationProvider: createExpoLocationProvider(),
    networkMonitor: createExpoNetworkMonitor(),
    fileAccess: createDeviceFileAccess(),
    appVersion: nativeApplicationVersion ?? '',
    locale: getDeviceLocale(),
    generateId: randomUUID,
  };
}
