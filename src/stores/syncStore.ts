import { create } from 'zustand';

import { startSyncEngine, type SyncActivity, type SyncEngine } from '../services/sync/syncEngine';
import type { SyncServices } from '../services/sync/syncServices';

interface SyncStoreState extends SyncActivity {
  engine: SyncEngine | null;
}

/** What the engine is doing. Everything that outlives a restart is in `readSyncStatus`. */
export const useSyncStore = create<SyncStoreState>(() => ({
  engine: null,
  isSyncing: false,
  hasFailed: false,
}));

/** Returns the function that stops the engine. */
export function startSync(services: SyncServices): () => void {
  const engine = startSyncEngine(services, (activity) => useSyncStore.setState(activity));
  useSyncStore.setState({ ...useSyncStore.getInitialState(), engine });
  return () => engine.stop();
}

export function requestSync(): void {
  void useSyncStore.getState().engine?.syncNow();
}
