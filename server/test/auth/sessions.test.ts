import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect } from 'vitest';
import { deleteExpiredRows } from '../../src/db/deleteExpiredRows.js';
import {
  entitlements,
  rateLimits,
  records,
  sessions,
  signInCodes,
  users,
} from '../../src/db/schema.js';
import { grantPro } from '../../src/entitlements/entitlementStore.js';
import { hashSha256 } from '../../src/hash.js';
import { DAY_MS } from '../../src/time.js';
import { buildEmail, createApiClient } from '../support/apiClient.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { it } from '../support/fixtures.js';
import { buildRecord } from '../support/records.js';

beforeEach(freezeClock);

describe('tokens', () => {
  it.for([
    ['get', '/sync'],
    ['post', '/sync'],
    ['delete', '/sync'],
    ['delete', '/account'],
    ['get', '/entitlement'],
  ] as const)('%s %s returns 401 without a valid token', async ([method, path], { server }) => {
    await server.http[method](path).expect(401);
    await createApiClient(server.url, { token: 'unknown' }).http[method](path).expect(401);
  });

  it('stores only the SHA-256 of a 32-byte token', async ({ server }) => {
    const { token, userId } = await server.signIn();
    const rows = await server.database.select().from(sessions).where(eq(sessions.userId, userId));

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(rows).toEqual([{ tokenHash: hashSha256(token), userId, lastUsedAt: new Date() }]);
  });

  it('expires a token after 180 days without use', async ({ user }) => {
    advanceClock(180 * DAY_MS);

    await user.http.get('/sync').expect(401);
  });

  it('keeps a token that is used every 179 days', async ({ user }) => {
    advanceClock(179 * DAY_MS);
    await user.pull();
    advanceClock(179 * DAY_MS);

    await user.http.get('/sync').expect(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token of that device only', async ({ server }) => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    await phone.http.post('/auth/logout').expect(204);

    await phone.http.get('/sync').expect(401);
    await tablet.http.get('/sync').expect(200);
  });

  it('succeeds when it is retried', async ({ user }) => {
    await user.http.post('/auth/logout').expect(204);

    await user.http.post('/auth/logout').expect(204);
  });
});

describe('DELETE /account', () => {
  it('deletes every row of the account', async ({ server }) => {
    const { database } = server;
    const user = await server.signIn();
    await server.signIn(user.email);
    await user.push([buildRecord()]);
    await grantPro(database, user.email, new Date(Date.now() + DAY_MS));
    await user.http.delete('/account').expect(204);

    expect(await database.$count(users, eq(users.id, user.userId))).toBe(0);
    for (const table of [records, sessions, entitlements]) {
      expect(await database.$count(table, eq(table.userId, user.userId))).toBe(0);
    }
  });

  it('gives the same address a new account afterwards', async ({ server, user }) => {
    await user.http.delete('/account').expect(204);

    expect((await server.signIn(user.email)).userId).not.toBe(user.userId);
  });
});

describe('deleteExpiredRows', () => {
  it('deletes expired codes, sessions and counters', async ({ server }) => {
    await server.signIn();
    await server.obtainCode(buildEmail());
    advanceClock(1000 * DAY_MS);
    await deleteExpiredRows(server.database);

    for (const table of [signInCodes, sessions, rateLimits]) {
      expect(await server.database.$count(table)).toBe(0);
    }
  });

  it('keeps unexpired codes and sessions', async ({ server, user }) => {
    const code = await server.obtainCode(user.email);
    await deleteExpiredRows(server.database);

    await user.http.get('/sync').expect(200);
    await server.verifyCode(user.email, code).expect(200);
  });
});
