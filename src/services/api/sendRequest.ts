import createClient, { type Client } from 'openapi-fetch';

import { runWithTimeout, TimeoutError } from '../../utils/runWithTimeout';
import { parseApiFailure, type ApiResult } from './apiFailure';
import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Makes one call on `client`, which already has the headers and the abort signal. */
export type ApiRequest<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface RequestOptions {
  token?: string;
  receipt?: string | null;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Never rejects. The timeout includes reading the response body. */
export async function sendRequest<Data>(
  apiUrl: string,
  request: ApiRequest<Data>,
  { token, receipt, timeoutMs = REQUEST_TIMEOUT_MS, signal: outerSignal }: RequestOptions,
): Promise<ApiResult<Data>> {
  const headers = {
    Authorization: token ? `Bearer ${token}` : null,
    'X-Purchase-Receipt': receipt,
  };
  try {
    const { data, error, response } = await runWithTimeout(
      timeoutMs,
      (signal) => request(createClient<paths>({ baseUrl: apiUrl, headers, signal })),
      outerSignal,
    );
    return response.ok
      ? { ok: true, data: data as Data }
      : { ok: false, failure: parseApiFailure(response, error) };
  } catch (error) {
    if (outerSignal?.aborted) return { ok: false, failure: { kind: 'cancelled' } };
    return {
      ok: false,
      failure: { kind: error instanceof TimeoutError ? 'timeout' : 'unavailable' },
    };
  }
}
