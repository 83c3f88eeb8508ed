import type { Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';

import type { Entitlement } from './entitlement';
import type { Plan, PlanOffer } from './plan';

export type BillingResult<Value> = Promise<Result<Value, Message>>;

export type PurchaseOutcome =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  /** The install or its store account had a subscription already. */
  | { readonly status: 'owned'; readonly entitlement: Entitlement }
  /** The store awaits a payment or an approval. */
  | { readonly status: 'pending' }
  /** The store took the payment, and the server has not confirmed it yet. */
  | { readonly status: 'unconfirmed' }
  | { readonly status: 'cancelled' };

/** No method rejects, and none changes the app's entitlement by itself. */
export interface Billing {
  /** Resolves with at least one offer. */
  getPlans(): BillingResult<readonly PlanOffer[]>;
  purchase(plan: Plan, email?: string): BillingResult<PurchaseOutcome>;
  /** Without `code`, mails one and resolves with `undefined`. */
  restore(email: string, code?: string): BillingResult<Entitlement | undefined>;
  /** Resolves with `undefined` when the user cancels the store's sign-in. */
  restoreFromStore(): BillingResult<Entitlement | undefined>;
  /** Opens the store's subscription page. */
  openManagement(): BillingResult<void>;
  /** Resolves with the address as the server stored it. */
  correctEmail(email: string): BillingResult<string>;
  /**
   * Reports purchases that complete outside `purchase`.
   * Returns the unsubscribe function.
   */
  watchPurchases(onEntitlement: (entitlement: Entitlement) => void): () => void;
  /** Submits interrupted purchases, and reports them to `watchPurchases`. */
  resumePurchases(): Promise<void>;
}
