import { fromThrowable } from 'neverthrow';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createWriteQueue } from '@/core/storage/write-queue';

import {
  type Entitlement,
  entitlementSchema,
  NO_ENTITLEMENT,
} from '../domain/entitlement';
import type { EntitlementCache } from '../domain/entitlement-cache';

export const ENTITLEMENT_KEY = 'subscription/entitlement';

const parseEntitlement = fromThrowable((text: string): Entitlement =>
  entitlementSchema.parse(JSON.parse(text))
);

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
          return parseEntitlement(text).unwrapOr(undefined);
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
