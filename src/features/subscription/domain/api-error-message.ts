import type { ApiError } from '@/core/http/api-client';
import type { Message, MessageKey } from '@/core/i18n/message';

import { INSTALL_ID_ERROR_CODE } from './subscription-api';

const MESSAGE_KEYS = new Map<string | undefined, MessageKey>([
  [INSTALL_ID_ERROR_CODE, 'billing.storageFailed'],
  ['invalid_purchase', 'billing.invalidPurchase'],
  ['invalid_restore_code', 'restore.wrongCode'],
  ['not_purchaser', 'billing.notPurchaser'],
  ['rate_limited', 'billing.rateLimited'],
  ['store_unavailable', 'billing.storeUnavailable'],
  // The e-mail is the only field whose rules are stricter on the server.
  ['validation_failed', 'billing.invalidEmail'],
]);

export function getApiErrorMessage({ code }: ApiError): Message {
  return { key: MESSAGE_KEYS.get(code) ?? 'billing.serverUnavailable' };
}
