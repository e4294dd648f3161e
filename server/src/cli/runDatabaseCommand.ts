import { databaseConfigSchema, parseConfig } from '../config.js';
import { closeDatabase, createDatabase, type Database } from '../db/database.js';
import { createLogger } from '../logger.js';
import { runMain } from '../process.js';

/** Runs `command` against `DATABASE_URL` and prints the line that it returns. */
export function runDatabaseCommand(
  commandName: string,
  command: (database: Database) => Promise<string>,
): Promise<void> {
  return runMain(`${commandName} failed`, async () => {
    const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
    const database = createDatabase(DATABASE_URL, createLogger('warn'));
    console.log(await command(database));
    await closeDatabase(database);
  });
}
