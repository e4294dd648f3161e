import { migrateDatabase } from '../db/migrate.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand('db:migrate', async (database) => {
  await migrateDatabase(database);
  return 'The database schema is current';
});
