import { useServices } from '../../context/ServicesContext';
import { findTargetSetForDate } from '../../db/repositories/targetSets';
import { targetSets } from '../../db/schema/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useProfile } from '../../hooks/useProfile';
import { useProStatus } from '../../hooks/useProStatus';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { SYNC_STATE, type SyncState } from '../../services/sync/syncState';
import { useToday } from '../../stores/dateStore';

function describeAccount({ session, expiredSessionEmail }: SyncState): string {
  if (session) return session.email;
  return getText(expiredSessionEmail ? 'settings.sessionExpired' : 'settings.signedOut');
}

/** The subtitles of the Settings rows. Each is undefined while its data loads. */
export function useSettingsSummaries() {
  const { apiUrl } = useServices();
  const today = useToday();
  const profile = useProfile();
  const syncState = useLocalValue(SYNC_STATE);
  const targetSet = useDatabaseQuery({
    key: ['targetSet', today],
    tables: [targetSets],
    read: (connection) => findTargetSetForDate(connection, today),
  });

  return {
    targets: targetSet
      ? getText('settings.targetsSummary', { kcal: formatKcal(targetSet.kcal) })
      : undefined,
    profile: profile ? getText(`profile.goals.${profile.goal}.title`) : undefined,
    account: apiUrl ? syncState && describeAccount(syncState) : getText('settings.noServer'),
    pro: useProStatus().summary,
  };
}
