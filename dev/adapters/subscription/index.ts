import { z } from 'zod';

import type { SubscriptionAdapters } from '@/bootstrap/services/subscription-services';
import { createAxiosApiClient } from '@/core/http/axios-api-client';
import { SponsorAdBanner } from '@/features/ads/presentation/sponsor-ad-banner';
import { createSocketEntitlementWatch } from '@/features/subscription/data/socket-entitlement-watch';
import { entitlementSchema } from '@/features/subscription/domain/entitlement';

import { FakeAdBanner } from './fake-ad-banner';
import { createFakeBilling } from './fake-billing';
import { createInProcessAdapters } from './in-process-adapters';
import { CHECKOUT_OUTCOMES } from './in-process-store';

const optionsSchema = z.object({
  entitlement: entitlementSchema.shape.status.optional(),
  checkout: z.enum(CHECKOUT_OUTCOMES).default('approved'),
  plans: z.enum(['stalled', 'unreachable']).optional(),
  ads: z.enum(['release', 'fake']).default('release'),
});

/** docs/subscriptions.md lists the options that `searchParams` can hold. */
export function createDevelopmentSubscriptionAdapters(
  apiUrl: string,
  searchParams = new URLSearchParams()
): SubscriptionAdapters {
  const options = optionsSchema.parse(Object.fromEntries(searchParams));
  const AdBanner = options.ads === 'fake' ? FakeAdBanner : SponsorAdBanner;

  if (options.entitlement) {
    const adapters = createInProcessAdapters(apiUrl, options.entitlement);
    adapters.store.outcome = options.checkout;
    if (options.plans) adapters.server.faults.set('/plans', options.plans);
    return { ...adapters, AdBanner };
  }

  return {
    apiUrl,
    apiClient: createAxiosApiClient(apiUrl),
    watchEntitlement: createSocketEntitlementWatch(apiUrl),
    AdBanner,
    createBilling: (api, getInstallId) =>
      createFakeBilling(apiUrl, api, getInstallId),
  };
}
