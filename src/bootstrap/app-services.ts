import { AppState } from 'react-native';

import type { CoreServices } from '@/core/context/core-context';
import { createTranslate } from '@/core/i18n/translate';
import type { NetworkMonitor } from '@/core/network/network-monitor';
import { createNotificationStore } from '@/core/notifications/notification-store';
import type { ImportExportServices } from '@/features/import-export/presentation/import-export-context';
import {
  createItemListStore,
  type ItemListStore,
} from '@/features/item-list/presentation/item-list-store';
import type { LocationServices } from '@/features/location/presentation/location-context';
import type { MapServices } from '@/features/map/presentation/map-context';
import { createOverlayStore } from '@/features/map/presentation/stores/overlay-store';
import { createViewportStore } from '@/features/map/presentation/stores/viewport-store';
import type { SettingsStore } from '@/features/settings/presentation/settings-store';

import type { Adapters } from './adapters';
import { createImportExportServices } from './services/import-export-services';
import { createItemServices } from './services/item-services';
import { createLocationServices } from './services/location-services';
import { createSettingsServices } from './services/settings-services';
import {
  createSubscriptionServices,
  type SubscriptionServices,
} from './services/subscription-services';

/** The dependency graph. It is built once and handed down by context. */
export interface AppServices {
  readonly core: CoreServices;
  readonly networkMonitor: NetworkMonitor;
  readonly settingsStore: SettingsStore;
  readonly map: MapServices;
  readonly location: LocationServices;
  readonly subscription: SubscriptionServices;
  readonly itemListStore: ItemListStore;
  readonly importExport: ImportExportServices;
}

export function createAppServices(adapters: Adapters): AppServices {
  const {
    MapView,
    storage,
    locale,
    generateId,
    locationProvider,
    networkMonitor,
    fileAccess,
  } = adapters;
  const core: CoreServices = {
    appVersion: adapters.appVersion,
    locale,
    generateId,
    translate: createTranslate(locale.separators),
    notificationStore: createNotificationStore(),
  };
  const itemStore = createItemServices({ storage, core });
  const settingsStore = createSettingsServices({ storage, core });
  const subscription = createSubscriptionServices({
    adapters: adapters.subscription,
    storage,
    core,
  });
  const { entitlementStore } = subscription;

  return {
    core,
    networkMonitor,
    settingsStore,
    subscription,
    map: {
      MapView,
      itemStore,
      viewportStore: createViewportStore(),
      overlayStore: createOverlayStore(),
    },
    location: createLocationServices({
      locationProvider,
      itemStore,
      settingsStore,
      entitlementStore,
      core,
    }),
    itemListStore: createItemListStore(),
    importExport: createImportExportServices({
      fileAccess,
      itemStore,
      settingsStore,
      core,
    }),
  };
}

/** Loads stored data and starts the listeners. Returns their clean-up. */
export function startAppServices(services: AppServices): () => void {
  const { loadItems, flushWrites } = services.map.itemStore.getState();
  void services.settingsStore.getState().loadSettings();
  const stopSubscription = services.subscription.start();
  void loadItems();
  const stopLocation = services.location.start();
  const appStateListener = AppState.addEventListener('change', (status) => {
    if (status === 'background') void flushWrites();
  });

  return () => {
    appStateListener.remove();
    stopLocation();
    stopSubscription();
  };
}
