import { isPro, refreshEntitlement } from '../../../src/services/billing/entitlement';
import { purchasePro, restorePro } from '../../../src/services/billing/purchases';
import { createTestServices } from '../../support/createTestServices';

describe('purchasePro', () => {
  it.each([
    ['free', 'unlocked', true],
    ['expired', 'unlocked', true],
    ['cancel', 'cancelled', false],
    ['refuse', 'refused', false],
    ['unavailable', 'unconfirmed', false],
  ] as const)('in store mode %s returns %s', async (store, expectedOutcome, expectedIsPro) => {
    const services = await createTestServices({ store });

    expect(await purchasePro(services, 'pro_monthly')).toBe(expectedOutcome);
    expect(await isPro(services)).toBe(expectedIsPro);
  });

  it('makes no second purchase while a subscription is active', async () => {
    const services = await createTestServices({ store: 'pro' });
    const receipt = await services.billing.getReceipt();

    expect(await purchasePro(services, 'pro_monthly')).toBe('unlocked');
    expect(await services.billing.getReceipt()).toBe(receipt);
  });
});

describe('restorePro', () => {
  it.each([
    ['free', 'nothingToRestore'],
    ['expired', 'nothingToRestore'],
    ['unavailable', 'unavailable'],
  ] as const)('in store mode %s returns %s', async (store, expectedOutcome) => {
    expect(await restorePro(await createTestServices({ store }))).toBe(expectedOutcome);
  });

  it('caches a subscription that was bought on another device', async () => {
    const services = await createTestServices();
    await services.billing.setMode('pro');

    expect(await restorePro(services)).toBe('unlocked');
    expect(await isPro(services)).toBe(true);
  });

  it('keeps the cached entitlement when the store is unreachable', async () => {
    const services = await createTestServices({ store: 'pro' });
    await refreshEntitlement(services);
    services.network.setOnline(false);

    await restorePro(services);

    expect(await isPro(services)).toBe(true);
  });
});
