import { useCallback, useEffect, useLayoutEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { getToday } from '../services/clock';
import { setToday, useDateStore } from '../stores/dateStore';
import { useOnResume } from './useOnResume';

/** Polling also catches a change of the time zone or the clock, which a midnight timer would miss. */
const POLL_INTERVAL_MS = 1000;

export function useDayRollover(): void {
  const { clock } = useServices();

  const updateToday = useCallback(() => {
    const today = getToday(clock);
    if (today !== useDateStore.getState().today) setToday(today);
  }, [clock]);

  useLayoutEffect(() => setToday(getToday(clock)), [clock]);
  useOnResume(updateToday);
  useEffect(() => {
    const intervalId = setInterval(updateToday, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [updateToday]);
}
