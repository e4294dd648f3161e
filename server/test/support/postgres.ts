import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { executeMaintenanceStatement, getDatabaseName } from '../../dev/localDatabase.js';
import type { ApiClient } from './apiClient.js';
import { buildRecord } from './records.js';

/** Ends the connections to this one database as a restart would, without affecting other databases. */
export function terminateBackends(databaseUrl: string): Promise<void> {
  const name = pg.escapeLiteral(getDatabaseName(databaseUrl));
  return executeMaintenanceStatement(
    databaseUrl,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = ${name} and usename = current_user`,
  );
}

/** Starts a push that stays in flight, waiting for the user's row lock, until `releaseLock`. */
export async function startBlockedPush(databaseUrl: string, userId: string, { http }: ApiClient) {
  const client = new pg.Client(databaseUrl);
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

  // supertest sends a request when `then` is called.
  const response = http
    .post('/sync')
    .send({ syncGeneration: 1, records: [buildRecord()] })
    .then();
  await expect.poll(countBlockedQueries).toBeGreaterThan(0);
  return { response, lockClient: client, releaseLock: () => client.query('commit') };
}
