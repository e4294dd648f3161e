import { findTargetSetForDate } from '../../db/repositories/targetSets';
import { hasSameFigures } from '../../domain/hasSameFigures';
import type { Targets, TargetSet } from '../../domain/records/targetSet';
import { getToday } from '../clock';
import type { Services } from '../services';
import { addTargetSet } from './addTargetSet';

export interface TargetChoice {
  targets: Targets;
  origin: TargetSet['origin'];
}

/** The change is effective today, so past days keep their targets. */
export function changeTargets(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  { targets, origin }: TargetChoice,
): Promise<'changed' | 'unchanged'> {
  const today = getToday(clock);
  return database.write(async (transaction) => {
    const currentSet = await findTargetSetForDate(transaction, today);
    if (currentSet && hasSameFigures(currentSet, targets)) return 'unchanged';
    await addTargetSet(transaction, today, targets, origin);
    return 'changed';
  });
}
