import {
  createSimulatedLocation,
  type SimulatedLocationOptions,
} from '@dev/adapters/simulated-location';
import { createStore } from 'zustand/vanilla';

import { createLocationServices } from '@/bootstrap/services/location-services';
import { createSettingsServices } from '@/bootstrap/services/settings-services';
import type { Circle, MapItem } from '@/features/map/domain/models/map-item';
import type { EntitlementStore } from '@/features/subscription/presentation/stores/entitlement-store';

import { mockAppState } from './app-state';
import { MemoryStorage } from './memory-storage';
import { openItemStore, writeStoredItems } from './stored-items';
import { createTestCore } from './test-core';

interface HarnessOptions extends SimulatedLocationOptions {
  readonly items?: readonly MapItem[];
  readonly storage?: MemoryStorage;
  readonly entitlement?: { status: 'loading' | 'ready'; isPremium: boolean };
}

/** Runs the promises that are ready. It needs fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts the location services, by default for a subscriber with permission. */
export async function startLocationServices({
  items = [],
  storage = new MemoryStorage(),
  entitlement = { status: 'ready', isPremium: true },
  ...locationOptions
}: HarnessOptions = {}) {
  await writeStoredItems(storage, items);
  const core = createTestCore();
  const emitAppState = mockAppState();
  const itemStore = await openItemStore(storage, core.notificationStore);
  const settingsStore = createSettingsServices({ storage, core });
  await settingsStore.getState().loadSettings();
  const entitlementStore = createStore(() => entitlement) as EntitlementStore;
  const location = createSimulatedLocation({
    hasAnsweredPrompt: true,
    ...locationOptions,
  });
  const stores = { itemStore, settingsStore, entitlementStore };
  const { locationStore, start } = createLocationServices({
    ...stores,
    locationProvider: location,
    core,
  });
  const stopServices = start();
  await flushPromises();

  return {
    ...stores,
    storage,
    location,
    locationStore,
    stopServices,
    getNotifications: core.notificationStore.getState,
    getCircle: ({ id }: Circle) =>
      itemStore.getState().items.getItem(id) as Circle,
    getWatchCount: () => location.getUsage().activeWatchCount,
    async changeAppState(...statuses: Parameters<typeof emitAppState>[0][]) {
      statuses.forEach(emitAppState);
      await flushPromises();
    },
  };
}
