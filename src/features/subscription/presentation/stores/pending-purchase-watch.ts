import type {
  GetInstallId,
  WatchEntitlement,
} from '../../domain/subscription-api';
import type { EntitlementStore } from './entitlement-store';
import { isPending, type PurchaseStore } from './purchase-store';

interface PendingPurchaseWatchOptions {
  readonly purchaseStore: PurchaseStore;
  readonly entitlementStore: EntitlementStore;
  readonly getInstallId: GetInstallId;
  readonly watchEntitlement: WatchEntitlement;
  readonly onComplete: () => void;
}

/**
 * Listens to the server for as long as a purchase is pending, and completes
 * the purchase when Premium arrives by any route. Returns the unsubscribe
 * function.
 */
export function watchPendingPurchase({
  purchaseStore,
  entitlementStore,
  getInstallId,
  watchEntitlement,
  onComplete,
}: PendingPurchaseWatchOptions): () => void {
  let stopListening: (() => void) | undefined;

  function startListening(): () => void {
    const { refreshEntitlement } = entitlementStore.getState();
    const watch = getInstallId().then((installId) =>
      installId ? watchEntitlement(installId, refreshEntitlement) : undefined
    );
    return () => void watch.then((stopWatching) => stopWatching?.());
  }

  const unsubscribeFromPurchase = purchaseStore.subscribe(({ purchase }) => {
    if (isPending(purchase)) {
      stopListening ??= startListening();
    } else {
      stopListening?.();
      stopListening = undefined;
    }
  });

  const unsubscribeFromEntitlement = entitlementStore.subscribe((state) => {
    const { purchase, completePurchase } = purchaseStore.getState();
    if (!state.isPremium || !isPending(purchase)) return;
    completePurchase(purchase.email);
    onComplete();
  });

  return () => {
    unsubscribeFromPurchase();
    unsubscribeFromEntitlement();
    stopListening?.();
  };
}
