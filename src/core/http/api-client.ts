import type { Result } from 'neverthrow';
import type { ZodType } from 'zod';

import type { components, paths } from './api-schema.generated';

export type ApiSchemas = components['schemas'];

export interface ApiError {
  /** Absent after a timeout or a failed connection. */
  readonly httpStatus?: number;
  /** Absent when the body is not the API's error shape. */
  readonly code?: string;
}

export type ApiResult<Value> = Promise<Result<Value, ApiError>>;

interface JsonContent {
  readonly content: { readonly 'application/json': unknown };
}

type Method = 'get' | 'post';

type ResponseBody<Operation> = Operation extends {
  responses: { 200: infer Response extends JsonContent };
}
  ? Response['content']['application/json']
  : never;

type RequestBody<Operation> = Operation extends {
  requestBody: infer Request extends JsonContent;
}
  ? Request['content']['application/json']
  : undefined;

/** A call whose path, body and response schema match the OpenAPI file. */
interface ApiRequest<Path extends keyof paths, Verb extends Method> {
  readonly method: Verb;
  readonly path: Path;
  readonly body?: RequestBody<paths[Path][Verb]>;
  readonly responseSchema: ZodType<ResponseBody<paths[Path][Verb]>>;
}

export interface ApiClient {
  /** Never rejects. A 2xx body that fails `responseSchema` is an error. */
  send<Path extends keyof paths, Verb extends Method>(
    request: ApiRequest<Path, Verb>
  ): ApiResult<ResponseBody<paths[Path][Verb]>>;
}
