import { err, ok } from 'neverthrow';

import {
  type Entitlement,
  type EntitlementStatus,
  NO_ENTITLEMENT,
  type RefreshOutcome,
  resolveEntitlement,
} from './entitlement';

const NOW = Date.parse('2030-06-15T12:00:00Z');
const DAY_MS = 24 * 60 * 60 * 1000;

function buildEntitlement(
  status: EntitlementStatus,
  offsetMs: number
): Entitlement {
  const expiresAt = new Date(NOW + offsetMs).toISOString();
  return { status, plan: 'monthly', expiresAt };
}

const none = NO_ENTITLEMENT;
const active = buildEntitlement('active', DAY_MS);
const grace = buildEntitlement('grace', DAY_MS);
const overdue = buildEntitlement('active', -DAY_MS);
const expired = buildEntitlement('expired', -DAY_MS);
const noResponse = err({});
const failWith = (httpStatus: number) => err({ httpStatus });

type Row = [string, Entitlement, RefreshOutcome | undefined, EntitlementStatus];

// prettier-ignore
const ROWS: Row[] = [
  ['an active answer', none, ok(active), 'active'],
  ['a grace answer', none, ok(grace), 'grace'],
  ['an expired answer', active, ok(expired), 'expired'],
  ['a none answer', active, ok(none), 'none'],
  ['an active answer past its expiry', active, ok(overdue), 'expired'],
  ['an active answer at its expiry', none, ok(buildEntitlement('active', 0)), 'expired'],
  ['an active answer with no expiry', none, ok({ ...active, expiresAt: null }), 'expired'],
  ['an expired answer with a future expiry', active, ok(buildEntitlement('expired', DAY_MS)), 'expired'],
  ['400', active, failWith(400), 'none'],
  ['404', active, failWith(404), 'none'],
  ['499', active, failWith(499), 'none'],
  ['408', active, failWith(408), 'grace'],
  ['429', active, failWith(429), 'grace'],
  ['500', active, failWith(500), 'grace'],
  ['503 during a renewal', overdue, failWith(503), 'grace'],
  ['a foreign 200 body', active, failWith(200), 'grace'],
  ['no response', active, noResponse, 'grace'],
  ['no response with cached grace', grace, noResponse, 'grace'],
  ['no response 1 ms before the 3 days end', buildEntitlement('active', 1 - 3 * DAY_MS), noResponse, 'grace'],
  ['no response as the 3 days end', buildEntitlement('active', -3 * DAY_MS), noResponse, 'expired'],
  ['no response with cached none', none, noResponse, 'none'],
  ['no response with cached expired', expired, noResponse, 'expired'],
  ['launch with cached active', active, undefined, 'active'],
  ['launch long after the cached expiry', buildEntitlement('active', -40 * DAY_MS), undefined, 'active'],
  ['launch with cached none', none, undefined, 'none'],
  ['launch with cached expired', expired, undefined, 'expired'],
];

describe('resolveEntitlement', () => {
  it.each(ROWS)('resolves %s', (_name, cached, outcome, expectedStatus) => {
    expect(resolveEntitlement(cached, outcome, NOW)).toMatchObject({
      status: expectedStatus,
      isPremium: expectedStatus === 'active' || expectedStatus === 'grace',
    });
  });

  it('keeps the offline days out of the value to cache', () => {
    const resolved = resolveEntitlement(active, noResponse, NOW);

    expect(resolved.endsAt).toBe(NOW + 4 * DAY_MS);
    expect(resolved.entitlement).toEqual(active);
  });

  it('replaces the cached value after a refusal', () => {
    expect(resolveEntitlement(active, failWith(403), NOW).entitlement).toEqual(
      none
    );
  });
});
