import type { ApiResult } from '@/core/http/api-client';

import type { Entitlement } from './entitlement';
import type { Plan, PlanListing } from './plan';

/** The `ApiError` code of a call that needs an unreadable install id. */
export const INSTALL_ID_ERROR_CODE = 'install_id_unavailable';

/** Resolves with `undefined` while the id cannot be read or saved. */
export type GetInstallId = () => Promise<string | undefined>;

export interface Checkout {
  /** Identifies the purchase to the store, which never sees the install id. */
  readonly accountToken: string;
  /** Null when the store shows its own purchase sheet. */
  readonly checkoutUrl: string | null;
}

export interface PurchaseProof {
  readonly store: 'apple' | 'google';
  readonly purchaseToken: string;
}

/** The subscription server, called on behalf of this install. */
export interface SubscriptionApi {
  listPlans(): ApiResult<readonly PlanListing[]>;
  refreshEntitlement(): ApiResult<Entitlement>;
  startCheckout(plan: Plan, email?: string): ApiResult<Checkout>;
  submitPurchase(proof: PurchaseProof): ApiResult<Entitlement>;
  requestRestoreCode(email: string): ApiResult<undefined>;
  redeemRestoreCode(email: string, code: string): ApiResult<Entitlement>;
  /** Resolves with the address as the server stored it. */
  correctEmail(email: string): ApiResult<string>;
}

/**
 * Calls `onChange` when the entitlement may have changed.
 * Returns the unsubscribe function.
 */
export type WatchEntitlement = (
  installId: string,
  onChange: () => void
) => () => void;
