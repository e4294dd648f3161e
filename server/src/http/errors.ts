import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  pro_required: 402,
  not_found: 404,
  stale_sync_generation: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  estimator_failed: 502,
  estimator_not_configured: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
  estimator_timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export function getErrorStatus(code: ErrorCode): number {
  return STATUS_BY_ERROR_CODE[code];
}

/** `message` is sent to the client. `cause` is only logged, and only for a 5xx status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    limitName: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', `Rate limit ${limitName} exceeded; retry in ${retryAfterSeconds} s`);
  }
}
