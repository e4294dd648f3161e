import { coachEstimates, suggestions } from '../db/schema/coach';
import { dayStatuses, diaryEntries, profiles, targetSets, weighIns } from '../db/schema/records';
import { loadCoachOverview, type CoachOverview } from '../services/coach/coachOverview';
import { useToday } from '../stores/dateStore';
import { useDatabaseQuery } from './useDatabaseQuery';

export const ESTIMATE_TABLES = [diaryEntries, weighIns, dayStatuses, coachEstimates];

/** The tab's badge and the coach's screens share this query, so they always agree. */
export function useCoachOverview(): CoachOverview | null | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['coachOverview', today],
    tables: [...ESTIMATE_TABLES, suggestions, profiles, targetSets],
    read: (connection) => loadCoachOverview(connection, today),
  });
}

export function useHasCoachBadge(): boolean {
  return useCoachOverview()?.advice.status === 'pending';
}
