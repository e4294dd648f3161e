import { describe, expect, onTestFinished } from 'vitest';
import { executeMaintenanceStatement, getDatabaseName } from '../../dev/localDatabase.js';
import { runTransaction } from '../../src/db/database.js';
import { it } from '../support/fixtures.js';
import { startBlockedPush, terminateBackends } from '../support/postgres.js';
import { buildRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

const record = buildRecord();

describe('a database restart', () => {
  it('reconnects after its idle connections are terminated', async ({
    testDatabase,
    server,
    user,
  }) => {
    await user.push([record]);
    await terminateBackends(testDatabase.url);
    await expect.poll(() => server.database.$client.totalCount).toBe(0);

    expect(await user.pullAll()).toEqual([record]);
  });

  it('returns 503 for a push in flight and accepts the next', async ({
    testDatabase,
    server,
    user,
  }) => {
    const push = await startBlockedPush(testDatabase.url, user.userId, user);
    await push.lockClient.query(
      'select pg_terminate_backend(pid) from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))',
    );

    expect((await push.response).body.error.code).toBe('database_unavailable');
    await push.releaseLock();
    expect(await user.pushForStatuses([record])).toEqual(['applied']);
    expect(server.database.$client.idleCount).toBe(server.database.$client.totalCount);
  });

  it('releases a client whose BEGIN fails', async ({ server }) => {
    const pool = server.database.$client;
    pool.once(
      'acquire',
      (client) =>
        void client.query('select pg_terminate_backend(pg_backend_pid())').catch(() => undefined),
    );

    await expect(runTransaction(server.database, () => Promise.resolve())).rejects.toThrow('begin');
    await expect.poll(() => pool.totalCount).toBe(0);
  });

  it('reports unhealthy while the database refuses connections, then recovers', async ({
    testDatabase,
    server,
  }) => {
    const allowConnections = (isAllowed: boolean) =>
      executeMaintenanceStatement(
        testDatabase.url,
        `alter database ${getDatabaseName(testDatabase.url)} allow_connections ${isAllowed}`,
      );
    onTestFinished(() => allowConnections(true));
    await allowConnections(false);
    await server.http.get('/health').expect(503);
    await allowConnections(true);

    await server.http.get('/health').expect(200);
  });

  it('reports unhealthy when the database never answers', async ({ server }) => {
    server.database.$client.once('acquire', (client) => {
      client.connection.stream.pause();
      onTestFinished(() => void client.connection.stream.resume());
    });

    await server.http.get('/health').expect(503);
  });

  it('returns 503, not 401, while PostgreSQL is down', async ({ user }) => {
    const server = await startTestServer({ url: 'postgresql://user@%2Fnonexistent/trendplate' });

    await server.http.get('/sync').auth(user.token, { type: 'bearer' }).expect(503);
  });
});
