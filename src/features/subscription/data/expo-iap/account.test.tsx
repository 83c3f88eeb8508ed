import {
  buildProduct,
  buildPurchase,
  createNativeBilling,
  IS_IOS,
} from '@test/support/subscription-native-store';

let store: Awaited<ReturnType<typeof createNativeBilling>>;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await createNativeBilling();
});
afterEach(() => store.stopWatching());

describe('plans', () => {
  it('registers both listeners before it connects', () => {
    const { addListener, initConnection } = store.native;

    expect(addListener.mock.invocationCallOrder[1]).toBeLessThan(
      initConnection.mock.invocationCallOrder[0]!
    );
  });

  it("replaces the server's prices with the store's", async () => {
    expect((await store.billing.getPlans())._unsafeUnwrap()).toMatchObject([
      { plan: 'annual', displayPrice: '18 €', amount: 18 },
      { plan: 'monthly', displayPrice: '3 €', amount: 3 },
    ]);
  });

  it('omits a plan that the store does not return', async () => {
    store.native.fetchProducts.mockResolvedValue([
      buildProduct('premium_monthly', 3),
    ]);

    expect((await store.billing.getPlans())._unsafeUnwrap()).toMatchObject([
      { plan: 'monthly' },
    ]);
  });

  it('fails when the store returns no plan', async () => {
    store.native.fetchProducts.mockResolvedValue([]);

    expect((await store.billing.getPlans())._unsafeUnwrapErr().key).toBe(
      'billing.notForSale'
    );
  });

  it('connects again after a failed connection', async () => {
    store.native.initConnection.mockRejectedValueOnce(new Error('offline'));

    expect((await store.billing.getPlans()).isErr()).toBe(true);
    expect((await store.billing.getPlans()).isOk()).toBe(true);
  });
});

describe('later delivery', () => {
  const getUnfinishedMock = () =>
    store.native[IS_IOS ? 'getPendingTransactionsIOS' : 'getAvailableItems'];

  it('grants and finishes a purchase that arrives as an event', async () => {
    store.emit('purchase-updated', buildPurchase());
    await jest.runAllTimersAsync();

    expect(store.onEntitlement).toHaveBeenCalledWith(
      expect.objectContaining({ status: 'active' })
    );
    expect(store.finish).toHaveBeenCalledTimes(1);
  });

  it('resumes an interrupted purchase once the server answers', async () => {
    getUnfinishedMock().mockResolvedValue([buildPurchase()]);
    store.server.faults.set('/purchases', 'unreachable');
    await store.billing.resumePurchases();
    expect(store.finish).not.toHaveBeenCalled();

    store.server.faults.clear();
    await store.billing.resumePurchases();

    expect(store.onEntitlement).toHaveBeenCalledTimes(1);
    expect(store.finish).toHaveBeenCalledTimes(1);
  });

  it('does not post a finished purchase again', async () => {
    store.native.getAvailableItems.mockResolvedValue([
      buildPurchase({ isAcknowledgedAndroid: true }),
    ]);

    await store.billing.resumePurchases();

    expect(store.server.requests.map(({ path }) => path)).toEqual(['/plans']);
  });
});

describe('store restore', () => {
  it('links the subscription of the store account', async () => {
    store.native.getAvailableItems.mockResolvedValue([buildPurchase()]);

    const result = await store.billing.restoreFromStore();

    expect(result._unsafeUnwrap()?.status).toBe('active');
  });

  it('says so when the account has no subscription', async () => {
    const result = await store.billing.restoreFromStore();

    expect(result._unsafeUnwrapErr().key).toBe('restore.nothingInStore');
  });

  it('tells an unreachable server from an empty account', async () => {
    store.native.getAvailableItems.mockResolvedValue([buildPurchase()]);
    store.server.faults.set('/purchases', 'unreachable');

    const result = await store.billing.restoreFromStore();

    expect(result._unsafeUnwrapErr().key).toBe('billing.serverUnavailable');
  });

  it('treats a cancelled sign-in as no error', async () => {
    store.native[IS_IOS ? 'syncIOS' : 'getAvailableItems'].mockRejectedValue(
      Object.assign(new Error('cancelled'), { code: 'user-cancelled' })
    );

    const result = await store.billing.restoreFromStore();

    expect(result._unsafeUnwrap()).toBeUndefined();
  });
});

describe('management', () => {
  it("opens the store's subscription page", async () => {
    expect((await store.billing.openManagement()).isOk()).toBe(true);
    expect(store.openManagement).toHaveBeenCalledTimes(1);
  });

  it('reports a page that does not open', async () => {
    store.openManagement.mockRejectedValue(new Error('no activity'));

    expect((await store.billing.openManagement()).isErr()).toBe(true);
  });
});
