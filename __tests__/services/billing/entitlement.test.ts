import {
  isEntitlementActive,
  isPro,
  ProRequiredError,
  refreshEntitlement,
  requirePro,
} from '../../../src/services/billing/entitlement';
import { purchasePro } from '../../../src/services/billing/purchases';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { createProServices } from '../../support/proServices';

const NOW = '2027-01-14T08:30:00.000Z';

/** The cached entitlement expires 365 days after the clock's start. */
/** Starts a check of the store's current state. The returned function delivers its result. */
async function startSlowRefresh(services: TestServices) {
  const entitlement = await services.billing.getEntitlement();
  let deliverResult: () => void;
  const delivery = new Promise<void>((resolve) => (deliverResult = resolve));
  const getEntitlement = () => delivery.then(() => entitlement);
  const refresh = refreshEntitlement({
    ...services,
    billing: { ...services.billing, getEntitlement },
  });
  return () => {
    deliverResult();
    return refresh;
  };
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

  it('ignores the result of a check that started before a purchase', async () => {
    const services = await createTestServices();
    const finishRefresh = await startSlowRefresh(services);
    await purchasePro(services, 'pro_yearly');

    await finishRefresh();

    expect(await isPro(services)).toBe(true);
  });

  it('ignores the result of a check that started before the last finished one', async () => {
    const services = await createProServices();
    const finishRefresh = await startSlowRefresh(services);
    await services.billing.setMode('free');
    await refreshEntitlement(services);

    await finishRefresh();

    expect(await isPro(services)).toBe(false);
  });

  it('writes nothing when the entitlement is unchanged', async () => {
    const services = await createProServices();
    const listener = jest.fn();
    services.database.subscribe(listener);
    services.clock.advanceDays(1);

    await refreshEntitlement(services);

    expect(listener).not.toHaveBeenCalled();
  });

  it('extends Pro after a renewal', async () => {
    const services = await createProServices();
    services.clock.advanceDays(400);
    await services.billing.setMode('pro');

    await refreshEntitlement(services);

    expect(await isPro(services)).toBe(true);
  });
});
