import type { LocalDate } from '../../domain/dates';
import type { ParsedEntry, ParsedWeighIn, SkippedRow } from './importTypes';
import type { TimedWeighIn } from './readWeighIn';
import { isDayTotalLabel, isMealTotalLabel } from './totalLabels';

/** Allows for the rounding of each summed row. */
const SUM_TOLERANCE_KCAL = 2;

interface Selection<Item> {
  items: Item[];
  skippedRows: SkippedRow[];
}

/** "Total" is also a brand, so a row of that name with an amount or a status is a food. */
function hasLabel(
  { mealName, name, unit, servingName, status }: ParsedEntry,
  isLabel: (cell: string) => boolean,
): boolean {
  const isFood = unit !== 'serving' || servingName !== null || status !== null;
  return isLabel(mealName ?? '') || (!isFood && isLabel(name ?? ''));
}

/** An unlabelled row is a total if it equals the sum of its date's labelled items. */
function createDayTotalCheck(entries: readonly ParsedEntry[]): (entry: ParsedEntry) => boolean {
  const isUnlabelled = ({ name, mealName }: ParsedEntry) => name === null && mealName === null;
  const itemKcalByDate = new Map<LocalDate, number>();
  for (const entry of entries) {
    const isTotal = hasLabel(entry, isDayTotalLabel) || hasLabel(entry, isMealTotalLabel);
    if (isTotal || isUnlabelled(entry)) continue;
    itemKcalByDate.set(entry.date, (itemKcalByDate.get(entry.date) ?? 0) + entry.kcal);
  }
  return (entry) =>
    isUnlabelled(entry)
      ? Math.abs(entry.kcal - (itemKcalByDate.get(entry.date) ?? Infinity)) <= SUM_TOLERANCE_KCAL
      : hasLabel(entry, isDayTotalLabel);
}

/** Keeps the total row of a date, or of a meal, only if the file has no rows that it sums. */
export function removeTotals(entries: readonly ParsedEntry[]): Selection<ParsedEntry> {
  const isDayTotal = createDayTotalCheck(entries);
  const isMealTotal = (entry: ParsedEntry) => hasLabel(entry, isMealTotalLabel);
  const getMealKey = ({ date, meal }: ParsedEntry) => `${date} ${meal}`;
  const dayParts = entries.filter((entry) => !isDayTotal(entry));
  const itemizedDates = new Set(dayParts.map(({ date }) => date));
  const itemizedMealKeys = new Set(dayParts.filter((entry) => !isMealTotal(entry)).map(getMealKey));

  const selection: Selection<ParsedEntry> = { items: [], skippedRows: [] };
  for (const entry of entries) {
    const isDoubleCount = isDayTotal(entry)
      ? itemizedDates.has(entry.date)
      : isMealTotal(entry) && itemizedMealKeys.has(getMealKey(entry));
    if (isDoubleCount) selection.skippedRows.push({ ...entry.origin, reason: 'dayTotal' });
    else selection.items.push(isDayTotal(entry) ? { ...entry, mealName: null } : entry);
  }
  return selection;
}

/** Keeps the earliest weigh-in of each date, or the first in the file when they have no time. */
export function removeLaterWeighIns(weighIns: readonly TimedWeighIn[]): Selection<ParsedWeighIn> {
  const earliestByDate = new Map<LocalDate, TimedWeighIn>();
  for (const weighIn of weighIns) {
    const earliest = earliestByDate.get(weighIn.date);
    if (!earliest || (weighIn.secondOfDay ?? Infinity) < (earliest.secondOfDay ?? Infinity)) {
      earliestByDate.set(weighIn.date, weighIn);
    }
  }
  return {
    items: [...earliestByDate.values()].map(({ origin, date, kg }) => ({ origin, date, kg })),
    skippedRows: weighIns
      .filter((weighIn) => earliestByDate.get(weighIn.date) !== weighIn)
      .map(({ origin }) => ({ ...origin, reason: 'laterWeighIn' })),
  };
}
