import {
  countDaysBetween,
  getWeekStart,
  listDates,
  parseLocalDate,
  shiftDate,
  toLocalDate,
} from '../../src/domain/dates';
import { runInTimeZone } from '../support/runInTimeZone';

it.each([
  ['00:30 in UTC+10', 'Australia/Brisbane', '2027-01-14T00:30:00+10:00'],
  ['23:30 in UTC−8', 'America/Los_Angeles', '2027-01-14T23:30:00-08:00'],
])('returns the local date at %s', async (_, timeZone, instant) => {
  expect(await runInTimeZone(timeZone, () => toLocalDate(new Date(instant)))).toBe('2027-01-14');
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'parses a date as that day in %s',
  async (timeZone) => {
    const date = await runInTimeZone(timeZone, () => toLocalDate(parseLocalDate('2027-06-03')));

    expect(date).toBe('2027-06-03');
  },
);

it.each([
  ['Europe/Berlin', '2027-03-15', '2027-04-13'],
  ['America/Los_Angeles', '2027-10-20', '2027-11-18'],
  ['America/Santiago', '2027-08-20', '2027-09-18'],
])(
  'lists 30 distinct days across a daylight saving change in %s',
  async (timeZone, startDate, endDate) => {
    const dates = await runInTimeZone(timeZone, () => listDates({ startDate, endDate }));

    expect(dates).toHaveLength(30);
    expect(new Set(dates).size).toBe(30);
    expect(dates.at(-1)).toBe(endDate);
  },
);

it('lists no dates for a reversed range', () => {
  expect(listDates({ startDate: '2027-01-14', endDate: '2027-01-10' })).toEqual([]);
});

describe.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-14', 0, '2027-01-14'],
])('%s and %d days', (startDate, dayCount, endDate) => {
  it(`shifts to ${endDate}`, () => {
    expect(shiftDate(startDate, dayCount)).toBe(endDate);
  });

  it(`counts the days to ${endDate}`, () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

it.each([
  ['2027-01-11', '2027-01-11'],
  ['2027-01-17', '2027-01-11'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on Monday %s', (date, expectedDate) => {
  expect(getWeekStart(date)).toBe(expectedDate);
});
