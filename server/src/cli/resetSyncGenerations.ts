import { resetSyncGenerations } from '../sync/recordStore.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand('db:after-restore', async (database) => {
  const userCount = await resetSyncGenerations(database);
  return `Accounts with a new syncGeneration: ${userCount}`;
});
