import { createTestSubscriptionAdapters } from '@test/support/subscription-adapters';
import { startSubscriptionServices } from '@test/support/subscription-services';
import { ok } from 'neverthrow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startWithPlans() {
  const adapters = createTestSubscriptionAdapters();
  const services = await startSubscriptionServices(adapters);
  await services.billing.getPlans();
  return {
    ...services,
    ...adapters,
    getPurchase: () => services.purchaseStore.getState().purchase,
    subscribe: () =>
      services.purchaseStore
        .getState()
        .startPurchase('annual', 'name@example.com'),
  };
}

it('listens to the server only while a purchase is pending', async () => {
  const { server, store, subscribe } = await startWithPlans();
  expect(server.listeners.size).toBe(0);

  store.outcome = 'pending';
  await subscribe();
  expect(server.listeners.size).toBe(1);

  server.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(server.listeners.size).toBe(0);
});

it('completes and announces a pending purchase without the socket', async () => {
  const services = await startWithPlans();
  services.store.outcome = 'pending';
  await services.subscribe();
  services.server.listeners.clear();
  services.server.setStatus('active');

  await services.returnToForeground();

  expect(services.getPurchase()).toEqual({
    status: 'purchased',
    email: 'name@example.com',
  });
  expect(services.notificationStore.getState().snackbar?.message.key).toBe(
    'paywall.success.title'
  );
});

it('confirms through the webhook when posting the token fails', async () => {
  const { server, subscribe, getPurchase } = await startWithPlans();
  server.faults.set('/purchases', 'unreachable');
  await subscribe();
  expect(getPurchase().status).toBe('unconfirmed');

  server.setStatus('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(getPurchase().status).toBe('purchased');
});

it('grants Premium when the server already knows a subscription', async () => {
  const { server, subscribe, getStatus } = await startWithPlans();
  server.setStatus('active');

  await subscribe();

  expect(getStatus()).toBe('active');
  expect(server.requests.map(({ path }) => path)).not.toContain('/purchases');
});

it('starts one checkout for a double press', async () => {
  const { server, subscribe } = await startWithPlans();

  await Promise.all([subscribe(), subscribe()]);

  expect(
    server.requests.filter(({ path }) => path === '/checkout')
  ).toHaveLength(1);
});

it('keeps the entitlement after a refused checkout', async () => {
  const services = await startWithPlans();
  services.server.setStatus('expired');
  await services.returnToForeground();
  services.server.faults.set('/checkout', {
    status: 422,
    data: { code: 'validation_failed' },
  });

  await services.subscribe();

  expect(services.getStatus()).toBe('expired');
  expect(services.getPurchase()).toEqual({
    status: 'failed',
    error: { key: 'billing.invalidEmail' },
  });
});

it('sends only the e-mail with a request for a restore code', async () => {
  const { billing, server } = await startWithPlans();

  const result = await billing.restore('name@example.com');

  expect(result.unwrapOr('error')).toBeUndefined();
  expect(server.requests.at(-1)).toEqual({
    path: '/restore',
    body: { email: 'name@example.com' },
  });
});

it('reports a valid code for an ended subscription as an error', async () => {
  const { billing, server } = await startWithPlans();
  server.setStatus('expired');
  server.faults.set('/restore', { status: 200, data: server.entitlement });

  const result = await billing.restore('name@example.com', '000000');

  expect(result._unsafeUnwrapErr().key).toBe('restore.subscriptionEnded');
});

it('submits an interrupted purchase at launch', async () => {
  const adapters = createTestSubscriptionAdapters();
  const finish = jest.fn();
  jest
    .spyOn(adapters.store, 'getUnfinishedPurchases')
    .mockResolvedValue(
      ok([
        { store: 'google', purchaseToken: 'token', isPending: false, finish },
      ])
    );

  const { getStatus } = await startSubscriptionServices(adapters);

  expect(getStatus()).toBe('active');
  expect(finish).toHaveBeenCalledTimes(1);
});
