import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useCoachOverview } from './useCoach';
import { updateCoach } from '../services/coach/suggestions';

/** Stores the week's window and suggestion when they change, whichever screen is open. */
export function useCoachUpdates(): void {
  const services = useServices();
  const overview = useCoachOverview();

  useEffect(() => {
    if (!overview || overview.isStored) return;
    // Screens show the derived state, so a failed write loses nothing; the next change retries it.
    updateCoach(services).catch(() => undefined);
  }, [overview, services]);
}
