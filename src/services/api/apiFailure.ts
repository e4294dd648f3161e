import { z } from 'zod';

export type ApiFailure =
  /** The build has no server address. */
  | { kind: 'not_configured' }
  /** The device reports no connection, so nothing was sent. */
  | { kind: 'offline' }
  /** The server is unreachable, failed with a 5xx status, or sent an unreadable body. */
  | { kind: 'unavailable' }
  | { kind: 'timeout' }
  | { kind: 'cancelled' }
  | { kind: 'invalid_request' }
  | { kind: 'invalid_code' }
  | { kind: 'unauthorized' }
  | { kind: 'pro_required' }
  | { kind: 'stale_sync_generation' }
  | { kind: 'payload_too_large' }
  | { kind: 'rate_limited'; retryAfterSeconds: number };

export type ApiResult<Data> = { ok: true; data: Data } | { ok: false; failure: ApiFailure };

const DEFAULT_RETRY_AFTER_SECONDS = 60;

const invalidCodeBodySchema = z.object({ error: z.object({ code: z.literal('invalid_code') }) });

/** Uses the HTTP status, because a proxy's error response has no JSON body. */
export function parseApiFailure(response: Response, body: unknown): ApiFailure {
  switch (response.status) {
    case 400:
      return {
        kind: invalidCodeBodySchema.safeParse(body).success ? 'invalid_code' : 'invalid_request',
      };
    case 401:
      return { kind: 'unauthorized' };
    case 402:
      return { kind: 'pro_required' };
    case 409:
      return { kind: 'stale_sync_generation' };
    case 413:
      return { kind: 'payload_too_large' };
    case 429:
      return {
        kind: 'rate_limited',
        retryAfterSeconds:
          Number(response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SECONDS,
      };
    case 504:
      return { kind: 'timeout' };
    default:
      return { kind: 'unavailable' };
  }
}
