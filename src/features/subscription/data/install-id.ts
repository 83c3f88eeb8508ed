import type { KeyValueStorage } from '@/core/storage/key-value-storage';

import type { GetInstallId } from '../domain/subscription-api';

export const INSTALL_ID_KEY = 'subscription/install-id';

/**
 * The id is the install's only link to its subscription, so a failed read
 * never generates a new one, and an id is used only once it is saved.
 */
export function createInstallIdSource(
  storage: KeyValueStorage,
  generateId: () => string
): GetInstallId {
  let installId: Promise<string | undefined> | undefined;

  async function loadInstallId(): Promise<string> {
    const storedId = await storage.getItem(INSTALL_ID_KEY);
    if (storedId) return storedId;
    const newId = generateId();
    await storage.setItem(INSTALL_ID_KEY, newId);
    return newId;
  }

  return () =>
    (installId ??= loadInstallId().catch(() => {
      installId = undefined;
      return undefined;
    }));
}
