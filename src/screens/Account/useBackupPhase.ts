import { useIsOnboarded } from '../../hooks/useIsOnboarded';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { useSyncStore } from '../../stores/syncStore';

export type BackupPhase =
  | 'paused'
  | 'offline'
  | 'restoring'
  | 'syncing'
  | 'failed'
  | 'notSetUp'
  | 'pending'
  | 'partial'
  | 'synced';

export function useBackupPhase({ state, pendingCount, rejections }: SyncStatus): BackupPhase {
  const isOnline = useIsOnline();
  const isOnboarded = useIsOnboarded();
  const { isSyncing, hasFailed } = useSyncStore();

  if (state.isPaused) return 'paused';
  if (!isOnline) return 'offline';
  if (hasFailed && !isSyncing) return 'failed';
  if (state.restoreProgress && state.restoreProgress.totalCount > 0) return 'restoring';
  if (isSyncing || state.restoreProgress) return 'syncing';
  if (isOnboarded === false) return 'notSetUp';
  if (pendingCount > 0) return 'pending';
  return rejections.totalCount > 0 ? 'partial' : 'synced';
}
