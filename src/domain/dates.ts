import { addDays, lightFormat, startOfISOWeek } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/** A local calendar date as `yyyy-mm-dd`. It has no time zone and sorts as text. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon, which exists on every date, including daylight saving changes. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // A date without a time parses as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

/** Weeks start on Monday. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(date)));
}
