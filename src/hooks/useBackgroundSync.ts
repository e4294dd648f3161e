import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { navigationRef } from '../navigation/navigationRef';
import { discardOrphanedCredentials } from '../services/account/signOut';
import { isSyncEnabled, SYNC_STATE } from '../services/sync/syncState';
import { requestSync, startSync } from '../stores/syncStore';
import { useIsOnboarded } from './useIsOnboarded';
import { useLocalValue } from './useLocalValue';
import { useOnResume } from './useOnResume';

/**
 * Opens Account when it has to be seen: for a restore that would otherwise run behind onboarding,
 * after a restart or "replace", and for an open choice of diary or targets, which blocks the backup.
 */
function useAccountRedirect(): void {
  const isOnboarded = useIsOnboarded();
  const state = useLocalValue(SYNC_STATE);
  const isEnabled = state !== undefined && isSyncEnabled(state);
  const isOwnerChoiceOpen = !!state?.session && state.session.userId !== state.owner?.userId;
  const isSetupOpen =
    isEnabled && (state.isFirstRestore ? isOnboarded === false : state.heldProfile !== null);

  // Both are dependencies: "replace" goes straight from one to the other, and resets the navigator.
  useEffect(() => {
    if (isOwnerChoiceOpen || isSetupOpen) navigationRef.navigate('Account');
  }, [isOwnerChoiceOpen, isSetupOpen]);
}

/** Keeps sync running for as long as the calling component is mounted. Call it beside the navigator. */
export function useBackgroundSync(): void {
  const services = useServices();

  useOnResume(requestSync);
  useAccountRedirect();
  useEffect(() => {
    const stopSync = startSync(services);
    requestSync();
    // A locked keychain rejects. Sync never uses an orphaned token, so the next start is soon enough.
    discardOrphanedCredentials(services).catch(() => undefined);
    return stopSync;
  }, [services]);
}
