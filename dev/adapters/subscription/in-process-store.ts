import { err, ok } from 'neverthrow';

import type {
  StoreClient,
  StorePurchase,
} from '@/features/subscription/domain/store-client';

import { getListedOffers } from './listed-offers';

export const CHECKOUT_OUTCOMES = [
  'approved',
  'pending',
  'cancelled',
  'declined',
  'stalled',
] as const;

/** A store with no pages: every checkout ends at once with `outcome`. */
export class InProcessStore implements StoreClient {
  outcome: (typeof CHECKOUT_OUTCOMES)[number] = 'approved';
  /** Whether the device's store account has a subscription to restore. */
  hasSubscription = false;
  managementOpenCount = 0;

  readonly getOffers = getListedOffers;

  readonly watchPurchases: StoreClient['watchPurchases'] = () => () =>
    undefined;

  readonly getUnfinishedPurchases: StoreClient['getUnfinishedPurchases'] =
    async () => ok([]);

  readonly restorePurchases: StoreClient['restorePurchases'] = async () =>
    ok(this.hasSubscription ? [createPurchase('approved')] : []);

  readonly openManagement: StoreClient['openManagement'] = async () => {
    this.managementOpenCount += 1;
    return ok();
  };

  readonly requestPurchase: StoreClient['requestPurchase'] = async () => {
    switch (this.outcome) {
      case 'stalled':
        return new Promise(() => undefined);
      case 'declined':
        return err({ key: 'billing.failed' });
      case 'cancelled':
        return ok({ status: 'cancelled' });
      default:
        return ok({
          status: 'delivered',
          purchase: createPurchase(this.outcome),
        });
    }
  };
}

function createPurchase(state: 'approved' | 'pending'): StorePurchase {
  return {
    store: 'google',
    purchaseToken: state,
    isPending: state === 'pending',
    finish: async () => undefined,
  };
}
