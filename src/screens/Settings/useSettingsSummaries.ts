import { useServices } from '../../context/ServicesContext';
import { useCurrentTargetSet } from '../../hooks/useCurrentTargetSet';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useProfile } from '../../hooks/useProfile';
import { useProStatus } from '../../hooks/useProStatus';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { SYNC_STATE, type SyncState } from '../../services/sync/syncState';

function describeAccount({ session, isPaused, expiredSessionEmail }: SyncState): string {
  if (session) return isPaused ? getText('account.status.paused.title') : session.email;
  return getText(expiredSessionEmail ? 'settings.sessionExpired' : 'settings.signedOut');
}

/** The subtitles of the Settings rows. Each is undefined while its data loads. */
export function useSettingsSummaries() {
  const { apiUrl } = useServices();
  const profile = useProfile();
  const syncState = useLocalValue(SYNC_STATE);
  const targetSet = useCurrentTargetSet();

  return {
    targets: targetSet
      ? getText('settings.targetsSummary', { kcal: formatKcal(targetSet.kcal) })
      : undefined,
    profile: profile ? getText(`profile.goals.${profile.goal}.title`) : undefined,
    account: apiUrl ? syncState && describeAccount(syncState) : getText('settings.noServer'),
    pro: useProStatus().summary,
  };
}
