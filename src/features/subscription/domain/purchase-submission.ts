import { err, ok } from 'neverthrow';

import type { ApiResult } from '@/core/http/api-client';

import { getApiErrorMessage } from './api-error-message';
import type { BillingResult, PurchaseOutcome } from './billing';
import { type Entitlement, hasPremiumStatus, isRefusal } from './entitlement';
import type { StorePurchase } from './store-client';
import type { SubscriptionApi } from './subscription-api';

/** Finishes `purchase` only once the server has recorded it as paid. */
export async function submitPurchase(
  api: SubscriptionApi,
  { store, purchaseToken, isPending, finish }: StorePurchase
): ApiResult<Entitlement> {
  const result = await api.submitPurchase({ store, purchaseToken });
  if (result.isOk() && !isPending && result.value.status !== 'none') {
    await finish();
  }
  return result;
}

/** Submits the purchase that a checkout has just produced. */
export async function confirmPurchase(
  api: SubscriptionApi,
  purchase: StorePurchase
): BillingResult<PurchaseOutcome> {
  const result = await submitPurchase(api, purchase);
  if (purchase.isPending) return ok({ status: 'pending' });
  if (result.isErr()) {
    return isRefusal(result.error)
      ? err({ key: 'billing.invalidPurchase' })
      : ok({ status: 'unconfirmed' });
  }
  const entitlement = result.value;
  if (entitlement.status === 'none') return ok({ status: 'unconfirmed' });
  // The App Store can answer a purchase with an old, unfinished transaction.
  if (entitlement.status === 'expired') return err({ key: 'billing.failed' });
  return ok({ status: 'purchased', entitlement });
}

/** Submits every purchase, and resolves with a premium entitlement. */
export async function submitRestoredPurchases(
  api: SubscriptionApi,
  purchases: readonly StorePurchase[]
): BillingResult<Entitlement> {
  const results = await Promise.all(
    purchases.map((purchase) => submitPurchase(api, purchase))
  );
  for (const result of results) {
    if (result.isOk() && hasPremiumStatus(result.value)) {
      return ok(result.value);
    }
  }
  const failure = results.find((result) => result.isErr());
  return err(
    failure
      ? getApiErrorMessage(failure.error)
      : { key: 'restore.nothingInStore' }
  );
}
