import {
  findFreePort,
  type ServerProcess,
  startServerProcess,
} from '@test/support/subscription-server-process';

import { createAxiosApiClient } from '@/core/http/axios-api-client';
import { createHttpSubscriptionApi } from '@/features/subscription/data/http-subscription-api';
import {
  type Entitlement,
  resolveEntitlement,
} from '@/features/subscription/domain/entitlement';

const INSTALL_ID = '11111111-1111-4111-8111-111111111111';
const CACHED: Entitlement = {
  status: 'active',
  plan: 'annual',
  expiresAt: new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString(),
};

let server: ServerProcess;

beforeAll(async () => {
  const port = await findFreePort();
  server = await startServerProcess(port, [
    'canned_entitlements.py',
    `--port=${port}`,
  ]);
});
afterAll(() => server.stop());

async function refreshSubscriber(apiUrl: string) {
  const api = createHttpSubscriptionApi(
    createAxiosApiClient(apiUrl),
    async () => INSTALL_ID
  );
  return resolveEntitlement(CACHED, await api.refreshEntitlement(), Date.now());
}

it.each([
  ['none', 'none'],
  ['active', 'active'],
  ['grace', 'grace'],
  ['expired', 'expired'],
  ['status-403', 'none'],
  ['status-404', 'none'],
])('takes /%s as the answer %s', async (prefix, status) => {
  expect(await refreshSubscriber(`${server.url}/${prefix}`)).toMatchObject({
    status,
    isOffline: false,
  });
});

// /slow would answer `active` after 10 seconds.
it.each([
  'slow',
  'status-408',
  'status-429',
  'status-500',
  'status-503',
  'captive-portal',
])('falls back to the cache, as grace, for /%s', async (prefix) => {
  expect(await refreshSubscriber(`${server.url}/${prefix}`)).toMatchObject({
    status: 'grace',
    entitlement: CACHED,
  });
});

it('falls back to the cache, as grace, once the server has stopped', async () => {
  await server.stop();

  expect(await refreshSubscriber(`${server.url}/active`)).toMatchObject({
    status: 'grace',
    entitlement: CACHED,
  });
});
