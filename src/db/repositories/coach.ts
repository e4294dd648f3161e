import { between } from 'drizzle-orm';

import { getWeekStart, type DateRange, type LocalDate } from '../../domain/dates';
import type { Suggestion } from '../../domain/suggestion';
import type { Connection, Transaction } from '../database';
import { coachEstimates, suggestions } from '../schema/coach';

/** Maps the start of each week in `range` that has a fixed window to its estimate's date. */
export async function listEstimateDates(
  connection: Connection,
  range: DateRange,
): Promise<Map<LocalDate, LocalDate>> {
  const rows = await connection
    .select()
    .from(coachEstimates)
    .where(between(coachEstimates.weekStart, range.startDate, range.endDate));
  return new Map(rows.map((row) => [row.weekStart, row.calculatedOn]));
}

export async function saveEstimateDate(
  transaction: Transaction,
  calculatedOn: LocalDate,
): Promise<void> {
  await transaction
    .insert(coachEstimates)
    .values({ weekStart: getWeekStart(calculatedOn), calculatedOn })
    .onConflictDoUpdate({ target: coachEstimates.weekStart, set: { calculatedOn } });
}

export async function findSuggestion(connection: Connection): Promise<Suggestion | null> {
  const [suggestion] = await connection.select().from(suggestions);
  return suggestion ?? null;
}

/** Null withdraws the stored suggestion. */
export async function replaceSuggestion(
  transaction: Transaction,
  suggestion: Suggestion | null,
): Promise<void> {
  await transaction.delete(suggestions);
  if (suggestion) await transaction.insert(suggestions).values(suggestion);
}
