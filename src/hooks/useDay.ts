import { findDayStatus } from '../db/repositories/dayStatuses';
import { listEntriesByDate } from '../db/repositories/diaryEntries';
import { findTargetSetForDate } from '../db/repositories/targetSets';
import { dayStatuses, diaryEntries, targetSets } from '../db/schema/records';
import type { LocalDate } from '../domain/dates';
import type { DiaryEntry } from '../domain/records/diaryEntry';
import type { Targets } from '../domain/records/targetSet';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface Day {
  date: LocalDate;
  entries: DiaryEntry[];
  targets: Targets;
  isIncomplete: boolean;
}

/** While another date loads, returns the previous day; `Day.date` tells which one it is. */
export function useDay(date: LocalDate): Day | undefined {
  const day = useDatabaseQuery({
    key: ['day', date],
    tables: [diaryEntries, targetSets, dayStatuses],
    keepsPreviousResult: true,
    async read(connection) {
      const targets = await findTargetSetForDate(connection, date);
      // Targets are missing only for the moment between an erase and the return to onboarding.
      if (!targets) return null;
      const entries = await listEntriesByDate(connection, date);
      const dayStatus = await findDayStatus(connection, date);
      return { date, entries, targets, isIncomplete: dayStatus?.isIncomplete ?? false };
    },
  });
  return day ?? undefined;
}
