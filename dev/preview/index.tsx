import { createBrowserFileAccess } from '@dev/adapters/browser-file-access';
import { createIndexedDbStorage } from '@dev/adapters/indexed-db-storage';
import { createPreviewMapView } from '@dev/adapters/preview-map';
import { seedItems } from '@dev/adapters/seed-items';
import { createBrowserSimulatedLocation } from '@dev/adapters/simulated-location-in-browser';
import { createSimulatedNetwork } from '@dev/adapters/simulated-network';
import { applyStorageFault } from '@dev/adapters/storage-faults';
import { createDevelopmentSubscriptionAdapters } from '@dev/adapters/subscription';
import { randomUUID } from 'expo-crypto';

import { registerApp } from '@/bootstrap/register-app';
import { getDeviceLocale } from '@/core/i18n/get-device-locale';

import appConfig from '../../app.json';
import { PreviewFrame } from './preview-frame';

const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** docs/development.md lists the options that `searchParams` can hold. */
async function startPreview(searchParams: URLSearchParams): Promise<void> {
  const storage = createIndexedDbStorage();
  const seed = searchParams.get('seed');
  if (seed === 'sample' || seed === 'large') await seedItems(storage, seed);

  const location = createBrowserSimulatedLocation(searchParams);
  const apiUrl = searchParams.get('apiUrl') ?? DEVELOPMENT_API_URL;
  registerApp(
    {
      MapView: createPreviewMapView(location),
      storage: applyStorageFault(storage, searchParams.get('storage')),
      locationProvider: location,
      networkMonitor: createSimulatedNetwork(
        searchParams.get('network') === 'offline'
      ),
      fileAccess: createBrowserFileAccess(),
      subscription: createDevelopmentSubscriptionAdapters(apiUrl, searchParams),
      appVersion: appConfig.expo.version,
      locale: getDeviceLocale(),
      generateId: randomUUID,
    },
    ({ children }) => (
      <PreviewFrame location={location}>{children}</PreviewFrame>
    )
  );
}

// A browser scrolls a clipped element to reveal a focused field; a phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflow === 'hidden'
    )
      target.scrollTo(0, 0);
  },
  { capture: true }
);

void startPreview(new URLSearchParams(window.location.search));
