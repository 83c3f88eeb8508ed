import { createAxiosApiClient } from '@/core/http/axios-api-client';
import { SponsorAdBanner } from '@/features/ads/presentation/sponsor-ad-banner';
import { createExpoIapStoreClient } from '@/features/subscription/data/expo-iap';
import { createSocketEntitlementWatch } from '@/features/subscription/data/socket-entitlement-watch';
import { createStoreBilling } from '@/features/subscription/domain/store-billing';

import type { SubscriptionAdapters } from './subscription-services';

export function createDeviceSubscriptionAdapters(
  apiUrl: string
): SubscriptionAdapters {
  return {
    apiUrl,
    apiClient: createAxiosApiClient(apiUrl),
    watchEntitlement: createSocketEntitlementWatch(apiUrl),
    AdBanner: SponsorAdBanner,
    createBilling: (api) => createStoreBilling(api, createExpoIapStoreClient()),
  };
}
