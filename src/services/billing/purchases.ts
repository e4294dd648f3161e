import type { Services } from '../services';
import type { Billing, PurchaseResult } from './billing';
import { cacheEntitlement, isEntitlementActive } from './entitlement';

type PurchaseServices = Pick<Services, 'billing' | 'clock' | 'database'>;

/** `unconfirmed`: the store did not answer, so the payment's state is unknown. */
export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'refused' | 'unconfirmed';
export type RestoreOutcome = 'unlocked' | 'nothingToRestore' | 'unavailable';

/** Skips the payment for an active subscription, so a retry never charges twice. */
async function requestPurchase(
  billing: Billing,
  productId: string,
  now: Date,
): Promise<PurchaseResult> {
  const entitlement = await billing.getEntitlement();
  if (isEntitlementActive(entitlement, now)) return { status: 'purchased', entitlement };
  return billing.purchase(productId);
}

export async function purchasePro(
  services: PurchaseServices,
  productId: string,
): Promise<PurchaseOutcome> {
  const { billing, clock } = services;
  const result = await requestPurchase(billing, productId, clock.getNow()).catch(() => null);
  if (!result) return 'unconfirmed';
  if (result.status !== 'purchased') return result.status;
  await cacheEntitlement(services, result.entitlement);
  return 'unlocked';
}

export async function restorePro(services: PurchaseServices): Promise<RestoreOutcome> {
  const entitlement = await services.billing.restore().catch(() => null);
  if (!entitlement) return 'unavailable';
  await cacheEntitlement(services, entitlement);
  const isActive = isEntitlementActive(entitlement, services.clock.getNow());
  return isActive ? 'unlocked' : 'nothingToRestore';
}
