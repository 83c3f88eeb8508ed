import { err, ok, type Result } from 'neverthrow';
import { z, type ZodType } from 'zod';

import type { ApiError } from './api-client';

const errorBodySchema = z.object({ code: z.string() });

export function readResponse<Value>(
  { status, data }: { readonly status: number; readonly data: unknown },
  responseSchema: ZodType<Value>
): Result<Value, ApiError> {
  const body = responseSchema.safeParse(data);
  if (status >= 200 && status < 300 && body.success) return ok(body.data);
  return err({
    httpStatus: status,
    code: errorBodySchema.safeParse(data).data?.code,
  });
}
