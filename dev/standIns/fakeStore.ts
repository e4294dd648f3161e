import { addMonths, addYears, subDays } from 'date-fns';
import { z } from 'zod';

import { createId } from '../../src/domain/ids';
import type { Billing, Entitlement, Product } from '../../src/services/billing/billing';
import type { Services } from '../../src/services/services';

export const STORE_MODES = ['free', 'pro', 'expired', 'refuse', 'cancel', 'unavailable'] as const;
export type StoreMode = (typeof STORE_MODES)[number];

export interface FakeStore extends Billing {
  /**
   * `free`, `pro` and `expired` replace the stored purchase, and the next purchase succeeds.
   * `refuse`, `cancel` and `unavailable` keep the stored purchase and decide how later calls end.
   */
  setMode(mode: StoreMode): Promise<void>;
}

const PURCHASE_KEY = 'fakeStore.purchase';

const PRODUCTS: Product[] = [
  { id: 'pro_yearly', period: 'year', price: 29.99, currencyCode: 'USD' },
  { id: 'pro_monthly', period: 'month', price: 4.99, currencyCode: 'USD' },
];

const purchaseSchema = z.object({ id: z.string(), expiresAtMs: z.number() });

export function createFakeStore({
  clock,
  network,
  secureStore,
}: Pick<Services, 'clock' | 'network' | 'secureStore'>): FakeStore {
  let currentMode: StoreMode = 'free';

  function assertReachable(): void {
    if (!network.isOnline()) throw new Error('The fake store is unreachable: isOnline is false');
    if (currentMode === 'unavailable') throw new Error('The fake store mode is "unavailable"');
  }

  async function readPurchase() {
    const json = await secureStore.getItem(PURCHASE_KEY);
    return json === null ? null : purchaseSchema.parse(JSON.parse(json));
  }

  function writePurchase(expiresAt: Date): Promise<void> {
    const purchase = { id: createId(), expiresAtMs: expiresAt.getTime() };
    return secureStore.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertReachable();
    const purchase = await readPurchase();
    const now = clock.getNow();
    return {
      pro: purchase !== null && purchase.expiresAtMs > now.getTime(),
      expiresAt: purchase && new Date(purchase.expiresAtMs).toISOString(),
      checkedAt: now.toISOString(),
    };
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },

    async purchase(productId) {
      assertReachable();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new Error(`Unknown productId "${productId}"`);
      if (currentMode === 'refuse') return { status: 'refused' };
      if (currentMode === 'cancel') return { status: 'cancelled' };
      const addPeriod = product.period === 'year' ? addYears : addMonths;
      await writePurchase(addPeriod(clock.getNow(), 1));
      return { status: 'purchased', entitlement: await getEntitlement() };
    },

    async getReceipt() {
      const purchase = await readPurchase();
      return purchase && `fake-store:${purchase.id}:${purchase.expiresAtMs}`;
    },

    async setMode(mode) {
      currentMode = mode;
      if (mode === 'free') await secureStore.deleteItem(PURCHASE_KEY);
      if (mode === 'pro') await writePurchase(addYears(clock.getNow(), 1));
      if (mode === 'expired') await writePurchase(subDays(clock.getNow(), 1));
    },
  };
}
