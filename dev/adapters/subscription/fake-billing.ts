import { createURL } from 'expo-linking';
import {
  maybeCompleteAuthSession,
  openAuthSessionAsync,
  openBrowserAsync,
} from 'expo-web-browser';
import { err, ok, type Result } from 'neverthrow';
import { Platform } from 'react-native';

import type { Message } from '@/core/i18n/message';
import type { Billing } from '@/features/subscription/domain/billing';
import { createStoreBilling } from '@/features/subscription/domain/store-billing';
import type {
  StoreClient,
  StoreOutcome,
} from '@/features/subscription/domain/store-client';
import type {
  GetInstallId,
  SubscriptionApi,
} from '@/features/subscription/domain/subscription-api';

import { getListedOffers } from './listed-offers';

const WINDOW_NAME = 'ringmark-checkout';
const WINDOW_FEATURES = 'width=420,height=640';

// In a browser the checkout returns to a second copy of the app, in the popup.
// This passes its URL to the opener, which then closes the popup.
maybeCompleteAuthSession();

/** Buys from the development server's fake store, on its hosted pages. */
export function createFakeBilling(
  apiUrl: string,
  api: SubscriptionApi,
  getInstallId: GetInstallId
): Billing {
  const billing = createStoreBilling(
    api,
    createHostedStoreClient(apiUrl, getInstallId)
  );
  if (Platform.OS !== 'web') return billing;

  return {
    ...billing,
    async purchase(plan, email) {
      // A browser allows a popup only during the press, and the checkout URL
      // arrives later. The auth session then reuses this window by its name.
      const popup = window.open('', WINDOW_NAME, WINDOW_FEATURES);
      const result = await billing.purchase(plan, email);
      popup?.close();
      return result;
    },
  };
}

function createHostedStoreClient(
  apiUrl: string,
  getInstallId: GetInstallId
): StoreClient {
  return {
    getOffers: getListedOffers,
    // The fake store has no account on the device: it delivers by webhook only.
    watchPurchases: () => () => undefined,
    getUnfinishedPurchases: async () => ok([]),
    restorePurchases: async () => ok([]),

    async requestPurchase(_productId, { checkoutUrl }) {
      if (!checkoutUrl) return err({ key: 'billing.notForSale' });
      // Android also routes this link, so it names the screen that is open.
      const returnUrl = `${createURL('paywall')}?${new URLSearchParams({ apiUrl })}`;
      try {
        const result = await openAuthSessionAsync(
          `${checkoutUrl}&${new URLSearchParams({ returnUrl })}`,
          returnUrl,
          { windowName: WINDOW_NAME, preferEphemeralSession: true }
        );
        if (result.type !== 'success') return ok({ status: 'cancelled' });
        return readOutcome(new URL(result.url).searchParams);
      } catch {
        return err({ key: 'paywall.pageFailed' });
      }
    },

    async openManagement() {
      const installId = await getInstallId();
      if (!installId) return err({ key: 'billing.storageFailed' });
      return openBrowserAsync(
        `${apiUrl}/dev/store/manage?installId=${installId}`
      ).then(
        () => ok(),
        () => err({ key: 'paywall.pageFailed' })
      );
    },
  };
}

function readOutcome(params: URLSearchParams): Result<StoreOutcome, Message> {
  const purchaseToken = params.get('purchaseToken');
  if (!purchaseToken) return err({ key: 'billing.failed' });
  return ok({
    status: 'delivered',
    purchase: {
      store: 'google',
      purchaseToken,
      isPending: params.get('outcome') === 'pending',
      finish: async () => undefined,
    },
  });
}
