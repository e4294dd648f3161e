import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { createDatabase, closeDatabase } from '../src/db/database.js';
import { getErrorCode } from '../src/db/errors.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';

/** libpq's default socket directory: the first on Debian, the second with Homebrew. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/**
 * `DATABASE_URL`, or else the connection that `psql trendplate_dev` would make. pg alone defaults
 * to TCP, where Debian's PostgreSQL asks for a password.
 */
export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env;
  const port = PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.${port}`));
  const host = encodeURIComponent(PGHOST || socketDirectory || 'localhost');
  const user = encodeURIComponent(PGUSER || userInfo().username);
  return DATABASE_URL || `postgresql://${user}@${host}:${port}/trendplate_dev`;
}

/** `new URL` is not used because it rejects libpq's form with a user and an empty host. */
function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export function getDatabaseName(databaseUrl: string): string {
  return new pg.Client(databaseUrl).database ?? '';
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` on the same PostgreSQL server as `databaseUrl`, outside that database. */
export function executeMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return executeStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), statement);
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (getErrorCode(error) !== UNDEFINED_DATABASE_SQLSTATE) {
      throw error;
    }
    const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await executeMaintenanceStatement(databaseUrl, `create database ${identifier}`);
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase(databaseUrl, createLogger('silent'));
  try {
    await migrateDatabase(database);
  } finally {
    await closeDatabase(database);
  }
}

/** A migrated, uniquely named database on the same PostgreSQL server as the dev database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `trendplate_temporary_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await prepareDatabase(url);
  return {
    url,
    drop: () => executeMaintenanceStatement(url, `drop database ${name} with (force)`),
  };
}
