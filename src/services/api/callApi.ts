import type { Services } from '../services';
import type { ApiResult } from './apiFailure';
import { readCredentials } from './credentials';
import { sendRequest, type ApiRequest, type RequestOptions } from './sendRequest';

export type ApiServices = Pick<Services, 'apiUrl' | 'billing' | 'network' | 'secureStore'>;

/** Sends `request` with the purchase receipt and with `options.token`, by default the stored one. */
export async function callApi<Data>(
  { apiUrl, billing, network, secureStore }: ApiServices,
  request: ApiRequest<Data>,
  options: Omit<RequestOptions, 'receipt'> = {},
): Promise<ApiResult<Data>> {
  if (apiUrl === null) return { ok: false, failure: { kind: 'not_configured' } };
  if (!network.isOnline()) return { ok: false, failure: { kind: 'offline' } };

  const token = options.token ?? (await readCredentials(secureStore))?.token;
  return sendRequest(apiUrl, request, { ...options, token, receipt: await billing.getReceipt() });
}
