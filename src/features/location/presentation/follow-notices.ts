import type { NotificationActions } from '@/core/notifications/notification-store';

import type { LocationStore } from './location-store';

type FollowProblem = 'noPermission' | 'approximate' | 'unavailable';

/**
 * Returns a setter for Follow's current problem, which shows a problem's
 * message once for as long as that problem lasts.
 */
export function createFollowProblemSetter(
  locationStore: LocationStore,
  { showSnackbar }: NotificationActions
): (problem: FollowProblem | undefined) => void {
  const { requestPosition, openSystemSettings } = locationStore.getState();
  const snackbars: Record<FollowProblem, Parameters<typeof showSnackbar>> = {
    noPermission: [
      { key: 'location.follow.paused' },
      {
        labelKey: 'location.follow.allow',
        onPress: () => void requestPosition('follow'),
      },
    ],
    approximate: [
      { key: 'location.follow.approximate' },
      {
        labelKey: 'location.follow.change',
        onPress: () => void openSystemSettings(),
      },
    ],
    unavailable: [{ key: 'location.unavailable' }],
  };
  let currentProblem: FollowProblem | undefined;

  return (problem) => {
    if (problem === currentProblem) return;
    currentProblem = problem;
    if (problem) showSnackbar(...snackbars[problem]);
  };
}
