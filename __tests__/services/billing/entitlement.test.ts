import {
  isEntitlementActive,
  isPro,
  ProRequiredError,
  refreshEntitlement,
  requirePro,
} from '../../../src/services/billing/entitlement';
import { createTestServices } from '../../support/createTestServices';

const NOW = '2027-01-14T08:30:00.000Z';

/** The cached entitlement expires 365 days after the clock's start. */
async function createProServices() {
  const services = await createTestServices({ store: 'pro' });
  await refreshEntitlement(services);
  return services;
}

describe('isEntitlementActive', () => {
  it.each([
    [true, '2027-01-14T08:30:00.001Z', true],
    [true, NOW, false],
    [true, null, true],
    [false, '2028-01-01T00:00:00.000Z', false],
  ])('returns for pro=%s and expiresAt=%s: %s', (pro, expiresAt, isActive) => {
    expect(isEntitlementActive({ pro, expiresAt, checkedAt: NOW }, new Date(NOW))).toBe(isActive);
  });
});

describe('requirePro', () => {
  it('rejects before the first check', async () => {
    await expect(requirePro(await createTestServices())).rejects.toThrow(ProRequiredError);
  });

  it('resolves offline from the cache', async () => {
    const services = await createProServices();
    services.network.setOnline(false);

    await expect(requirePro(services)).resolves.toBeUndefined();
  });
});

describe('refreshEntitlement', () => {
  it.each([
    [364, true],
    [365, false],
  ])('with the store unavailable after %d days, leaves isPro=%s', async (dayCount, expected) => {
    const services = await createProServices();
    await services.billing.setMode('unavailable');
    services.clock.advanceDays(dayCount);

    expect(await refreshEntitlement(services)).toBe('unavailable');
    expect(await isPro(services)).toBe(expected);
  });

  it('ends Pro before the cached expiry when the store reports a lapse', async () => {
    const services = await createProServices();
    await services.billing.setMode('expired');

    await refreshEntitlement(services);

    expect(await isPro(services)).toBe(false);
  });

  it('extends Pro after a renewal', async () => {
    const services = await createProServices();
    services.clock.advanceDays(400);
    await services.billing.setMode('pro');

    await refreshEntitlement(services);

    expect(await isPro(services)).toBe(true);
  });
});
