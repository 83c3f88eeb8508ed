import type { DeviceLocale } from '@/core/i18n/device-locale';
import type { Translate } from '@/core/i18n/translate';
import type { NotificationStore } from '@/core/notifications/notification-store';

import { createRequiredContext } from './create-required-context';

export interface CoreServices {
  readonly appVersion: string;
  readonly locale: DeviceLocale;
  readonly translate: Translate;
  readonly notificationStore: NotificationStore;
  /** Returns a random UUID. */
  readonly generateId: () => string;
}

export const [CoreContext, useCoreServices] =
  createRequiredContext<CoreServices>('CoreContext');
