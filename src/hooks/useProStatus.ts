import { toLocalDate } from '../domain/dates';
import { formatDate } from '../localization/formatDates';
import { getText } from '../localization/text';
import { CACHED_ENTITLEMENT } from '../services/billing/entitlement';
import { useLocalValue } from './useLocalValue';
import { useIsPro } from './usePro';

/** The subscription's state for display. `expiryText` is null when there is no expiry date. */
export function useProStatus() {
  const isPro = useIsPro();
  const expiresAt = useLocalValue(CACHED_ENTITLEMENT)?.expiresAt;
  if (!expiresAt) {
    const summary = getText(isPro ? 'paywall.status.active' : 'paywall.status.free');
    return { isPro, expiryText: null, summary };
  }
  const date = formatDate(toLocalDate(new Date(expiresAt)), 'withYear');
  const summary = getText(isPro ? 'paywall.status.activeUntil' : 'paywall.status.expired', {
    date,
  });
  return { isPro, expiryText: date, summary };
}
