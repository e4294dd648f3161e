import { readCredentials } from '../api/credentials';
import { sendRequest } from '../api/sendRequest';
import type { Services } from '../services';
import type { Billing, Entitlement } from './billing';
import { entitlementSchema } from './entitlement';

function rejectWithoutStore(): Promise<never> {
  return Promise.reject(new Error('This build has no store; Pro is granted to an account'));
}

/** The release build's billing. It sells nothing, and reads the signed-in account's entitlement. */
export function createAccountBilling({
  apiUrl,
  secureStore,
  clock,
}: Pick<Services, 'apiUrl' | 'secureStore' | 'clock'>): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const checkedAt = clock.getNow().toISOString();
    const freeEntitlement = { pro: false, expiresAt: null, checkedAt };
    const credentials = await readCredentials(secureStore);
    if (apiUrl === null || credentials === null) return freeEntitlement;

    const { token } = credentials;
    const result = await sendRequest(apiUrl, (client) => client.GET('/entitlement'), { token });
    if (result.ok) return entitlementSchema.parse({ ...result.data, checkedAt });
    if (result.failure.kind === 'unauthorized') return freeEntitlement;
    throw new Error(`GET /entitlement failed with kind=${result.failure.kind}`);
  }

  return {
    getProducts: rejectWithoutStore,
    purchase: rejectWithoutStore,
    restore: getEntitlement,
    getEntitlement,
    getReceipt: () => Promise.resolve(null),
  };
}
