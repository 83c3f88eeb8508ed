import { InProcessServer } from '@dev/adapters/subscription/in-process-server';
import { Linking, Platform } from 'react-native';

import { createExpoIapStoreClient } from '@/features/subscription/data/expo-iap';
import { createHttpSubscriptionApi } from '@/features/subscription/data/http-subscription-api';
import { createStoreBilling } from '@/features/subscription/domain/store-billing';

// Only the native module is replaced, so expo-iap's own JavaScript runs.
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const module = {};
  return { __esModule: true, default: module, getNativeModule: () => module };
});

export const IS_IOS = Platform.OS === 'ios';
export const STORE_NAME = IS_IOS ? 'apple' : 'google';

export function buildPurchase(overrides: object = {}) {
  return {
    id: 'transaction-1',
    transactionId: 'transaction-1',
    productId: 'premium_annual',
    purchaseState: 'purchased',
    purchaseToken: 'token-1',
    store: STORE_NAME,
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: 1,
    ...overrides,
  };
}

export function buildProduct(id: string, price: number) {
  const prices = { price, displayPrice: `${price} €` };
  if (IS_IOS) return { id, platform: 'ios', type: 'subs', ...prices };
  const trial = { price: 0, displayPrice: 'Free', basePlanIdAndroid: 'base' };
  return {
    id,
    platform: 'android',
    type: 'subs',
    subscriptionOffers: [
      { ...trial, id: 'trial', offerTokenAndroid: 'trial-token' },
      { ...trial, ...prices, id: 'base', offerTokenAndroid: `${id}-token` },
    ],
  };
}

/** Builds the release `Billing` on a fake of expo-iap's native module. */
export async function createNativeBilling() {
  const listeners = new Map<string, (payload: object) => void>();
  const finish = jest.fn(async () => true);
  const openManagement = jest.fn(async () => undefined);
  // On iOS the library opens the App Store's page by its URL.
  jest.mocked(Linking.openURL).mockImplementation(openManagement);
  const native = Object.assign(
    jest.requireMock('expo-iap/build/ExpoIapModule').default as object,
    {
      addListener: jest.fn((name: string, listener: () => void) => {
        listeners.set(name, listener);
        return { remove: () => listeners.delete(name) };
      }),
      initConnection: jest.fn(async () => true),
      endConnection: jest.fn(async () => true),
      fetchProducts: jest.fn(async () => [
        buildProduct('premium_monthly', 3),
        buildProduct('premium_annual', 18),
      ]),
      requestPurchase: jest.fn<Promise<unknown>, [unknown]>(),
      getAvailableItems: jest.fn(async (): Promise<object[]> => []),
      getPendingTransactionsIOS: jest.fn(async (): Promise<object[]> => []),
      syncIOS: jest.fn(async () => true),
      finishTransaction: finish,
      acknowledgePurchaseAndroid: finish,
      deepLinkToSubscriptionsAndroid: openManagement,
    }
  );
  const emit = (name: string, payload: object) =>
    listeners.get(name)?.(payload);

  const server = new InProcessServer();
  const billing = createStoreBilling(
    createHttpSubscriptionApi(server, async () => 'install-id'),
    createExpoIapStoreClient()
  );
  const onEntitlement = jest.fn();
  const stopWatching = billing.watchPurchases(onEntitlement);
  await billing.getPlans();

  return {
    billing,
    server,
    native,
    finish,
    openManagement,
    onEntitlement,
    stopWatching,
    emit,
    /** Both platforms send an event and then return the purchase. */
    completeSheet(purchase: object) {
      native.requestPurchase.mockImplementation(async () => {
        emit('purchase-updated', purchase);
        return IS_IOS ? purchase : [purchase];
      });
    },
    /** iOS rejects. Android returns no purchase, and sends an event later. */
    failSheet(code: string) {
      native.requestPurchase.mockImplementation(async () => {
        if (IS_IOS) throw Object.assign(new Error(code), { code });
        setTimeout(() => emit('purchase-error', { code }));
        return [];
      });
    },
  };
}
