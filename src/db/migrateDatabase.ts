import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import bundledMigrations from './migrations/migrations';

type MigratorDatabase = Parameters<typeof migrate>[0];
export type Migrations = Parameters<typeof migrate>[1];

/** Applies the pending migrations in one transaction, so a failure leaves the data unchanged. */
export function migrateDatabase(
  database: Database,
  migrations: Migrations = bundledMigrations,
): Promise<void> {
  // The migrator opens its own transaction. It is typed for the synchronous driver, and uses only
  // the dialect and session that the proxy driver also has.
  return database.read((connection) =>
    migrate(connection as unknown as MigratorDatabase, migrations),
  );
}
