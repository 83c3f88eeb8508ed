import type { NotificationActions } from '@/core/notifications/notification-store';
import { updateItem } from '@/features/map/domain/models/item-factory';
import type { ItemStore } from '@/features/map/presentation/stores/item-state';
import type { SettingsStore } from '@/features/settings/presentation/settings-store';
import {
  type EntitlementStore,
  isFreeUser,
} from '@/features/subscription/presentation/stores/entitlement-store';

interface LapseDependencies {
  readonly itemStore: ItemStore;
  readonly settingsStore: SettingsStore;
  readonly entitlementStore: EntitlementStore;
  readonly notifications: NotificationActions;
}

/**
 * Keeps `fillEnabled` true and `followsLocation` false while the user is known
 * not to be premium, also after an Undo or an import. Returns the unsubscribe
 * function.
 */
export function enforceLapseRules({
  itemStore,
  settingsStore,
  entitlementStore,
  notifications,
}: LapseDependencies): () => void {
  let isFreezing = false;

  function restoreFill(): void {
    const { settings, updateSettings } = settingsStore.getState();
    if (!settings.fillEnabled) updateSettings({ fillEnabled: true });
  }

  async function freezeCircles(): Promise<void> {
    const { status, items, applyChange } = itemStore.getState();
    if (isFreezing || status !== 'ready') return;
    const savedItems = items
      .getFollowingCircles()
      .map((circle) => updateItem(circle, { followsLocation: false }));
    if (savedItems.length === 0) return;

    isFreezing = true;
    await applyChange({ savedItems });
    isFreezing = false;
    notifications.showSnackbar({
      key: 'location.follow.lapsed',
      params: { count: savedItems.length },
    });
    applyRules();
  }

  function applyRules(): void {
    if (!isFreeUser(entitlementStore.getState())) return;
    restoreFill();
    void freezeCircles();
  }

  const unsubscribers = [itemStore, settingsStore, entitlementStore].map(
    (store) => store.subscribe(applyRules)
  );
  applyRules();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
