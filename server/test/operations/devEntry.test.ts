import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished } from 'vitest';
import { buildEmail, createApiClient } from '../support/apiClient.js';
import { it } from '../support/fixtures.js';
import { spawnTypeScript } from '../support/nodeProcess.js';

function spawnDevServer(scriptArguments: string[], environment: NodeJS.ProcessEnv = {}) {
  const serverProcess = spawnTypeScript(['dev/index.ts', ...scriptArguments], {
    PORT: '0',
    ...environment,
  });
  onTestFinished(async () => void (await serverProcess.stop()));
  return serverProcess;
}

async function startDevServer(scriptArguments: string[], environment?: NodeJS.ProcessEnv) {
  const serverProcess = spawnDevServer(scriptArguments, environment);
  const { http } = createApiClient(await serverProcess.waitUntilListening());
  return {
    ...serverProcess,
    http,
    requestCode: (email: string) => http.post('/auth/request').send({ email }),
  };
}

describe('the dev entry', () => {
  it('prints and serves the latest code of each address', async ({ testDatabase }) => {
    const { http, requestCode, getOutput } = await startDevServer([], {
      DATABASE_URL: testDatabase.url,
    });
    const [firstEmail, secondEmail] = [buildEmail(), buildEmail()];
    await http.get('/dev/latest-code').expect(404);
    await requestCode(firstEmail);
    await requestCode(secondEmail);
    const { body } = await http.get('/dev/latest-code').query({ email: firstEmail });

    await http.post('/auth/verify').send({ email: firstEmail, code: body.code }).expect(200);
    expect((await http.get('/dev/latest-code')).body.email).toBe(secondEmail);
    await expect.poll(getOutput).toContain(`${firstEmail}: ${body.code}`);
  });

  it('lets a browser read the Retry-After of an early resend', async ({ testDatabase }) => {
    const { requestCode } = await startDevServer([], { DATABASE_URL: testDatabase.url });
    const email = buildEmail();
    await requestCode(email).expect(204);

    await requestCode(email)
      .expect(429)
      .expect('Access-Control-Allow-Origin', '*')
      .expect('Access-Control-Expose-Headers', 'Retry-After');
  });

  it('exits with one line when PostgreSQL is down', async () => {
    const { exitCode, getOutput } = spawnDevServer([], {
      DATABASE_URL: 'postgresql://user@%2Fnonexistent/trendplate',
    });

    expect(await exitCode).toBe(1);
    expect(getOutput()).toMatch(/^The dev server cannot start: PostgreSQL is not usable[^\n]*\n$/);
  });
});

describe('the dev entry with --temporary-database', () => {
  it('allows an immediate resend', async () => {
    const { requestCode } = await startDevServer(['--temporary-database']);
    const email = buildEmail();
    await requestCode(email).expect(204);

    await requestCode(email).expect(204);
  });

  it('drops its database on shutdown', async ({ server }) => {
    const { getOutput, stop } = await startDevServer(['--temporary-database']);
    const databaseName = /database (\w+)/.exec(getOutput())?.[1];
    const countDatabases = () =>
      server.database.$count(sql`pg_database`, sql`datname = ${databaseName}`);
    expect(await countDatabases()).toBe(1);

    expect(await stop()).toBe(0);
    expect(await countDatabases()).toBe(0);
  });
});
