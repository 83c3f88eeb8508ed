import type { EntitlementStore } from './entitlement-store';

/** `setTimeout` fires at once when its delay exceeds a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Refreshes when Premium is due to end; returns the unsubscribe function. */
export function refreshAtExpiry(store: EntitlementStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = store.subscribe(({ resolved, refreshEntitlement }) => {
    clearTimeout(timer);
    if (!resolved.isPremium || resolved.endsAt === undefined) return;
    const delayMs = resolved.endsAt - Date.now();
    // Only the launch cache is premium past its end, and its refresh is running.
    if (delayMs < 0) return;
    timer = setTimeout(refreshEntitlement, Math.min(delayMs, MAX_TIMEOUT_MS));
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
