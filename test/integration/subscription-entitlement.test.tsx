import { MemoryStorage } from '@test/support/memory-storage';
import { createTestSubscriptionAdapters } from '@test/support/subscription-adapters';
import { startSubscriptionServices } from '@test/support/subscription-services';
import { ok } from 'neverthrow';

import { ENTITLEMENT_KEY } from '@/features/subscription/data/stored-entitlement-cache';
import { NO_ENTITLEMENT } from '@/features/subscription/domain/entitlement';

const DAY_MS = 24 * 60 * 60 * 1000;
const REFRESH_PATH = '/entitlement/refresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Launches once online, so that the storage holds a year of Premium. */
async function createSubscriberStorage() {
  const { storage, stop } = await startSubscriptionServices(
    createTestSubscriptionAdapters('active')
  );
  stop();
  return storage;
}

function createFaultyAdapters(fault: 'stalled' | 'unreachable') {
  const adapters = createTestSubscriptionAdapters();
  adapters.server.faults.set(REFRESH_PATH, fault);
  return adapters;
}

it('is ready and premium from the cache while the refresh runs', async () => {
  const storage = await createSubscriberStorage();
  jest.advanceTimersByTime(400 * DAY_MS);

  const { entitlementStore } = await startSubscriptionServices(
    createFaultyAdapters('stalled'),
    storage
  );

  expect(entitlementStore.getState()).toMatchObject({
    status: 'ready',
    isPremium: true,
  });
});

it('lapses offline 3 days after the expiry, without a relaunch', async () => {
  const { getStatus } = await startSubscriptionServices(
    createFaultyAdapters('unreachable'),
    await createSubscriberStorage()
  );

  await jest.advanceTimersByTimeAsync(368 * DAY_MS - 1);
  expect(getStatus()).toBe('grace');

  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('expired');
});

it('leaves the cache unchanged while offline', async () => {
  const storage = await createSubscriberStorage();
  const expectedRecord = storage.entries.get(ENTITLEMENT_KEY);
  jest.advanceTimersByTime(DAY_MS);

  await startSubscriptionServices(createFaultyAdapters('unreachable'), storage);

  expect(storage.entries.get(ENTITLEMENT_KEY)).toBe(expectedRecord);
});

it('never shows a lapse for a renewal at the expiry', async () => {
  const adapters = createTestSubscriptionAdapters('grace');
  const { entitlementStore } = await startSubscriptionServices(adapters);
  const premiumValues: boolean[] = [];
  entitlementStore.subscribe((state) => premiumValues.push(state.isPremium));
  adapters.server.setStatus('active');

  await jest.advanceTimersByTimeAsync(3 * DAY_MS);

  expect(premiumValues).toEqual([true]);
});

it('lapses at the expiry when the subscription did not renew', async () => {
  const { getStatus } = await startSubscriptionServices(
    createTestSubscriptionAdapters('grace')
  );

  await jest.advanceTimersByTimeAsync(3 * DAY_MS);

  expect(getStatus()).toBe('expired');
});

it('refreshes on the return to the foreground', async () => {
  const adapters = createTestSubscriptionAdapters('active');
  const services = await startSubscriptionServices(adapters);
  adapters.server.setStatus('expired');

  await services.returnToForeground();

  expect(services.getStatus()).toBe('expired');
});

it('ignores a slow refresh that started before a purchase', async () => {
  const adapters = createTestSubscriptionAdapters();
  const services = await startSubscriptionServices(adapters);
  const { refreshEntitlement, applyEntitlement } =
    services.entitlementStore.getState();
  adapters.server.setStatus('active');
  jest.spyOn(adapters.server, 'send').mockImplementationOnce(async () => {
    applyEntitlement(adapters.server.entitlement);
    return ok(NO_ENTITLEMENT as never);
  });

  await refreshEntitlement();

  expect(services.getStatus()).toBe('active');
});

it('does not overwrite a cache that it could not read', async () => {
  const storage = await createSubscriberStorage();
  const expectedRecord = storage.entries.get(ENTITLEMENT_KEY);
  storage.shouldFailRead = (key) => key === ENTITLEMENT_KEY;

  await startSubscriptionServices(createTestSubscriptionAdapters(), storage);

  expect(storage.entries.get(ENTITLEMENT_KEY)).toBe(expectedRecord);
});

it('replaces a damaged cache with the answer of the server', async () => {
  const storage = new MemoryStorage();
  storage.entries.set(ENTITLEMENT_KEY, '{"status":');

  await startSubscriptionServices(
    createTestSubscriptionAdapters('active'),
    storage
  );

  expect(JSON.parse(storage.entries.get(ENTITLEMENT_KEY)!)).toMatchObject({
    status: 'active',
    checkedAt: new Date().toISOString(),
  });
});
