import type { Result } from 'neverthrow';
import { z } from 'zod';

import type { ApiError } from '@/core/http/api-client';

import { PLANS } from './plan';

export const entitlementSchema = z.object({
  status: z.enum(['none', 'active', 'grace', 'expired']),
  plan: z.enum(PLANS).nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

export type Entitlement = Readonly<z.infer<typeof entitlementSchema>>;

export type EntitlementStatus = Entitlement['status'];

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  plan: null,
  expiresAt: null,
};

export type RefreshOutcome = Result<Entitlement, ApiError>;

export interface ResolvedEntitlement {
  /** The server's last answer, which is the value to cache. */
  readonly entitlement: Entitlement;
  /** The status to show. */
  readonly status: EntitlementStatus;
  readonly isPremium: boolean;
  /** True when the refresh failed and the cached value stands in for it. */
  readonly isOffline: boolean;
  /** When Premium ends or ended, in milliseconds since the epoch. */
  readonly endsAt: number | undefined;
}

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;
const RETRYABLE_HTTP_STATUSES = [408, 429];

/**
 * Applies the entitlement rules. `outcome` is `undefined` until the first
 * refresh ends; a cached subscriber keeps Premium until then, because the
 * subscription may have renewed.
 */
export function resolveEntitlement(
  cached: Entitlement,
  outcome: RefreshOutcome | undefined,
  now: number
): ResolvedEntitlement {
  const answer = outcome?.match(
    (entitlement) => entitlement,
    (error) => (isRefusal(error) ? NO_ENTITLEMENT : undefined)
  );
  const entitlement = answer ?? cached;
  const isOffline = outcome !== undefined && answer === undefined;
  const expiresAt = entitlement.expiresAt
    ? Date.parse(entitlement.expiresAt)
    : undefined;
  const base = { entitlement, isOffline, endsAt: expiresAt };

  if (!hasPremiumStatus(entitlement)) {
    return { ...base, status: entitlement.status, isPremium: false };
  }
  if (expiresAt !== undefined) {
    const endsAt = expiresAt + (isOffline ? OFFLINE_GRACE_MS : 0);
    if (outcome === undefined || now < endsAt) {
      const status = isOffline ? 'grace' : entitlement.status;
      return { ...base, status, isPremium: true, endsAt };
    }
  }
  return { ...base, status: 'expired', isPremium: false };
}

export function hasPremiumStatus({ status }: Entitlement): boolean {
  return status === 'active' || status === 'grace';
}

/** True for a 4xx response that a retry would not change. */
export function isRefusal({ httpStatus = 0 }: ApiError): boolean {
  return (
    httpStatus >= 400 &&
    httpStatus < 500 &&
    !RETRYABLE_HTTP_STATUSES.includes(httpStatus)
  );
}
