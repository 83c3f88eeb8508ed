import { createTestCore } from '@test/support/test-core';
import { err, ok } from 'neverthrow';

import {
  type EntitlementStatus,
  resolveEntitlement,
} from '../domain/entitlement';
import { describeEntitlement } from './describe-entitlement';

const EXPIRY = new Date(2030, 5, 15, 12);

it.each<[EntitlementStatus, boolean, string, string]>([
  ['none', true, 'Free plan', 'Follow, outlines and no ads with Premium'],
  ['active', true, 'Premium', 'Annual plan, active until Jun 15, 2030'],
  ['grace', true, 'Premium, grace period', 'in the store by Jun 15, 2030'],
  ['active', false, 'Premium, grace period', 'stays on until Jun 18, 2030'],
  ['expired', true, 'Premium expired', 'Annual plan, ended Jun 15, 2030'],
])('describes %s with isOnline %s', (status, isOnline, title, subtitle) => {
  const { translate, locale } = createTestCore();
  const expiresAt = EXPIRY.toISOString();
  const entitlement = { status, plan: 'annual', expiresAt } as const;
  const resolved = resolveEntitlement(
    entitlement,
    isOnline ? ok(entitlement) : err({}),
    EXPIRY.getTime() - 1
  );

  expect(describeEntitlement(resolved, translate, locale)).toEqual({
    title,
    subtitle: expect.stringContaining(subtitle),
  });
});
