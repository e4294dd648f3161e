import { useCallback, useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { refreshEntitlement } from '../services/billing/entitlement';
import { useToday } from '../stores/dateStore';
import { useIsOnline } from './useIsOnline';
import { useOnResume } from './useOnResume';

/** Checks the entitlement at start, on resume, on reconnect and on each new day. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const today = useToday();
  const startRefresh = useCallback(() => void refreshEntitlement(services), [services]);

  useOnResume(startRefresh);
  useEffect(startRefresh, [startRefresh, isOnline, today]);
}
