import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { useServices } from '../context/ServicesContext';
import type { Connection } from '../db/database';

interface DatabaseQuery<Result> {
  /** A unique name followed by every value that `read` depends on. */
  key: readonly unknown[];
  /** Every table that `read` selects from. A commit to one of them runs `read` again. */
  tables: readonly Table[];
  /** Represent "not found" as null, because undefined means "loading". */
  read: (connection: Connection) => Promise<Result>;
  /** Returns the previous key's result while a new key loads, so that paging does not flicker. */
  keepsPreviousResult?: boolean;
  /** While false, the last result stays and the next read waits, as on a hidden tab. */
  isEnabled?: boolean;
}

/** Returns undefined until the first result. A failed read is thrown to the error boundary. */
export function useDatabaseQuery<Result>(query: DatabaseQuery<Result>): Result | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: query.key,
    queryFn: () => database.read(query.read),
    meta: { tableNames: query.tables.map(getTableName) },
    placeholderData: query.keepsPreviousResult ? keepPreviousData : undefined,
    enabled: query.isEnabled,
    throwOnError: true,
  }).data;
}
