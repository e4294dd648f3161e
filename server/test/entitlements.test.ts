import { describe, expect } from 'vitest';
import { grantPro } from '../src/entitlements/entitlementStore.js';
import { DAY_MS } from '../src/time.js';
import { buildEmail, buildReceipt, createApiClient } from './support/apiClient.js';
import { advanceClock } from './support/clock.js';
import { it } from './support/fixtures.js';
import { spawnTypeScript } from './support/nodeProcess.js';
import { buildRecord, buildTombstone } from './support/records.js';

const NOT_PRO = { pro: false, expiresAt: null };
const tomorrow = new Date(Date.now() + DAY_MS);
const nextWeek = new Date(Date.now() + 7 * DAY_MS);

describe('GET /entitlement', () => {
  it('is not Pro for a new account', async ({ user }) => {
    await user.http.get('/entitlement').expect(200, NOT_PRO);
  });

  it('is Pro for a receipt without sign-in', async ({ server }) => {
    const { http } = createApiClient(server.url, { receipt: buildReceipt(tomorrow.getTime()) });

    await http.get('/entitlement').expect(200, { pro: true, expiresAt: tomorrow.toISOString() });
  });

  it.for([
    buildReceipt(Date.now() - 1),
    'true',
    'fake-store:id:never',
    `fake-store:id:${'9'.repeat(30)}`,
  ])('is not Pro for an expired or malformed receipt (case %#)', async (receipt, { server }) => {
    await createApiClient(server.url, { receipt }).http.get('/entitlement').expect(200, NOT_PRO);
  });

  it('reports the later expiry of a receipt and a grant', async ({ server, user }) => {
    await grantPro(server.database, user.email, nextWeek);
    const { http } = createApiClient(server.url, { token: user.token, receipt: buildReceipt() });

    await http.get('/entitlement').expect(200, { pro: true, expiresAt: nextWeek.toISOString() });
  });

  it("ignores another account's grant", async ({ server, user }) => {
    await grantPro(server.database, (await server.signIn()).email, nextWeek);

    await user.http.get('/entitlement').expect(200, NOT_PRO);
  });
});

describe('Pro record types', () => {
  const proRecords = [buildRecord('recipe'), buildRecord('pantryItem')];

  it("refuses a free user's Pro records and stores the rest", async ({ user }) => {
    const weighIn = buildRecord();

    expect(await user.pushForStatuses([...proRecords, weighIn])).toEqual([
      'pro_required',
      'pro_required',
      'applied',
    ]);
    expect(await user.pullAll()).toEqual([weighIn]);
  });

  it('accepts the same records after an upgrade', async ({ server, user }) => {
    await user.push(proRecords);
    await grantPro(server.database, user.email, tomorrow);

    expect(await user.pushForStatuses(proRecords)).toEqual(['applied', 'applied']);
  });

  it('keeps stored records readable and unchanged after Pro lapses', async ({ server, user }) => {
    await grantPro(server.database, user.email, tomorrow);
    await user.push(proRecords);
    advanceClock(2 * DAY_MS);

    expect(await user.pushForStatuses(proRecords.map(buildTombstone))).toEqual([
      'pro_required',
      'pro_required',
    ]);
    expect(await user.pullAll()).toEqual(proRecords);
  });
});

describe('pro:grant', () => {
  function runGrant(databaseUrl: string, ...commandArguments: string[]) {
    return spawnTypeScript(['src/cli/grantPro.ts', ...commandArguments], {
      DATABASE_URL: databaseUrl,
    });
  }

  it('grants Pro to an account', async ({ testDatabase, user }) => {
    await runGrant(testDatabase.url, user.email.toUpperCase(), '30').exitCode;
    const { body } = await user.http.get('/entitlement');

    expect((Date.parse(body.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(30, 1);
  });

  it('revokes Pro with 0 days', async ({ testDatabase, server, user }) => {
    await grantPro(server.database, user.email, nextWeek);
    await runGrant(testDatabase.url, user.email, '0').exitCode;

    await user.http.get('/entitlement').expect(200, NOT_PRO);
  });

  it('fails for an address without an account', async ({ testDatabase }) => {
    const command = runGrant(testDatabase.url, buildEmail());

    expect(await command.exitCode).toBe(1);
    expect(command.getOutput()).toContain('No account has the email');
  });
});
