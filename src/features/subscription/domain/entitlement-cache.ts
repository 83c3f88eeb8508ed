import type { Entitlement } from './entitlement';

export interface EntitlementCache {
  /** Resolves with `undefined` when the record is damaged or unreadable. */
  readEntitlement(): Promise<Entitlement | undefined>;
  /** Does nothing until the storage has been read. */
  writeEntitlement(entitlement: Entitlement): void;
}
