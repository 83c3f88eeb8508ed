import {
  deepLinkToSubscriptions,
  endConnection,
  ErrorCode,
  fetchProducts,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { err, ok, type Result } from 'neverthrow';
import { Platform } from 'react-native';

import type { Message } from '@/core/i18n/message';

import type { BillingResult } from '../../domain/billing';
import type { StoreClient, StoreOutcome } from '../../domain/store-client';
import {
  convertProduct,
  convertPurchase,
  convertPurchaseError,
  getErrorCode,
  type StoreProduct,
} from './store-values';

/** How long an empty `requestPurchase` result waits for its error event. */
const ERROR_EVENT_TIMEOUT_MS = 2000;

interface PurchaseRequest {
  readonly productId: string;
  readonly resolve: (result: Result<StoreOutcome, Message>) => void;
}

/** The App Store on iOS, and Google Play on Android. */
export function createExpoIapStoreClient(): StoreClient {
  let products: readonly StoreProduct[] = [];
  let activeRequest: PurchaseRequest | undefined;

  /** Returns false when no request awaits `purchase`. */
  function resolveRequest(purchase: Purchase): boolean {
    const [converted] = convertPurchase(purchase);
    if (!converted || activeRequest?.productId !== purchase.productId) {
      return false;
    }
    activeRequest.resolve(ok({ status: 'delivered', purchase: converted }));
    return true;
  }

  async function showPurchaseSheet(
    { productId: sku, resolve }: PurchaseRequest,
    accountToken: string
  ): Promise<void> {
    const offerToken = products.find((p) => p.productId === sku)?.offerToken;
    await initConnection();
    const result = await requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: accountToken },
        google: {
          skus: [sku],
          obfuscatedAccountId: accountToken,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      },
    });
    // iOS sends no event for a transaction that it has delivered before.
    const purchases = [result ?? []].flat();
    purchases.forEach(resolveRequest);
    if (purchases.length > 0) return;
    // Android returns no purchase after a failure, and sends an error event.
    setTimeout(
      () => resolve(err({ key: 'billing.interrupted' })),
      ERROR_EVENT_TIMEOUT_MS
    );
  }

  return {
    watchPurchases(onPurchase) {
      const subscriptions = [
        purchaseUpdatedListener((purchase) => {
          if (resolveRequest(purchase)) return;
          convertPurchase(purchase).forEach((later) => onPurchase(later));
        }),
        purchaseErrorListener((error) =>
          activeRequest?.resolve(convertPurchaseError(error))
        ),
      ];
      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        endConnection().catch(() => undefined);
      };
    },

    getOffers: (listings) =>
      callStore(async () => {
        const skus = listings.map(({ productId }) => productId);
        const fetched = await fetchProducts({ skus, type: 'subs' });
        products = (fetched ?? []).flatMap(convertProduct);
        return listings.flatMap(({ plan, productId }) =>
          products
            .filter((product) => product.productId === productId)
            .map(({ displayPrice, amount }) => ({
              plan,
              productId,
              displayPrice,
              amount,
            }))
        );
      }),

    async requestPurchase(productId, { accountToken }) {
      const result = await new Promise<Result<StoreOutcome, Message>>(
        (resolve) => {
          activeRequest = { productId, resolve };
          showPurchaseSheet(activeRequest, accountToken).catch((error) =>
            resolve(convertPurchaseError(error))
          );
        }
      );
      activeRequest = undefined;
      return result;
    },

    getUnfinishedPurchases: () =>
      callStore(async () =>
        (await listUnfinishedPurchases()).flatMap(convertPurchase)
      ),

    restorePurchases: () =>
      callStore(async () => {
        try {
          await restorePurchases();
        } catch (error) {
          if (getErrorCode(error) === ErrorCode.UserCancelled) return undefined;
          throw error;
        }
        return (await getAvailablePurchases()).flatMap(convertPurchase);
      }),

    openManagement: () => callStore(() => deepLinkToSubscriptions()),
  };
}

/** Connects first: the store can drop its connection at any time. */
async function callStore<Value>(
  call: () => Promise<Value>
): BillingResult<Value> {
  try {
    await initConnection();
    return ok(await call());
  } catch {
    return err({ key: 'billing.storeUnavailable' });
  }
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  return (await getAvailablePurchases()).filter(
    (purchase) =>
      !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)
  );
}
