import { ok } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Entitlement,
  NO_ENTITLEMENT,
  type RefreshOutcome,
  type ResolvedEntitlement,
  resolveEntitlement,
} from '../../domain/entitlement';
import type { EntitlementCache } from '../../domain/entitlement-cache';
import type { SubscriptionApi } from '../../domain/subscription-api';

interface EntitlementState {
  /** `loading` until the first read ends. Launch never waits for the server. */
  readonly status: 'loading' | 'ready';
  /** Stays true for a cached subscriber until a refresh has an outcome. */
  readonly isPremium: boolean;
  /** False after a damaged or unreadable cache, until the server answers. */
  readonly isKnown: boolean;
  readonly resolved: ResolvedEntitlement;
  /** Reads the cache if that has not succeeded yet, then asks the server. */
  refreshEntitlement(): Promise<void>;
  /** Takes the server's answer to a purchase or a restore. */
  applyEntitlement(entitlement: Entitlement): void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/** True when ads show and the lapse rules apply. */
export function isFreeUser({ isKnown, isPremium }: EntitlementState): boolean {
  return isKnown && !isPremium;
}

export function createEntitlementStore(
  api: Pick<SubscriptionApi, 'refreshEntitlement'>,
  cache: EntitlementCache
): EntitlementStore {
  let isCacheRead = false;
  let requestCount = 0;
  /** The newest request that the server has answered. */
  let answeredRequestNumber = 0;

  return createStore<EntitlementState>((set, get) => {
    function publishEntitlement(
      cached: Entitlement,
      outcome?: RefreshOutcome
    ): void {
      const resolved = resolveEntitlement(cached, outcome, Date.now());
      const isKnown = get().isKnown || !resolved.isOffline;
      set({
        status: 'ready',
        isKnown,
        isPremium: resolved.isPremium,
        resolved,
      });
    }

    async function readCache(): Promise<void> {
      const cached = await cache.readEntitlement();
      if (isCacheRead) return;
      if (!cached) return set({ status: 'ready' });
      isCacheRead = true;
      if (answeredRequestNumber === 0) publishEntitlement(cached);
    }

    function applyOutcome(outcome: RefreshOutcome, requestNumber: number) {
      // A slow refresh must not undo a purchase that was confirmed after it.
      if (requestNumber < answeredRequestNumber) return;
      publishEntitlement(get().resolved.entitlement, outcome);
      const { entitlement, isOffline } = get().resolved;
      if (isOffline) return;
      answeredRequestNumber = requestNumber;
      cache.writeEntitlement(entitlement);
    }

    return {
      status: 'loading',
      isPremium: false,
      isKnown: false,
      resolved: resolveEntitlement(NO_ENTITLEMENT, undefined, Date.now()),

      async refreshEntitlement() {
        if (!isCacheRead) await readCache();
        const requestNumber = ++requestCount;
        applyOutcome(await api.refreshEntitlement(), requestNumber);
      },

      applyEntitlement: (entitlement) =>
        applyOutcome(ok(entitlement), ++requestCount),
    };
  });
}
