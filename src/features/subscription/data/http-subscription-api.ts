import { err } from 'neverthrow';
import { z } from 'zod';

import type { ApiClient, ApiResult } from '@/core/http/api-client';

import { entitlementSchema } from '../domain/entitlement';
import { PLANS } from '../domain/plan';
import {
  type GetInstallId,
  INSTALL_ID_ERROR_CODE,
  type SubscriptionApi,
} from '../domain/subscription-api';

const planListSchema = z.object({
  plans: z.array(
    z.object({
      plan: z.enum(PLANS),
      productId: z.string(),
      displayPrice: z.string(),
    })
  ),
});
const checkoutSchema = z.object({
  accountToken: z.guid(),
  checkoutUrl: z.string().nullable(),
});
const emailSchema = z.object({ email: z.string() });

export function createHttpSubscriptionApi(
  client: ApiClient,
  getInstallId: GetInstallId
): SubscriptionApi {
  async function sendAsInstall<Value>(
    send: (installId: string) => ApiResult<Value>
  ): ApiResult<Value> {
    const installId = await getInstallId();
    return installId ? send(installId) : err({ code: INSTALL_ID_ERROR_CODE });
  }

  return {
    async listPlans() {
      const result = await client.send({
        method: 'get',
        path: '/plans',
        responseSchema: planListSchema,
      });
      return result.map(({ plans }) => plans);
    },

    refreshEntitlement: () =>
      sendAsInstall((installId) =>
        client.send({
          method: 'post',
          path: '/entitlement/refresh',
          body: { installId },
          responseSchema: entitlementSchema,
        })
      ),

    startCheckout: (plan, email) =>
      sendAsInstall((installId) =>
        client.send({
          method: 'post',
          path: '/checkout',
          body: { installId, plan, email },
          responseSchema: checkoutSchema,
        })
      ),

    submitPurchase: (proof) =>
      sendAsInstall((installId) =>
        client.send({
          method: 'post',
          path: '/purchases',
          body: { installId, ...proof },
          responseSchema: entitlementSchema,
        })
      ),

    async requestRestoreCode(email) {
      const result = await client.send({
        method: 'post',
        path: '/restore',
        body: { email },
        responseSchema: entitlementSchema,
      });
      // The body is `none` for every e-mail, and says nothing of this install.
      return result.map(() => undefined);
    },

    redeemRestoreCode: (email, code) =>
      sendAsInstall((installId) =>
        client.send({
          method: 'post',
          path: '/restore',
          body: { installId, email, code },
          responseSchema: entitlementSchema,
        })
      ),

    async correctEmail(email) {
      const result = await sendAsInstall((installId) =>
        client.send({
          method: 'post',
          path: '/subscription/email',
          body: { installId, email },
          responseSchema: emailSchema,
        })
      );
      return result.map((body) => body.email);
    },
  };
}
