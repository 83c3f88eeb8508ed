import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Message } from '@/core/i18n/message';

import type { Billing } from '../../domain/billing';
import type { Plan } from '../../domain/plan';
import type { EntitlementStore } from './entitlement-store';

export type Purchase =
  | { readonly status: 'idle' | 'cancelled' }
  | { readonly status: 'failed'; readonly error: Message }
  | {
      readonly status: 'purchasing' | 'pending' | 'unconfirmed' | 'purchased';
      readonly email: string | undefined;
    };

interface PurchaseState {
  readonly purchase: Purchase;
  /** The typed e-mail, which outlives the Paywall and prefills Restore. */
  readonly emailText: string;
  setEmailText(emailText: string): void;
  startPurchase(plan: Plan, email: string | undefined): Promise<void>;
  /** Marks the purchase as complete, with the e-mail that restores it. */
  completePurchase(email: string | undefined): void;
  resetPurchase(): void;
  /** Resets a purchase that has ended, and keeps one that is in progress. */
  dismissOutcome(): void;
}

/** Holds the purchase in progress, which can outlast the Paywall. */
export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(
  billing: Pick<Billing, 'purchase'>,
  entitlementStore: EntitlementStore
): PurchaseStore {
  const { applyEntitlement, refreshEntitlement } = entitlementStore.getState();

  return createStore<PurchaseState>((set, get) => ({
    purchase: { status: 'idle' },
    emailText: '',
    setEmailText: (emailText) => set({ emailText }),
    completePurchase: (email) =>
      set({ purchase: { status: 'purchased', email } }),
    resetPurchase: () => set({ purchase: { status: 'idle' } }),

    dismissOutcome() {
      const { purchase, resetPurchase } = get();
      if (purchase.status !== 'purchasing' && !isPending(purchase)) {
        resetPurchase();
      }
    },

    async startPurchase(plan, email) {
      if (get().purchase.status === 'purchasing') return;
      set({ purchase: { status: 'purchasing', email } });

      const result = await billing.purchase(plan, email);
      if (result.isErr()) {
        set({ purchase: { status: 'failed', error: result.error } });
        return;
      }

      const outcome = result.value;
      if ('entitlement' in outcome) applyEntitlement(outcome.entitlement);
      if (outcome.status === 'owned') {
        get().resetPurchase();
      } else if (entitlementStore.getState().isPremium) {
        get().completePurchase(email);
      } else {
        set({ purchase: { status: outcome.status, email } });
        // The store's webhook may have reached the server in the meantime.
        await refreshEntitlement();
      }
    },
  }));
}

export function isPending(
  purchase: Purchase
): purchase is Purchase & { readonly status: 'pending' | 'unconfirmed' } {
  return purchase.status === 'pending' || purchase.status === 'unconfirmed';
}
