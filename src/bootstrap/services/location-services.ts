import { AppState, type AppStateStatus } from 'react-native';

import type { CoreServices } from '@/core/context/core-context';
import type { LocationProvider } from '@/features/location/domain/location-provider';
import { createFollowController } from '@/features/location/presentation/follow-controller';
import { enforceLapseRules } from '@/features/location/presentation/lapse-rules';
import type { LocationServices } from '@/features/location/presentation/location-context';
import { createLocationStore } from '@/features/location/presentation/location-store';
import type { ItemStore } from '@/features/map/presentation/stores/item-state';
import type { SettingsStore } from '@/features/settings/presentation/settings-store';
import type { EntitlementStore } from '@/features/subscription/presentation/stores/entitlement-store';

interface LocationDependencies {
  readonly locationProvider: LocationProvider;
  readonly itemStore: ItemStore;
  readonly settingsStore: SettingsStore;
  readonly entitlementStore: EntitlementStore;
  readonly core: CoreServices;
}

export function createLocationServices({
  locationProvider,
  core,
  ...stores
}: LocationDependencies): LocationServices {
  const notifications = core.notificationStore.getState();
  const locationStore = createLocationStore(locationProvider, notifications);
  const followController = createFollowController({
    ...stores,
    locationProvider,
    locationStore,
    notifications,
  });

  // `inactive` is ignored: iOS reports it while the map is still on screen.
  function handleAppStateChange(status: AppStateStatus): void {
    if (status === 'background') followController.pauseFollowing();
    if (status === 'active') {
      // The user may have changed the permission in the system settings.
      void locationStore.getState().refreshPermission();
      followController.resumeFollowing();
    }
  }

  return {
    locationStore,

    start() {
      const stopLapseRules = enforceLapseRules({ ...stores, notifications });
      const subscription = AppState.addEventListener(
        'change',
        handleAppStateChange
      );
      if (AppState.currentState !== 'background') {
        handleAppStateChange('active');
      }

      return () => {
        subscription.remove();
        followController.pauseFollowing();
        stopLapseRules();
      };
    },
  };
}
