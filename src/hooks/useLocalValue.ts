import { readLocalValue, type LocalValue } from '../db/repositories/localValues';
import { localValues } from '../db/schema/localValues';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useLocalValue<Value>(localValue: LocalValue<Value>): Value | undefined {
  return useDatabaseQuery({
    key: ['localValue', localValue.key],
    tables: [localValues],
    read: (connection) => readLocalValue(connection, localValue),
  });
}
