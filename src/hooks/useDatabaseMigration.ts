import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Database } from '../db/database';
import { migrateDatabase } from '../db/migrateDatabase';

/** Returns true once the schema is current. A failure goes to the nearest error boundary. */
export function useDatabaseMigration(database: Database): boolean {
  const { showBoundary } = useErrorBoundary();
  const [isMigrated, setIsMigrated] = useState(false);

  useEffect(() => {
    migrateDatabase(database).then(() => setIsMigrated(true), showBoundary);
  }, [database, showBoundary]);

  return isMigrated;
}
