import { type ReactNode, useEffect, useState } from 'react';

import { CoreContext } from '@/core/context/core-context';
import { NetworkContext } from '@/core/network/network-context';
import { AdsContext } from '@/features/ads/presentation/ads-context';
import { ImportExportContext } from '@/features/import-export/presentation/import-export-context';
import { ItemListContext } from '@/features/item-list/presentation/item-list-context';
import { LocationContext } from '@/features/location/presentation/location-context';
import { MapContext } from '@/features/map/presentation/map-context';
import { SettingsContext } from '@/features/settings/presentation/settings-context';
import { SubscriptionContext } from '@/features/subscription/presentation/subscription-context';

import type { Adapters } from './adapters';
import { createAppServices, startAppServices } from './app-services';
import { LaunchGate } from './launch-gate';
import { UiProviders } from './ui-providers';

interface AppProvidersProps {
  readonly adapters: Adapters;
  readonly children: ReactNode;
}

/** Builds the dependency graph, and renders `children` once data has loaded. */
export function AppProviders({
  adapters,
  children,
}: AppProvidersProps): ReactNode {
  const [services] = useState(() => createAppServices(adapters));
  useEffect(() => startAppServices(services), [services]);

  return (
    <CoreContext value={services.core}>
      <NetworkContext value={services.networkMonitor}>
        <SettingsContext value={services.settingsStore}>
          <MapContext value={services.map}>
            <LocationContext value={services.location}>
              <SubscriptionContext value={services.subscription}>
                <AdsContext value={services.subscription.ads}>
                  <ItemListContext value={services.itemListStore}>
                    <ImportExportContext value={services.importExport}>
                      <UiProviders>
                        <LaunchGate services={services}>{children}</LaunchGate>
                      </UiProviders>
                    </ImportExportContext>
                  </ItemListContext>
                </AdsContext>
              </SubscriptionContext>
            </LocationContext>
          </MapContext>
        </SettingsContext>
      </NetworkContext>
    </CoreContext>
  );
}
