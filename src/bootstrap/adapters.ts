import type { DeviceLocale } from '@/core/i18n/device-locale';
import type { NetworkMonitor } from '@/core/network/network-monitor';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import type { FileAccess } from '@/features/import-export/domain/file-access';
import type { LocationProvider } from '@/features/location/domain/location-provider';
import type { MapViewComponent } from '@/features/map/presentation/map-view-component';

import type { SubscriptionAdapters } from './services/subscription-services';

/** Everything that differs between a phone, the preview and the tests. */
export interface Adapters {
  readonly MapView: MapViewComponent;
  readonly storage: KeyValueStorage;
  readonly locationProvider: LocationProvider;
  readonly networkMonitor: NetworkMonitor;
  readonly fileAccess: FileAccess;
  readonly subscription: SubscriptionAdapters;
  readonly appVersion: string;
  readonly locale: DeviceLocale;
  readonly generateId: () => string;
}
