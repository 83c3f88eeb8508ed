import {
  buildPurchase,
  createNativeBilling,
  IS_IOS,
  STORE_NAME,
} from '@test/support/subscription-native-store';

const ACCOUNT_TOKEN = '00000000-0000-4000-8000-000000000000';

let store: Awaited<ReturnType<typeof createNativeBilling>>;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await createNativeBilling();
});
afterEach(() => store.stopWatching());

/** Resolves with the outcome's status, or with the error's message key. */
async function purchaseAnnualPlan() {
  const result = store.billing.purchase('annual');
  await jest.runAllTimersAsync();
  return (await result).match(
    ({ status }) => status,
    ({ key }) => key
  );
}

it('gives the store the account token, and on Android the base plan', async () => {
  store.completeSheet(buildPurchase());

  await purchaseAnnualPlan();

  const [request] = store.native.requestPurchase.mock.calls[0]!;
  const sku = 'premium_annual';
  expect(request).toMatchObject(
    IS_IOS
      ? { request: { apple: { sku, appAccountToken: ACCOUNT_TOKEN } } }
      : {
          obfuscatedAccountId: ACCOUNT_TOKEN,
          subscriptionOffers: [{ sku, offerToken: 'premium_annual-token' }],
        }
  );
  expect(JSON.stringify(request)).not.toContain('install-id');
});

it('posts a completed purchase once, and finishes it', async () => {
  store.completeSheet(buildPurchase());

  expect(await purchaseAnnualPlan()).toBe('purchased');
  expect(
    store.server.requests.filter(({ path }) => path === '/purchases')
  ).toEqual([
    {
      path: '/purchases',
      body: {
        installId: 'install-id',
        store: STORE_NAME,
        purchaseToken: 'token-1',
      },
    },
  ]);
  expect(store.finish).toHaveBeenCalledTimes(1);
});

it('accepts a purchase that is returned without an event', async () => {
  store.native.requestPurchase.mockResolvedValue([buildPurchase()]);

  expect(await purchaseAnnualPlan()).toBe('purchased');
});

it('grants a purchase whose finish call fails', async () => {
  store.completeSheet(buildPurchase());
  store.finish.mockRejectedValue(new Error('service-error'));

  expect(await purchaseAnnualPlan()).toBe('purchased');
});

it('neither grants nor finishes a pending purchase', async () => {
  store.completeSheet(
    buildPurchase({ purchaseState: 'pending', purchaseToken: 'pending' })
  );

  expect(await purchaseAnnualPlan()).toBe('pending');
  expect(store.finish).not.toHaveBeenCalled();
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['purchase-error', 'billing.failed'],
  ['network-error', 'billing.storeUnavailable'],
  ['billing-unavailable', 'billing.notAllowed'],
  ['item-unavailable', 'billing.notForSale'],
  ['service-disconnected', 'billing.interrupted'],
  ['interrupted', 'billing.interrupted'],
])('reports the store error %s as %s', async (code, expectedOutcome) => {
  store.failSheet(code);

  expect(await purchaseAnnualPlan()).toBe(expectedOutcome);
});

it('ends a request that the store drops without an event', async () => {
  store.native.requestPurchase.mockResolvedValue([]);

  expect(await purchaseAnnualPlan()).toBe('billing.interrupted');
});

it('restores a subscription that the store account already owns', async () => {
  store.failSheet('already-owned');
  store.native.getAvailableItems.mockResolvedValue([buildPurchase()]);

  expect(await purchaseAnnualPlan()).toBe('owned');
  expect(store.server.entitlement.status).toBe('active');
});

it.each([
  ['is unreachable', 'unreachable', 'unconfirmed'],
  ['answers 503', { status: 503, data: {} }, 'unconfirmed'],
  ['refuses the token', { status: 422, data: {} }, 'billing.invalidPurchase'],
] as const)(
  'leaves the purchase unfinished when the server %s',
  async (_name, fault, expectedOutcome) => {
    store.completeSheet(buildPurchase());
    store.server.faults.set('/purchases', fault);

    expect(await purchaseAnnualPlan()).toBe(expectedOutcome);
    expect(store.finish).not.toHaveBeenCalled();
  }
);

it('finishes an expired transaction, so that the next try can buy', async () => {
  store.completeSheet(buildPurchase());
  store.server.setStatus('expired');
  store.server.faults.set('/purchases', {
    status: 200,
    data: store.server.entitlement,
  });

  expect(await purchaseAnnualPlan()).toBe('billing.failed');
  expect(store.finish).toHaveBeenCalledTimes(1);
});

it('opens no purchase sheet when the checkout call fails', async () => {
  store.server.faults.set('/checkout', 'unreachable');

  expect(await purchaseAnnualPlan()).toBe('billing.serverUnavailable');
  expect(store.native.requestPurchase).not.toHaveBeenCalled();
});
