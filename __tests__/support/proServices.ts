import { refreshEntitlement } from '../../src/services/billing/entitlement';
import { createTestServices, type TestServiceOptions } from './createTestServices';

/** Test services whose Pro entitlement is already cached. It lasts one year. */
export async function createProServices(options: TestServiceOptions = {}) {
  const services = await createTestServices({ ...options, store: 'pro' });
  await refreshEntitlement(services);
  return services;
}
