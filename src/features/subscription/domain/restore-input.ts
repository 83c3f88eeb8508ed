import { err, ok, type Result } from 'neverthrow';

import type { Message } from '@/core/i18n/message';

export const RESTORE_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Checks the shape only; the server applies the full address rules. */
export function parseEmail(text: string): Result<string, Message> {
  const email = text.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
    ? ok(email)
    : err({ key: 'billing.invalidEmail' });
}

export function parseOptionalEmail(
  text: string
): Result<string | undefined, Message> {
  return text.trim() === '' ? ok(undefined) : parseEmail(text);
}

/** Accepts the spaces and hyphens that pasting a code can bring along. */
export function parseRestoreCode(text: string): Result<string, Message> {
  const code = text.replace(/[\s-]/g, '');
  return code.length === RESTORE_CODE_LENGTH && /^\d+$/.test(code)
    ? ok(code)
    : err({
        key: 'restore.invalidCode',
        params: { length: RESTORE_CODE_LENGTH },
      });
}
