import { isValid, parse, parseISO } from 'date-fns';

import { toLocalDate, type LocalDate } from '../../domain/dates';
import type { DateOrder, ImportFailure, ImportQuestion } from './importTypes';

const MIN_YEAR = 1970;
const MONTHS_PER_YEAR = 12;
/** Two-digit years resolve to the century around this date: 1980 to 2079. */
const CENTURY_REFERENCE = new Date(2030, 0, 1, 12);

const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(Z|[+-]\d\d(:?\d\d)?)$/;
const TIME_OF_DAY = /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?$/i;
const FILLER_WORD = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|of|at|t)$/;
const NUMERIC_DATE = /^(\d{1,2}) (\d{1,2}) (\d\d|\d{4})$/;

/** Each shape is tested against `normalizeDate`'s result. */
const DATE_FORMATS: readonly (readonly [RegExp, string])[] = [
  [/^\d{4} \d{1,2} \d{1,2}$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d{4} [a-z]+ \d{1,2}$/, 'yyyy MMMM d'],
  [/^\d{1,2} [a-z]+ \d{4}$/, 'd MMMM yyyy'],
  [/^\d{1,2} [a-z]+ \d\d$/, 'd MMMM yy'],
  [/^[a-z]+ \d{1,2} \d{4}$/, 'MMMM d yyyy'],
  [/^[a-z]+ \d{1,2} \d\d$/, 'MMMM d yy'],
];

export interface DateCell {
  date: LocalDate;
  /** Null when the cell has no time of day. */
  secondOfDay: number | null;
}

/** "Mon, 1st Mar 2026 07:15" becomes "1 mar 2026". */
function normalizeDate(cell: string): string {
  const tokens =
    cell
      .replace(TIME_OF_DAY, '')
      .toLowerCase()
      .match(/\d+|[a-z]+/g) ?? [];
  return tokens
    .filter((token) => !FILLER_WORD.test(token))
    .map((token) => (token === 'sept' ? 'sep' : token))
    .join(' ');
}

export function parseSecondOfDay(cell: string): number | null {
  const [, hours, minutes, seconds = '0', meridiem] = TIME_OF_DAY.exec(cell) ?? [];
  if (!hours) return null;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (Number(hours) % 12) + afternoonHours : Number(hours);
  return (hourOfDay * 60 + Number(minutes)) * 60 + Number(seconds);
}

function parseCalendarDate(text: string, dateOrder: DateOrder): LocalDate | null {
  const year = NUMERIC_DATE.exec(text)?.[3];
  const format = year
    ? `${dateOrder === 'dmy' ? 'd M' : 'M d'} ${'y'.repeat(year.length)}`
    : DATE_FORMATS.find(([shape]) => shape.test(text))?.[1];
  if (!format) return null;
  const date = parse(text, format, CENTURY_REFERENCE);
  return isValid(date) && date.getFullYear() >= MIN_YEAR ? toLocalDate(date) : null;
}

function parseZonedTimestamp(cell: string): DateCell | null {
  const instant = parseISO(cell);
  if (!isValid(instant) || instant.getFullYear() < MIN_YEAR) return null;
  const secondOfDay = (instant.getHours() * 60 + instant.getMinutes()) * 60 + instant.getSeconds();
  return { date: toLocalDate(instant), secondOfDay };
}

/** The returned function converts a timestamp that has a zone to the device's local date. */
export function createDateParser(dateOrder: DateOrder): (cell: string) => DateCell | null {
  // date-fns `parse` is slow, and a diary repeats each date many times.
  const datesByText = new Map<string, LocalDate | null>();
  return (cell) => {
    if (ZONED_TIMESTAMP.test(cell)) return parseZonedTimestamp(cell);
    const text = normalizeDate(cell);
    if (!datesByText.has(text)) datesByText.set(text, parseCalendarDate(text, dateOrder));
    const date = datesByText.get(text);
    return date ? { date, secondOfDay: parseSecondOfDay(cell) } : null;
  };
}

/** In "26-12-13", "26-12-14" the last number varies most, so it is a day and not a year. */
function findShortYearFirstCell(cells: ReadonlySet<string>): string | undefined {
  const dates = [...cells].flatMap((cell) => {
    const match = NUMERIC_DATE.exec(normalizeDate(cell));
    return match?.[3]?.length === 2 ? [{ cell, match }] : [];
  });
  const countValues = (groupIndex: number) =>
    new Set(dates.map(({ match }) => Number(match[groupIndex]))).size;
  return countValues(3) > Math.max(countValues(1), countValues(2)) ? dates[0]?.cell : undefined;
}

/** A number above 12 in any of `cells` decides the order for the file. Otherwise `answer` does. */
export function resolveDateOrder(
  cells: ReadonlySet<string>,
  answer: DateOrder | undefined,
): DateOrder | ImportQuestion | ImportFailure {
  const example = findShortYearFirstCell(cells);
  if (example) return { status: 'failed', problem: 'shortYearFirst', example };

  let dayFirstExample: string | undefined;
  let monthFirstExample: string | undefined;
  let ambiguousExample: string | undefined;
  for (const cell of cells) {
    const match = NUMERIC_DATE.exec(normalizeDate(cell));
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first === second || Math.min(first, second) > MONTHS_PER_YEAR) continue;
    if (first > MONTHS_PER_YEAR) dayFirstExample ??= cell;
    else if (second > MONTHS_PER_YEAR) monthFirstExample ??= cell;
    else if (first > 0 && second > 0) ambiguousExample ??= cell;
  }

  if (dayFirstExample && monthFirstExample) {
    return { status: 'failed', problem: 'mixedDateOrder', dayFirstExample, monthFirstExample };
  }
  if (dayFirstExample) return 'dmy';
  if (monthFirstExample) return 'mdy';
  if (!ambiguousExample) return 'dmy';
  return answer ?? { status: 'ambiguous', option: 'dateOrder', example: ambiguousExample };
}
