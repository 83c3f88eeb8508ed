import { err, ok } from 'neverthrow';

import { getApiErrorMessage } from './api-error-message';
import type { Billing, BillingResult, PurchaseOutcome } from './billing';
import { type Entitlement, hasPremiumStatus } from './entitlement';
import { type Plan, type PlanOffer, PLANS } from './plan';
import {
  confirmPurchase,
  submitPurchase,
  submitRestoredPurchases,
} from './purchase-submission';
import type { StoreClient, StorePurchase } from './store-client';
import type { SubscriptionApi } from './subscription-api';

/** Sells through `storeClient`, and lets the server verify every purchase. */
export function createStoreBilling(
  api: SubscriptionApi,
  storeClient: StoreClient
): Billing {
  let offers: readonly PlanOffer[] = [];
  let onEntitlement: ((entitlement: Entitlement) => void) | undefined;

  async function getPlans(): BillingResult<readonly PlanOffer[]> {
    const listings = await api.listPlans();
    if (listings.isErr()) return err(getApiErrorMessage(listings.error));
    const storeOffers = await storeClient.getOffers(listings.value);
    if (storeOffers.isErr()) return storeOffers;

    offers = PLANS.flatMap((plan) =>
      storeOffers.value.filter((offer) => offer.plan === plan)
    );
    return offers.length > 0 ? ok(offers) : err({ key: 'billing.notForSale' });
  }

  async function purchase(
    plan: Plan,
    email?: string
  ): BillingResult<PurchaseOutcome> {
    const offer = offers.find((candidate) => candidate.plan === plan);
    if (!offer) return err({ key: 'billing.notForSale' });

    const checkout = await api.startCheckout(plan, email);
    if (checkout.isErr()) {
      if (checkout.error.code !== 'already_entitled') {
        return err(getApiErrorMessage(checkout.error));
      }
      return (await api.refreshEntitlement())
        .map(createOwnedOutcome)
        .mapErr(getApiErrorMessage);
    }

    const result = await storeClient.requestPurchase(
      offer.productId,
      checkout.value
    );
    if (result.isErr()) return err(result.error);
    switch (result.value.status) {
      case 'delivered':
        return confirmPurchase(api, result.value.purchase);
      case 'deferred':
        return ok({ status: 'pending' });
      case 'cancelled':
        return ok({ status: 'cancelled' });
      case 'owned':
        return (await restoreFromStore()).map((entitlement) =>
          entitlement
            ? createOwnedOutcome(entitlement)
            : { status: 'cancelled' }
        );
    }
  }

  async function restoreFromStore(): BillingResult<Entitlement | undefined> {
    const purchases = await storeClient.restorePurchases();
    if (purchases.isErr()) return err(purchases.error);
    if (!purchases.value) return ok(undefined);
    return submitRestoredPurchases(api, purchases.value);
  }

  /** After a failure the purchase stays unfinished, for `resumePurchases`. */
  async function reportPurchase(storePurchase: StorePurchase): Promise<void> {
    const result = await submitPurchase(api, storePurchase);
    if (result.isOk()) onEntitlement?.(result.value);
  }

  return {
    getPlans,
    purchase,
    restoreFromStore,
    openManagement: () => storeClient.openManagement(),

    async restore(email, code) {
      if (code === undefined) {
        return (await api.requestRestoreCode(email)).mapErr(getApiErrorMessage);
      }
      const result = await api.redeemRestoreCode(email, code);
      if (result.isOk() && !hasPremiumStatus(result.value)) {
        return err({ key: 'restore.subscriptionEnded' });
      }
      return result.mapErr(getApiErrorMessage);
    },

    correctEmail: async (email) =>
      (await api.correctEmail(email)).mapErr(getApiErrorMessage),

    watchPurchases(listener) {
      onEntitlement = listener;
      const stopWatching = storeClient.watchPurchases(reportPurchase);
      return () => {
        onEntitlement = undefined;
        stopWatching();
      };
    },

    async resumePurchases() {
      const purchases = await storeClient.getUnfinishedPurchases();
      for (const unfinished of purchases.unwrapOr([])) {
        await reportPurchase(unfinished);
      }
    },
  };
}

function createOwnedOutcome(entitlement: Entitlement): PurchaseOutcome {
  return { status: 'owned', entitlement };
}
