import { useServices } from '../context/ServicesContext';
import {
  CACHED_ENTITLEMENT,
  isEntitlementActive,
  requirePro,
} from '../services/billing/entitlement';
import { useToday } from '../stores/dateStore';
import { runAction } from './useAction';
import { useLocalValue } from './useLocalValue';

/** For display only, such as a lock icon. `requirePro` enforces access. */
export function useIsPro(): boolean {
  const { clock } = useServices();
  // Subscribing to the date re-evaluates the expiry on each new day, also while offline.
  useToday();
  return isEntitlementActive(useLocalValue(CACHED_ENTITLEMENT) ?? null, clock.getNow());
}

/** Returns a function that calls `callback` now for a Pro user, or after a purchase otherwise. */
export function useRunWithPro(): (callback: () => void) => void {
  const services = useServices();
  return (callback) =>
    void runAction(async () => {
      await requirePro(services);
      callback();
    });
}
