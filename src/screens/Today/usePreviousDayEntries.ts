import { listEntriesByDate } from '../../db/repositories/diaryEntries';
import { diaryEntries } from '../../db/schema/records';
import { shiftDate, type LocalDate } from '../../domain/dates';
import { filterByStatus } from '../../domain/diary';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

/** What was eaten on the day before `date`. */
export function usePreviousDayEntries(date: LocalDate): DiaryEntry[] {
  const entries = useDatabaseQuery({
    key: ['previousDayEntries', date],
    tables: [diaryEntries],
    read: (connection) => listEntriesByDate(connection, shiftDate(date, -1)),
  });
  return filterByStatus(entries ?? [], 'eaten');
}
