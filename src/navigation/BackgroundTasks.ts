import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useCoachUpdates } from '../hooks/useCoachUpdates';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';

/** A component of its own, so that these hooks' updates do not render the screens again. */
export function BackgroundTasks(): null {
  useBackgroundSync();
  useCoachUpdates();
  useEntitlementRefresh();
  return null;
}
