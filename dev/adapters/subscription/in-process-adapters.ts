import type { SubscriptionAdapters } from '@/bootstrap/services/subscription-services';
import { SponsorAdBanner } from '@/features/ads/presentation/sponsor-ad-banner';
import type { EntitlementStatus } from '@/features/subscription/domain/entitlement';
import { createStoreBilling } from '@/features/subscription/domain/store-billing';

import { InProcessServer } from './in-process-server';
import { InProcessStore } from './in-process-store';

export interface InProcessAdapters extends SubscriptionAdapters {
  readonly server: InProcessServer;
  readonly store: InProcessStore;
}

export function createInProcessAdapters(
  apiUrl: string,
  status: EntitlementStatus
): InProcessAdapters {
  const server = new InProcessServer();
  const store = new InProcessStore();
  server.setStatus(status);
  return {
    server,
    store,
    apiUrl,
    apiClient: server,
    watchEntitlement: server.watchEntitlement,
    AdBanner: SponsorAdBanner,
    createBilling: (api) => createStoreBilling(api, store),
  };
}
