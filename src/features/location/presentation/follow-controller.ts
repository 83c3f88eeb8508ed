import { isSamePosition, type LatLng } from '@/core/geo/lat-lng';
import type { NotificationActions } from '@/core/notifications/notification-store';
import { updateItem } from '@/features/map/domain/models/item-factory';
import { getItemPosition } from '@/features/map/domain/models/map-item';
import type { ItemStore } from '@/features/map/presentation/stores/item-state';
import {
  type EntitlementStore,
  isFreeUser,
} from '@/features/subscription/presentation/stores/entitlement-store';

import type { LocationProvider } from '../domain/location-provider';
import { startPositionWatch } from '../domain/position-watch';
import { createFollowProblemSetter } from './follow-notices';
import type { LocationStore } from './location-store';

export const FOLLOW_SAVE_INTERVAL_MS = 5000;

interface FollowDependencies {
  readonly locationProvider: LocationProvider;
  readonly locationStore: LocationStore;
  readonly itemStore: ItemStore;
  readonly entitlementStore: EntitlementStore;
  readonly notifications: NotificationActions;
}

export interface FollowController {
  /** Follows for as long as a circle, premium and the permission allow it. */
  resumeFollowing(): void;
  /** Removes the watch and saves the positions that are staged. */
  pauseFollowing(): void;
}

/** Moves every following circle with one position watch. It starts paused. */
export function createFollowController({
  locationProvider,
  locationStore,
  itemStore,
  entitlementStore,
  notifications,
}: FollowDependencies): FollowController {
  const setProblem = createFollowProblemSetter(locationStore, notifications);
  let unsubscribers: (() => void)[] = [];
  let stopWatch: (() => void) | undefined;
  let latestPosition: LatLng | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function savePositions(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    void itemStore.getState().flushWrites();
  }

  function moveCircles(position: LatLng): void {
    const { items, stageItems } = itemStore.getState();
    const movedCircles = items
      .getFollowingCircles()
      .filter((circle) => !isSamePosition(getItemPosition(circle), position))
      .map((circle) =>
        updateItem(circle, { centerLat: position.lat, centerLng: position.lng })
      );
    if (movedCircles.length === 0) return;
    saveTimer ??= setTimeout(savePositions, FOLLOW_SAVE_INTERVAL_MS);
    stageItems(movedCircles);
  }

  function openWatch(): void {
    stopWatch ??= startPositionWatch(locationProvider, {
      onPosition(position) {
        const { permission } = locationStore.getState();
        setProblem(permission === 'approximate' ? 'approximate' : undefined);
        latestPosition = position;
        moveCircles(position);
      },
      onUnavailable() {
        latestPosition = undefined;
        setProblem('unavailable');
      },
    });
  }

  function closeWatch(): void {
    stopWatch?.();
    stopWatch = undefined;
    latestPosition = undefined;
    if (saveTimer !== undefined) savePositions();
  }

  function updateWatch(): void {
    const { status, items } = itemStore.getState();
    const { permission, hasPermission } = locationStore.getState();
    const entitlement = entitlementStore.getState();
    const shouldFollow =
      status === 'ready' &&
      entitlement.status === 'ready' &&
      !isFreeUser(entitlement) &&
      items.getFollowingCircles().length > 0;

    if (!shouldFollow || !hasPermission) {
      closeWatch();
      setProblem(
        shouldFollow && permission === 'none' ? 'noPermission' : undefined
      );
      return;
    }
    openWatch();
    // A circle that starts to follow must not wait for the device to move.
    if (latestPosition) moveCircles(latestPosition);
  }

  return {
    resumeFollowing() {
      if (unsubscribers.length > 0) return;
      unsubscribers = [itemStore, entitlementStore, locationStore].map(
        (store) => store.subscribe(updateWatch)
      );
      updateWatch();
    },

    pauseFollowing() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      closeWatch();
    },
  };
}
