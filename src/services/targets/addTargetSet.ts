import type { Transaction } from '../../db/database';
import { saveRecords } from '../../db/recordWrites';
import { findTargetSetForDate } from '../../db/repositories/targetSets';
import type { LocalDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { Targets, TargetSet } from '../../domain/records/targetSet';

/** The new set supersedes the current one even if a faster clock created that one. */
export async function addTargetSet(
  transaction: Transaction,
  effectiveFrom: LocalDate,
  { kcal, proteinG, carbsG, fatG }: Targets,
  origin: TargetSet['origin'],
): Promise<TargetSet> {
  const currentSet = await findTargetSetForDate(transaction, effectiveFrom);
  const earliestMs = currentSet ? Date.parse(currentSet.createdAt) + 1 : 0;
  const createdAt = new Date(Math.max(transaction.startedAt.getTime(), earliestMs)).toISOString();
  const id = createId();
  const targetSet = { id, kcal, proteinG, carbsG, fatG, origin, effectiveFrom, createdAt };
  await saveRecords(transaction, 'targetSet', [targetSet]);
  return targetSet;
}
