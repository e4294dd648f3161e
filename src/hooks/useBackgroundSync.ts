import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { navigationRef } from '../navigation/navigationRef';
import { discardOrphanedCredentials } from '../services/account/signOut';
import { isSyncEnabled, SYNC_STATE } from '../services/sync/syncState';
import { requestSync, startSync } from '../stores/syncStore';
import { useIsOnboarded } from './useIsOnboarded';
import { useLocalValue } from './useLocalValue';
import { useOnResume } from './useOnResume';

/** After a restart or "replace", a restore into an empty diary would otherwise run behind onboarding. */
function useRestoreRedirect(): void {
  const isOnboarded = useIsOnboarded();
  const state = useLocalValue(SYNC_STATE);
  const isRestoring = state !== undefined && isSyncEnabled(state) && state.isFirstRestore;

  useEffect(() => {
    if (isRestoring && isOnboarded === false) navigationRef.navigate('Account');
  }, [isRestoring, isOnboarded]);
}

/** Keeps sync running for as long as the calling component is mounted. Call it beside the navigator. */
export function useBackgroundSync(): void {
  const services = useServices();

  useOnResume(requestSync);
  useRestoreRedirect();
  useEffect(() => {
    const stopSync = startSync(services);
    requestSync();
    // A locked keychain rejects. Sync never uses an orphaned token, so the next start is soon enough.
    discardOrphanedCredentials(services).catch(() => undefined);
    return stopSync;
  }, [services]);
}
