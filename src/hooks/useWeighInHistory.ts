import { weighIns } from '../db/schema/records';
import type { SmoothedWeighIn } from '../domain/trend';
import { listWeighInHistory } from '../services/weight/weightOverview';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The latest `rowCount` weigh-ins, newest first. */
export function useWeighInHistory(rowCount: number): SmoothedWeighIn[] | undefined {
  return useDatabaseQuery({
    key: ['weighInHistory', rowCount],
    tables: [weighIns],
    read: (connection) => listWeighInHistory(connection, rowCount),
    keepsPreviousResult: true,
  });
}
