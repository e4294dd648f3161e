import { between } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import type { Connection } from '../database';
import { targetSets } from '../schema/records';

/** The dates in `range` on which a TargetSet takes effect. */
export async function listTargetChangeDates(
  connection: Connection,
  range: DateRange,
): Promise<LocalDate[]> {
  const rows = await connection
    .selectDistinct({ date: targetSets.effectiveFrom })
    .from(targetSets)
    .where(between(targetSets.effectiveFrom, range.startDate, range.endDate));
  return rows.map((row) => row.date);
}
