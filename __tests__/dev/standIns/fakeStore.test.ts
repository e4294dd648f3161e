import { createFakeStore, type StoreMode } from '../../../dev/standIns/fakeStore';
import { createSettableNetwork } from '../../../src/services/device/settableNetwork';
import { createMemorySecureStore, createTestClock } from '../../support/testDevices';

async function createStore(mode: StoreMode = 'free') {
  const dependencies = {
    clock: createTestClock('2027-01-14T08:30:00Z'),
    network: createSettableNetwork(),
    secureStore: createMemorySecureStore(),
  };
  const store = createFakeStore(dependencies);
  await store.setMode(mode);
  return { store, ...dependencies };
}

describe('createFakeStore', () => {
  it.each([
    ['free', false],
    ['pro', true],
    ['expired', false],
  ] as const)('in mode %s reports pro as %s', async (mode, pro) => {
    const { store } = await createStore(mode);
    expect(await store.getEntitlement()).toMatchObject({ pro });
  });

  it.each([
    ['free', 'purchased', true],
    ['expired', 'purchased', true],
    ['refuse', 'refused', false],
    ['cancel', 'cancelled', false],
  ] as const)('in mode %s ends a purchase as %s', async (mode, status, pro) => {
    const { store } = await createStore(mode);
    expect(await store.purchase('pro_yearly')).toMatchObject({ status });
    expect(await store.getEntitlement()).toMatchObject({ pro });
  });

  it.each([
    ['pro_monthly', 30, true],
    ['pro_monthly', 32, false],
    ['pro_yearly', 364, true],
    ['pro_yearly', 366, false],
  ])('for %s after %i days reports pro as %s', async (productId, dayCount, pro) => {
    const { store, clock } = await createStore();
    await store.purchase(productId);
    clock.advanceDays(dayCount);
    expect(await store.getEntitlement()).toMatchObject({ pro });
  });

  it('restores a purchase after a restart', async () => {
    const { store, ...dependencies } = await createStore();
    await store.purchase('pro_yearly');
    expect(await createFakeStore(dependencies).restore()).toMatchObject({ pro: true });
  });

  it('rejects an unknown productId', async () => {
    const { store } = await createStore();
    await expect(store.purchase('pro_weekly')).rejects.toThrow('pro_weekly');
  });

  it('rejects in mode unavailable', async () => {
    const { store } = await createStore('unavailable');
    await expect(store.getProducts()).rejects.toThrow('unavailable');
  });

  it('rejects while offline', async () => {
    const { store, network } = await createStore('pro');
    network.setOnline(false);
    await expect(store.getEntitlement()).rejects.toThrow('unreachable');
  });

  it('has no receipt without a purchase', async () => {
    const { store } = await createStore();
    expect(await store.getReceipt()).toBeNull();
  });

  it('returns a receipt with the expiry time while offline', async () => {
    const { store, network } = await createStore('pro');
    network.setOnline(false);
    const expiresAtMs = Date.parse('2028-01-14T08:30:00Z');
    expect(await store.getReceipt()).toMatch(new RegExp(`^fake-store:[\\w-]+:${expiresAtMs}$`));
  });
});
