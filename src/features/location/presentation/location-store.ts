import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLng } from '@/core/geo/lat-lng';
import type { NotificationActions } from '@/core/notifications/notification-store';

import { locateDevice } from '../domain/locate-device';
import type {
  LocationPermission,
  LocationProvider,
} from '../domain/location-provider';

type LocationPurpose = 'locate' | 'follow';

export interface LocationState {
  /** Undefined until it is first read. */
  readonly permission?: LocationPermission;
  readonly hasPermission: boolean;
  readonly isLocating: boolean;

  /**
   * Prompts for permission if needed. On a failure, shows its message and
   * resolves with `undefined`. Concurrent calls share one request.
   */
  requestPosition(purpose?: LocationPurpose): Promise<LatLng | undefined>;
  /** Reads the permission without prompting. */
  refreshPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(
  provider: LocationProvider,
  { showSnackbar, requestConfirmation }: NotificationActions
): LocationStore {
  let pendingRequest: Promise<LatLng | undefined> | undefined;

  return createStore<LocationState>((set, get) => {
    function setPermission(permission: LocationPermission): void {
      set({ permission, hasPermission: permission !== 'none' });
    }

    async function explainDenial(purpose: LocationPurpose): Promise<void> {
      const shouldOpenSettings = await requestConfirmation({
        title: { key: 'location.denied.title' },
        body: { key: `location.denied.${purpose}` },
        confirmKey: 'location.openSettings',
        cancelKey: 'location.notNow',
      });
      if (shouldOpenSettings) await get().openSystemSettings();
    }

    async function runRequest(
      purpose: LocationPurpose
    ): Promise<LatLng | undefined> {
      set({ isLocating: true });
      const result = await locateDevice(provider, setPermission);
      pendingRequest = undefined;
      set({ isLocating: false });

      if (result.isOk()) return result.value;
      if (result.error === 'denied') {
        void explainDenial(purpose);
      } else {
        showSnackbar({ key: 'location.unavailable' });
      }
      return undefined;
    }

    return {
      hasPermission: false,
      isLocating: false,

      requestPosition(purpose = 'locate') {
        pendingRequest ??= runRequest(purpose);
        return pendingRequest;
      },

      refreshPermission: () =>
        provider
          .getPermission()
          .then(setPermission, () => setPermission('none')),

      openSystemSettings: () =>
        provider
          .openSystemSettings()
          .catch(() => showSnackbar({ key: 'location.openSettingsFailed' })),
    };
  });
}
