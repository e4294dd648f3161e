import type { Connection } from '../../db/database';
import { listDayStatuses } from '../../db/repositories/dayStatuses';
import { listDailyTotals } from '../../db/repositories/diaryEntries';
import { listTargetChangeDates } from '../../db/repositories/targetChanges';
import { findTargetSetForDate } from '../../db/repositories/targetSets';
import { listDates, type DateRange } from '../../domain/dates';
import type { IntakeDay } from '../../domain/intakeSummary';

/** One item for each date of `range`, with the targets of that date. Empty before onboarding. */
export async function listIntakeDays(
  connection: Connection,
  range: DateRange,
): Promise<IntakeDay[]> {
  const totals = await listDailyTotals(connection, range);
  const totalByDate = new Map(totals.map((total) => [total.date, total]));
  const statuses = await listDayStatuses(connection, range);
  const incompleteDates = new Set(
    statuses.filter((day) => day.isIncomplete).map((day) => day.date),
  );
  const changeDates = new Set(await listTargetChangeDates(connection, range));

  const days: IntakeDay[] = [];
  for (const date of listDates(range)) {
    const unchangedTargets = changeDates.has(date) ? null : days.at(-1)?.targets;
    const targets = unchangedTargets ?? (await findTargetSetForDate(connection, date));
    if (!targets) return [];
    const eaten = totalByDate.get(date) ?? null;
    days.push({ date, eaten, targets, isIncomplete: incompleteDates.has(date) });
  }
  return days;
}
