import { localValues } from '../../db/schema/localValues';
import { recordVersions } from '../../db/schema/recordVersions';
import { rejectedVersions } from '../../db/schema/rejectedVersions';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useIsPro } from '../../hooks/usePro';
import { readSyncStatus, type SyncStatus } from '../../services/sync/syncStatus';

export function useSyncStatus(): SyncStatus | undefined {
  const isPro = useIsPro();
  return useDatabaseQuery({
    key: ['syncStatus', isPro],
    // Every write to a record table also writes to `recordVersions`.
    tables: [localValues, recordVersions, rejectedVersions],
    read: (connection) => readSyncStatus(connection, isPro),
    keepsPreviousResult: true,
  });
}
