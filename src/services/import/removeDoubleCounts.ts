import type { LocalDate } from '../../domain/dates';
import type { ParsedEntry, ParsedWeighIn, SkippedRow } from './importTypes';
import type { TimedWeighIn } from './readWeighIn';

const TOTAL_LABEL = /^((daily|day|sub) ?)?totals?[.:]?$/i;

interface Selection<Item> {
  items: Item[];
  skippedRows: SkippedRow[];
}

/** "Total" is also a brand, so a row of that name with an amount or a status is a food. */
function isTotalRow({ mealName, name, unit, servingName, status }: ParsedEntry): boolean {
  if (TOTAL_LABEL.test(mealName ?? '')) return true;
  const isFood = unit !== 'serving' || servingName !== null || status !== null;
  return !isFood && TOTAL_LABEL.test(name ?? '');
}

/** Keeps a date's total row only if the file has no other entry for that date. */
export function removeDayTotals(entries: readonly ParsedEntry[]): Selection<ParsedEntry> {
  const itemizedDates = new Set(
    entries.filter((entry) => !isTotalRow(entry)).map(({ date }) => date),
  );
  const selection: Selection<ParsedEntry> = { items: [], skippedRows: [] };
  for (const entry of entries) {
    if (!isTotalRow(entry)) selection.items.push(entry);
    else if (!itemizedDates.has(entry.date)) selection.items.push({ ...entry, mealName: null });
    else selection.skippedRows.push({ ...entry.origin, reason: 'dayTotal' });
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
