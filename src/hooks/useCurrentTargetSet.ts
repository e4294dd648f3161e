import { findTargetSetForDate } from '../db/repositories/targetSets';
import { targetSets } from '../db/schema/records';
import type { TargetSet } from '../domain/records/targetSet';
import { useToday } from '../stores/dateStore';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useCurrentTargetSet(): TargetSet | null | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['currentTargetSet', today],
    tables: [targetSets],
    read: (connection) => findTargetSetForDate(connection, today),
  });
}
