import { weighIns } from '../db/schema/records';
import { findTrendKg } from '../services/weight/trendWeight';
import { useToday } from '../stores/dateStore';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Today's trend weight: null without a weigh-in, and undefined while loading. */
export function useTrendKg(): number | null | undefined {
  const today = useToday();
  return useDatabaseQuery({
    key: ['trendKg', today],
    tables: [weighIns],
    read: (connection) => findTrendKg(connection, today),
  });
}
