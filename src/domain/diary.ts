import { shiftDate, type LocalDate } from './dates';
import { MAX_PLANNING_DAYS } from './limits';
import { sumNutrients, type Nutrients } from './nutrition';
import type { DiaryEntry, Meal } from './records/diaryEntry';

export interface Destination {
  date: LocalDate;
  meal: Meal;
}

export type EntryStatus = DiaryEntry['status'];

export function getLastPlannableDate(today: LocalDate): LocalDate {
  return shiftDate(today, MAX_PLANNING_DAYS);
}

/** An entry on a future date is planned. On any other date it keeps `currentStatus`. */
export function getStatusOnDate(
  date: LocalDate,
  today: LocalDate,
  currentStatus: EntryStatus,
): EntryStatus {
  return date > today ? 'planned' : currentStatus;
}

export function getMealForHour(hour: number): Meal {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snacks';
}

export function filterByStatus(entries: readonly DiaryEntry[], status: EntryStatus): DiaryEntry[] {
  return entries.filter((entry) => entry.status === status);
}

export function filterByMeal(entries: readonly DiaryEntry[], meal: Meal): DiaryEntry[] {
  return entries.filter((entry) => entry.meal === meal);
}

export function sumEntries(entries: readonly DiaryEntry[], status: EntryStatus): Nutrients {
  return sumNutrients(filterByStatus(entries, status));
}

/** A quick add or an imported row has no weight to scale, so its nutrients are edited directly. */
export function isQuickEntry(entry: DiaryEntry): boolean {
  return !entry.foodId && !entry.recipeId && entry.unit === 'serving' && entry.servingSize === null;
}
