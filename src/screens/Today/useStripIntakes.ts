import { dayStatuses, diaryEntries, targetSets } from '../../db/schema/records';
import { countDaysBetween, shiftDate, type DateRange, type LocalDate } from '../../domain/dates';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listIntakeDays } from '../../services/trends/intakeDays';

export const STRIP_DAY_COUNT = 7;
const DAYS_BEFORE_CENTER = 3;

/** Pages are centred on today, so yesterday and tomorrow are one tap away on any weekday. */
export function getStripRange(selectedDate: LocalDate, today: LocalDate): DateRange {
  const pageIndex = Math.round(countDaysBetween(today, selectedDate) / STRIP_DAY_COUNT);
  const startDate = shiftDate(today, pageIndex * STRIP_DAY_COUNT - DAYS_BEFORE_CENTER);
  return { startDate, endDate: shiftDate(startDate, STRIP_DAY_COUNT - 1) };
}

export function useStripIntakes(
  range: DateRange,
): Map<LocalDate, { kcal: number; targetKcal: number }> {
  const days = useDatabaseQuery({
    key: ['stripIntakes', range],
    tables: [diaryEntries, targetSets, dayStatuses],
    read: (connection) => listIntakeDays(connection, range),
  });
  return new Map(
    days?.map(({ date, eaten, targets }) => [
      date,
      { kcal: eaten?.kcal ?? 0, targetKcal: targets.kcal },
    ]),
  );
}
