import {
  ErrorCode,
  finishTransaction,
  type Product,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';

import type { Message, MessageKey } from '@/core/i18n/message';

import type { StoreOutcome, StorePurchase } from '../../domain/store-client';

export interface StoreProduct {
  readonly productId: string;
  readonly displayPrice: string;
  readonly amount: number | undefined;
  /** Google Play's token for the base plan. */
  readonly offerToken?: string;
}

/** Returns no element for a product that cannot be bought. */
export function convertProduct(
  product: Product | ProductSubscription
): StoreProduct[] {
  const productId = product.id;
  if (product.platform === 'ios') {
    const amount = product.price ?? undefined;
    return [{ productId, displayPrice: product.displayPrice, amount }];
  }
  // A base plan has no offer id, so the library gives it the base plan's id.
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.id === offer.basePlanIdAndroid
  );
  if (!basePlan?.offerTokenAndroid) return [];
  const { displayPrice, price, offerTokenAndroid } = basePlan;
  return [
    { productId, displayPrice, amount: price, offerToken: offerTokenAndroid },
  ];
}

/** Returns no element for a purchase that the server could not verify. */
export function convertPurchase(purchase: Purchase): StorePurchase[] {
  const { store, purchaseToken, purchaseState } = purchase;
  if (!purchaseToken || (store !== 'apple' && store !== 'google')) return [];
  return [
    {
      store,
      purchaseToken,
      isPending: purchaseState !== 'purchased',
      // After a failure the store lists the purchase as unfinished again.
      finish: () =>
        finishTransaction({ purchase, isConsumable: false }).catch(
          () => undefined
        ),
    },
  ];
}

const storeErrorSchema = z.object({ code: z.enum(ErrorCode) });

export function getErrorCode(error: unknown): ErrorCode {
  return storeErrorSchema.safeParse(error).data?.code ?? ErrorCode.Unknown;
}

const MESSAGE_KEYS: Partial<Record<ErrorCode, MessageKey>> = {
  [ErrorCode.BillingUnavailable]: 'billing.notAllowed',
  [ErrorCode.IapNotAvailable]: 'billing.notAllowed',
  [ErrorCode.ItemUnavailable]: 'billing.notForSale',
  [ErrorCode.SkuNotFound]: 'billing.notForSale',
  [ErrorCode.InitConnection]: 'billing.storeUnavailable',
  [ErrorCode.NotPrepared]: 'billing.storeUnavailable',
  [ErrorCode.NetworkError]: 'billing.storeUnavailable',
  [ErrorCode.ConnectionClosed]: 'billing.interrupted',
  [ErrorCode.Interrupted]: 'billing.interrupted',
  [ErrorCode.ServiceDisconnected]: 'billing.interrupted',
  [ErrorCode.ServiceTimeout]: 'billing.interrupted',
};

/** The library reports several ordinary outcomes as errors. */
export function convertPurchaseError(
  error: unknown
): Result<StoreOutcome, Message> {
  const code = getErrorCode(error);
  switch (code) {
    case ErrorCode.UserCancelled:
      return ok({ status: 'cancelled' });
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return ok({ status: 'deferred' });
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return ok({ status: 'owned' });
    default:
      return err({ key: MESSAGE_KEYS[code] ?? 'billing.failed' });
  }
}
