import { useNotifications } from '@/core/notifications/use-notifications';

import { useSubscription } from './subscription-context';

/** Returns a function that opens the store's subscription page. */
export function useOpenManagementPage(): () => Promise<void> {
  const { billing, entitlementStore } = useSubscription();
  const { showSnackbar } = useNotifications();

  return async function openManagement() {
    const result = await billing.openManagement();
    if (result.isErr()) return showSnackbar(result.error);
    // A page that opens inside the app causes no return to the foreground.
    await entitlementStore.getState().refreshEntitlement();
  };
}
