import { randomUUID } from 'node:crypto';

import type { CoreServices } from '@/core/context/core-context';
import { createTranslate } from '@/core/i18n/translate';
import { createNotificationStore } from '@/core/notifications/notification-store';

/** Returns the core services of a device in the US. */
export function createTestCore(): CoreServices {
  const separators = { decimal: '.', grouping: ',' };
  return {
    appVersion: '3.2.1',
    locale: { languageTag: 'en-US', regionCode: 'US', separators },
    translate: createTranslate(separators),
    notificationStore: createNotificationStore(),
    generateId: randomUUID,
  };
}
