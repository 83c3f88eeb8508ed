import type { Entitlement } from './entitlement';

export interface EntitlementCache {
  /** Resolves with `undefined` when the storage cannot be read. */
  readEntitlement(): Promise<Entitlement | undefined>;
  /** Does nothing until a read has succeeded. */
  writeEntitlement(entitlement: Entitlement): void;
}
