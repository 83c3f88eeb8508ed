import type { BillingResult } from './billing';
import type { PlanListing, PlanOffer } from './plan';
import type { Checkout, PurchaseProof } from './subscription-api';

export interface StorePurchase extends PurchaseProof {
  readonly isPending: boolean;
  /** Tells the store that the purchase is delivered. Never rejects. */
  finish(): Promise<void>;
}

export type StoreOutcome =
  | { readonly status: 'delivered'; readonly purchase: StorePurchase }
  /** `deferred` is a pending purchase that has no token yet. */
  | { readonly status: 'deferred' | 'cancelled' | 'owned' };

/** An app store's billing. No method rejects. */
export interface StoreClient {
  /** Reports purchases that no `requestPurchase` call awaits. */
  watchPurchases(onPurchase: (purchase: StorePurchase) => void): () => void;
  /** Adds the store's prices, and omits the products that it does not sell. */
  getOffers(listings: readonly PlanListing[]): BillingResult<PlanOffer[]>;
  requestPurchase(
    productId: string,
    checkout: Checkout
  ): BillingResult<StoreOutcome>;
  getUnfinishedPurchases(): BillingResult<StorePurchase[]>;
  /** Resolves with `undefined` when the user cancels the store's sign-in. */
  restorePurchases(): BillingResult<StorePurchase[] | undefined>;
  openManagement(): BillingResult<void>;
}
