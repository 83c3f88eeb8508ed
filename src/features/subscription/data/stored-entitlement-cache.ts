import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { parseJson } from '@/core/storage/parse-json';
import { createWriteQueue } from '@/core/storage/write-queue';

import { entitlementSchema, NO_ENTITLEMENT } from '../domain/entitlement';
import type { EntitlementCache } from '../domain/entitlement-cache';

export const ENTITLEMENT_KEY = 'subscription/entitlement';

export function createStoredEntitlementCache(
  storage: KeyValueStorage
): EntitlementCache {
  const writeQueue = createWriteQueue({ storage });
  let isRead = false;

  return {
    readEntitlement: () =>
      storage.getItem(ENTITLEMENT_KEY).then(
        (text) => {
          isRead = true;
          if (text === null) return NO_ENTITLEMENT;
          return entitlementSchema.safeParse(parseJson(text)).data;
        },
        () => undefined
      ),

    writeEntitlement(entitlement) {
      // A damaged record is replaced; an unreadable one may still be valid.
      if (!isRead) return;
      const record = { ...entitlement, checkedAt: new Date().toISOString() };
      writeQueue.enqueueWrite(ENTITLEMENT_KEY, () => JSON.stringify(record));
    },
  };
}
