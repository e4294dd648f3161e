import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { executeMaintenanceStatement, getDatabaseName } from '../../dev/localDatabase.js';

/** Ends the connections to this one database as a restart would, leaving other databases alone. */
export function terminateBackends(databaseUrl: string): Promise<void> {
  const name = pg.escapeLiteral(getDatabaseName(databaseUrl));
  return executeMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = ${name} and usename = current_user`,
  );
}

/** Holds the user's row lock, so that a push stays in flight until `release` is called. */
export async function holdUserLock(databaseUrl: string, userId: string) {
  const client = new pg.Client(databaseUrl);
  // terminateBackends ends this connection too.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [userId]);

  async function countBlockedQueries(): Promise<number | null> {
    const blockedLocks = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))',
    );
    return blockedLocks.rowCount;
  }

  return {
    client,
    waitUntilBlocking: () => expect.poll(countBlockedQueries).toBeGreaterThan(0),
    release: () => client.query('commit'),
  };
}
