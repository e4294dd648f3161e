import { deleteAllRows } from '../../db/deleteAllRows';
import { signOut } from '../account/signOut';
import { refreshEntitlement } from '../billing/entitlement';
import type { SyncServices } from '../sync/syncServices';

/** Signs out first and leaves no tombstones, so the copy on the server is untouched. */
export async function eraseAllData(services: SyncServices): Promise<void> {
  await signOut(services);
  await services.database.write(deleteAllRows);
  // A store subscription outlives the erase, but its cached entitlement was just deleted.
  await refreshEntitlement(services);
}
