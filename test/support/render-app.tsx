import {
  createSimulatedLocation,
  type SimulatedLocationOptions,
} from '@dev/adapters/simulated-location';
import { createSimulatedNetwork } from '@dev/adapters/simulated-network';
import { renderRouter, screen } from 'expo-router/testing-library';

import type { Adapters } from '@/bootstrap/adapters';
import { AppProviders } from '@/bootstrap/app-providers';
import type { DeviceLocale } from '@/core/i18n/device-locale';
import type { MapItem } from '@/features/map/domain/models/map-item';
import type { Settings } from '@/features/settings/domain/settings';
import type { EntitlementStatus } from '@/features/subscription/domain/entitlement';

import { mockAppState } from './app-state';
import { createFakeFileAccess } from './fake-file-access';
import { createFakeMap } from './fake-map-view';
import { LONDON } from './item-builders';
import { MemoryStorage } from './memory-storage';
import { readStoredItems, writeStoredItems } from './stored-items';
import { writeStoredSettings } from './stored-settings';
import { createTestSubscriptionAdapters } from './subscription-adapters';
import { createTestCore } from './test-core';
import { advanceTime, runAction } from './user-actions';

interface AppOptions {
  readonly items?: readonly MapItem[];
  /** The defaults are km and a camera on London at zoom 12. */
  readonly settings?: Partial<Settings>;
  readonly entitlement?: EntitlementStatus;
  readonly location?: SimulatedLocationOptions;
  readonly isOffline?: boolean;
  readonly locale?: DeviceLocale;
  readonly url?: string;
  /** Runs before the launch, to set up the fakes. */
  readonly prepare?: (fakes: ReturnType<typeof createFakes>) => unknown;
}

function createFakes(options: AppOptions) {
  return {
    map: createFakeMap(),
    storage: new MemoryStorage(),
    location: createSimulatedLocation({
      position: LONDON,
      ...options.location,
    }),
    network: createSimulatedNetwork(options.isOffline),
    fileAccess: createFakeFileAccess(),
    subscription: createTestSubscriptionAdapters(options.entitlement),
  };
}

/** Launches the real routes on fake adapters, with jest's fake timers. */
export async function renderApp(options: AppOptions = {}) {
  const fakes = createFakes(options);
  const { map, storage } = fakes;
  const { appVersion, locale, generateId } = createTestCore();
  const adapters: Adapters = {
    storage,
    MapView: map.MapView,
    locationProvider: fakes.location,
    networkMonitor: fakes.network,
    fileAccess: fakes.fileAccess,
    subscription: fakes.subscription,
    appVersion,
    locale: options.locale ?? locale,
    generateId,
  };
  const emitAppState = mockAppState();

  async function launchApp(initialUrl = '/') {
    renderRouter('src/app', {
      initialUrl,
      wrapper: ({ children }) => (
        <AppProviders adapters={adapters}>{children}</AppProviders>
      ),
    });
    await advanceTime();
  }

  jest.useRealTimers();
  if (options.items) await writeStoredItems(storage, options.items);
  await writeStoredSettings(storage, {
    defaultUnit: 'km',
    lastCamera: { ...LONDON, zoom: 12 },
    ...options.settings,
  });
  await options.prepare?.(fakes);
  await launchApp(options.url);

  return {
    ...fakes,
    readItems: () => readStoredItems(storage),
    tapMap: (position = LONDON) => runAction(() => map.props.onPress(position)),
    longPressMap: (position = LONDON) =>
      runAction(() => map.props.onLongPress(position)),
    tapMarker: (markerId = map.props.markers[0]!.id) =>
      runAction(() => map.props.onMarkerPress(markerId)),
    panMap: (center: typeof LONDON, zoom = 12) =>
      runAction(() => map.props.onCameraIdle({ ...center, zoom })),
    setAppState: (status: Parameters<typeof emitAppState>[0]) =>
      runAction(() => emitAppState(status)),

    /** Launches again on the same storage, as after the app was killed. */
    async restart() {
      screen.unmount();
      jest.clearAllTimers();
      await launchApp();
    },
  };
}
