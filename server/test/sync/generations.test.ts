import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { users } from '../../src/db/schema.js';
import { it } from '../support/fixtures.js';
import { spawnTypeScript } from '../support/nodeProcess.js';
import { startBlockedPush } from '../support/postgres.js';
import { buildRecord, buildTombstone } from '../support/records.js';

const record = buildRecord();

describe('DELETE /sync', () => {
  it('deletes records and tombstones, and increments syncGeneration', async ({ user }) => {
    await user.push([record, buildTombstone(buildRecord())]);
    await user.http.delete('/sync').expect(204);

    expect(await user.pull()).toMatchObject({ records: [], syncGeneration: 2 });
  });

  it('refuses a push from a phone that has not seen the deletion', async ({ user }) => {
    await user.http.delete('/sync').expect(204);
    const response = await user.http
      .post('/sync')
      .send({ syncGeneration: 1, records: [record] })
      .expect(409);

    expect(response.body.error.code).toBe('stale_sync_generation');
    expect(await user.pullAll()).toEqual([]);
  });

  it('accepts the same records again when backup resumes', async ({ user }) => {
    await user.push([record]);
    await user.http.delete('/sync').expect(204);
    await user.push([record], 2);

    expect(await user.pullAll()).toEqual([record]);
  });
});

describe('a push that is waiting for the lock', () => {
  it.for([
    ['cloud data', 'update users set sync_generation = 2 where id = $1', 409],
    ['the account', 'delete from users where id = $1', 401],
  ] as const)(
    'is refused when %s is deleted first',
    async ([, statement, expectedStatus], { testDatabase, user }) => {
      const push = await startBlockedPush(testDatabase.url, user.userId, user);
      await push.lockClient.query(statement, [user.userId]);
      await push.releaseLock();

      expect((await push.response).status).toBe(expectedStatus);
    },
  );
});

describe('db:after-restore', () => {
  it('never repeats a generation that phones saw after the backup', async ({
    testDatabase,
    server,
    user,
  }) => {
    await user.http.delete('/sync').expect(204);
    await server.database.update(users).set({ syncGeneration: 1 }).where(eq(users.id, user.userId));
    const command = spawnTypeScript(['src/cli/resetSyncGenerations.ts'], {
      DATABASE_URL: testDatabase.url,
    });
    expect(await command.exitCode).toBe(0);

    expect((await user.pull()).syncGeneration).toBeGreaterThan(2);
  });
});
