import { desc, lte } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import type { TargetSet } from '../../domain/records/targetSet';
import type { Connection } from '../database';
import { targetSets } from '../schema/records';

const NEWEST_FIRST = [desc(targetSets.effectiveFrom), desc(targetSets.createdAt), targetSets.id];

export async function hasTargetSet(connection: Connection): Promise<boolean> {
  const rows = await connection.select({ id: targetSets.id }).from(targetSets).limit(1);
  return rows.length > 0;
}

export function listTargetSets(connection: Connection): Promise<TargetSet[]> {
  return connection
    .select()
    .from(targetSets)
    .orderBy(...NEWEST_FIRST);
}

/**
 * Returns the newest set that is effective on or before `date`. Earlier dates use the set that was
 * created first. Null only before onboarding.
 */
export async function findTargetSetForDate(
  connection: Connection,
  date: LocalDate,
): Promise<TargetSet | null> {
  const [effectiveSet] = await connection
    .select()
    .from(targetSets)
    .where(lte(targetSets.effectiveFrom, date))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  if (effectiveSet) return effectiveSet;

  const [firstSet] = await connection
    .select()
    .from(targetSets)
    .orderBy(targetSets.createdAt, targetSets.id)
    .limit(1);
  return firstSet ?? null;
}
