import { useCoreServices } from '@/core/context/core-context';

import type { NotificationActions } from './notification-store';

export function useNotifications(): NotificationActions {
  return useCoreServices().notificationStore.getState();
}
