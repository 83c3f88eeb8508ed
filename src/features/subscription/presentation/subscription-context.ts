import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { Billing } from '../domain/billing';
import { type EntitlementStore, isFreeUser } from './stores/entitlement-store';
import type { PurchaseStore } from './stores/purchase-store';

export interface SubscriptionContextValue {
  readonly entitlementStore: EntitlementStore;
  readonly purchaseStore: PurchaseStore;
  readonly billing: Billing;
  /** The server's address, which also hosts the legal pages. */
  readonly apiUrl: string;
}

export const [SubscriptionContext, useSubscription] =
  createRequiredContext<SubscriptionContextValue>('SubscriptionContext');

export function useIsPremium(): boolean {
  const { entitlementStore } = useSubscription();
  return useStore(entitlementStore, (state) => state.isPremium);
}

/** True only for a known free user, so that no subscriber requests an ad. */
export function useShowsAds(): boolean {
  return useStore(useSubscription().entitlementStore, isFreeUser);
}
