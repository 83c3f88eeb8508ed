import { AppState } from 'react-native';

import type { CoreServices } from '@/core/context/core-context';
import type { ApiClient } from '@/core/http/api-client';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { listSponsorAds } from '@/features/ads/data/list-sponsor-ads';
import type {
  AdBanner,
  AdsServices,
} from '@/features/ads/presentation/ads-context';
import { createHttpSubscriptionApi } from '@/features/subscription/data/http-subscription-api';
import { createInstallIdSource } from '@/features/subscription/data/install-id';
import { createStoredEntitlementCache } from '@/features/subscription/data/stored-entitlement-cache';
import type { Billing } from '@/features/subscription/domain/billing';
import type {
  GetInstallId,
  SubscriptionApi,
  WatchEntitlement,
} from '@/features/subscription/domain/subscription-api';
import { openPaywall } from '@/features/subscription/presentation/open-paywall';
import { createEntitlementStore } from '@/features/subscription/presentation/stores/entitlement-store';
import { refreshAtExpiry } from '@/features/subscription/presentation/stores/expiry-timer';
import { watchPendingPurchase } from '@/features/subscription/presentation/stores/pending-purchase-watch';
import { createPurchaseStore } from '@/features/subscription/presentation/stores/purchase-store';
import type { SubscriptionContextValue } from '@/features/subscription/presentation/subscription-context';

export interface SubscriptionAdapters {
  readonly apiUrl: string;
  readonly apiClient: ApiClient;
  readonly watchEntitlement: WatchEntitlement;
  readonly AdBanner: AdBanner;
  createBilling(api: SubscriptionApi, getInstallId: GetInstallId): Billing;
}

/** The value of `SubscriptionContext`; `ads` is the value of `AdsContext`. */
export interface SubscriptionServices extends SubscriptionContextValue {
  readonly ads: AdsServices;
  /**
   * Loads the entitlement and keeps it current.
   * Returns the unsubscribe function.
   */
  start(): () => void;
}

interface SubscriptionDependencies {
  readonly adapters: SubscriptionAdapters;
  readonly storage: KeyValueStorage;
  readonly core: CoreServices;
}

export function createSubscriptionServices({
  adapters,
  storage,
  core,
}: SubscriptionDependencies): SubscriptionServices {
  const { apiUrl, apiClient, watchEntitlement, AdBanner } = adapters;
  const getInstallId = createInstallIdSource(storage, core.generateId);
  const api = createHttpSubscriptionApi(apiClient, getInstallId);
  const billing = adapters.createBilling(api, getInstallId);
  const cache = createStoredEntitlementCache(storage);
  const entitlementStore = createEntitlementStore(api, cache);
  const purchaseStore = createPurchaseStore(billing, entitlementStore);

  function synchronizeSubscription(): void {
    void entitlementStore.getState().refreshEntitlement();
    void billing.resumePurchases();
  }

  function announcePremium(): void {
    core.notificationStore
      .getState()
      .showSnackbar(
        { key: 'paywall.success.title' },
        { labelKey: 'paywall.success.view', onPress: openPaywall }
      );
  }

  function start(): () => void {
    const appStateListener = AppState.addEventListener('change', (state) => {
      if (state === 'active') synchronizeSubscription();
    });
    const unsubscribers = [
      () => appStateListener.remove(),
      refreshAtExpiry(entitlementStore),
      billing.watchPurchases(entitlementStore.getState().applyEntitlement),
      watchPendingPurchase({
        purchaseStore,
        entitlementStore,
        getInstallId,
        watchEntitlement,
        onComplete: announcePremium,
      }),
    ];
    synchronizeSubscription();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    entitlementStore,
    purchaseStore,
    billing,
    apiUrl,
    ads: { AdBanner, listSponsorAds: () => listSponsorAds(apiClient) },
    start,
  };
}
