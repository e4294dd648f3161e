import { countDaysBetween, parseLocalDate, type LocalDate } from '../domain/dates';
import { LOCALE_TAG } from './locale';
import { getText } from './text';

const DATE_STYLES = {
  /** Thursday 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 14 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 14 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const FIXED_OPTIONS = {
  // A cached formatter keeps the time zone it was created in.
  timeZone: 'UTC',
  // The date strip and the pickers count Gregorian days, and some locales default to another calendar.
  calendar: 'gregory',
};

export type DateStyle = keyof typeof DATE_STYLES;

const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

export function formatDate(date: LocalDate, style: DateStyle): string {
  const dateFormat =
    dateFormats.get(style) ??
    new Intl.DateTimeFormat(LOCALE_TAG, { ...DATE_STYLES[style], ...FIXED_OPTIONS });
  dateFormats.set(style, dateFormat);
  return dateFormat.format(new Date(`${date}T12:00:00Z`));
}

/** "Today", "Yesterday", "Tomorrow", "Tue 12 Jan", or "12 Jan 2025" in another year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return getText('dates.today');
  if (dayOffset === -1) return getText('dates.yesterday');
  if (dayOffset === 1) return getText('dates.tomorrow');
  const isSameYear = parseLocalDate(date).getFullYear() === parseLocalDate(today).getFullYear();
  return formatDate(date, isSameYear ? 'short' : 'withYear');
}

export function formatTime(instant: Date): string {
  return instant.toLocaleTimeString(LOCALE_TAG, { hour: 'numeric', minute: '2-digit' });
}
