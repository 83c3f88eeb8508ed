import type { InProcessAdapters } from '@dev/adapters/subscription/in-process-adapters';

import { createSubscriptionServices } from '@/bootstrap/services/subscription-services';

import { mockAppState } from './app-state';
import { MemoryStorage } from './memory-storage';
import { createTestCore } from './test-core';

/** Starts the subscription services alone. The caller uses fake timers. */
export async function startSubscriptionServices(
  adapters: InProcessAdapters,
  storage = new MemoryStorage()
) {
  const changeAppState = mockAppState();
  const core = createTestCore();
  const services = createSubscriptionServices({ adapters, storage, core });
  const stop = services.start();
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...services,
    storage,
    notificationStore: core.notificationStore,
    stop,
    getStatus: () => services.entitlementStore.getState().resolved.status,
    async returnToForeground() {
      changeAppState('active');
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
