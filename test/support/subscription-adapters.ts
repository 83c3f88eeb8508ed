import {
  createInProcessAdapters,
  type InProcessAdapters,
} from '@dev/adapters/subscription/in-process-adapters';

import type { EntitlementStatus } from '@/features/subscription/domain/entitlement';

/**
 * `server.setStatus` changes the answer to the next refresh, `server.faults`
 * makes a path fail, and `server.requests` logs every call. `store.outcome`
 * decides how a checkout ends.
 */
export function createTestSubscriptionAdapters(
  status: EntitlementStatus = 'none'
): InProcessAdapters {
  return createInProcessAdapters('https://api.example.com', status);
}
