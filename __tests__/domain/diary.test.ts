import { getLastPlannableDate, getMealForHour, sumEntries } from '../../src/domain/diary';
import { buildEntry } from '../support/builders';

it.each([
  [3, 'snacks'],
  [4, 'breakfast'],
  [10, 'breakfast'],
  [11, 'lunch'],
  [15, 'snacks'],
  [17, 'dinner'],
  [22, 'snacks'],
])('getMealForHour(%d) returns %s', (hour, expectedMeal) => {
  expect(getMealForHour(hour)).toBe(expectedMeal);
});

it('getLastPlannableDate returns the date 14 days ahead', () => {
  expect(getLastPlannableDate('2027-01-20')).toBe('2027-02-03');
});

it('sumEntries excludes planned entries from the eaten total', () => {
  const entries = [buildEntry({ kcal: 300 }), buildEntry({ kcal: 500, status: 'planned' })];
  expect(sumEntries(entries, 'eaten').kcal).toBe(300);
});
