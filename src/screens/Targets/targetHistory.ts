import { shiftDate, type LocalDate } from '../../domain/dates';
import type { TargetSet } from '../../domain/records/targetSet';
import { formatDate } from '../../localization/formatDates';
import { getText } from '../../localization/text';

/** `endDate` is the last effective date: null for the newest set, and before the start if none. */
function describePeriod(startDate: LocalDate, endDate: LocalDate | null): string {
  const date = formatDate(startDate, 'withYear');
  if (endDate === null) return getText('targets.since', { date });
  if (endDate < startDate) return getText('targets.replaced', { date });
  if (endDate === startDate) return date;
  return getText('targets.period', { startDate: date, endDate: formatDate(endDate, 'withYear') });
}

/** `targetSets` is ordered newest first. */
export function listTargetPeriods(targetSets: readonly TargetSet[]) {
  return targetSets.map((targetSet, index) => {
    const nextSet = targetSets[index - 1];
    const endDate = nextSet ? shiftDate(nextSet.effectiveFrom, -1) : null;
    return { targetSet, periodText: describePeriod(targetSet.effectiveFrom, endDate) };
  });
}

export type TargetPeriod = ReturnType<typeof listTargetPeriods>[number];
