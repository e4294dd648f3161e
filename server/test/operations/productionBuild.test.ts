import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished } from 'vitest';
import { buildEmail, buildReceipt, createApiClient } from '../support/apiClient.js';
import { it } from '../support/fixtures.js';
import { SERVER_DIRECTORY, spawnNode } from '../support/nodeProcess.js';
import { startBlockedPush } from '../support/postgres.js';
import { startSmtpListener } from '../support/smtpListener.js';

/** A sibling of `dist`, so that the build finds `node_modules` and `drizzle` the same way. */
const OUTPUT_DIRECTORY = join(SERVER_DIRECTORY, `dist-test-${process.pid}`);

beforeAll(async () => {
  const compiler = spawnNode([
    'node_modules/typescript/bin/tsc',
    '-p',
    'tsconfig.build.json',
    '--outDir',
    OUTPUT_DIRECTORY,
  ]);
  expect(await compiler.exitCode, compiler.getOutput()).toBe(0);
}, 300_000);

afterAll(() => rm(OUTPUT_DIRECTORY, { recursive: true, force: true }));

async function spawnProductionServer(environment: NodeJS.ProcessEnv) {
  const smtp = await startSmtpListener();
  const serverProcess = spawnNode([join(OUTPUT_DIRECTORY, 'index.js')], {
    SMTP_URL: smtp.url,
    MAIL_FROM: 'codes@example.com',
    AUTH_SECRET: 'x'.repeat(32),
    PORT: '0',
    ...environment,
  });
  onTestFinished(async () => void (await serverProcess.stop()));
  return { smtp, ...serverProcess };
}

describe('the production build', () => {
  it('contains nothing from dev/', async () => {
    const paths = (await readdir(OUTPUT_DIRECTORY, { recursive: true })).filter((path) =>
      path.endsWith('.js'),
    );
    expect(paths).toContain('index.js');

    for (const path of paths) {
      const source = await readFile(join(OUTPUT_DIRECTORY, path), 'utf8');
      expect(`${path}\n${source}`).not.toMatch(
        /\bdev\/|fake|latest-code|tortilla|development-secret|'cors'/i,
      );
    }
  });

  it('signs in by a mailed code', async ({ testDatabase }) => {
    const { smtp, waitUntilListening } = await spawnProductionServer({
      DATABASE_URL: testDatabase.url,
    });
    const { http } = createApiClient(await waitUntilListening());
    const email = buildEmail();
    await http.post('/auth/request').send({ email }).expect(204);

    await http.post('/auth/verify').send({ email, code: smtp.messages[0]?.code }).expect(200);
  });

  it("serves neither the dev route nor the fake store's receipts", async ({ testDatabase }) => {
    const { waitUntilListening } = await spawnProductionServer({ DATABASE_URL: testDatabase.url });
    const { http } = createApiClient(await waitUntilListening(), { receipt: buildReceipt() });

    await http.get('/dev/latest-code').expect(404);
    await http.post('/estimate').send({ text: 'a burrito' }).expect(402);
  });

  it('exits with one line that names a missing variable', async () => {
    const { exitCode, getOutput } = await spawnProductionServer({ DATABASE_URL: '' });

    expect(await exitCode).toBe(1);
    expect(getOutput()).toMatch(/^[^\n]*DATABASE_URL: Required\n$/);
  });

  it('finds its migrations', async ({ testDatabase }) => {
    const command = spawnNode([join(OUTPUT_DIRECTORY, 'cli/migrate.js')], {
      DATABASE_URL: testDatabase.url,
    });

    expect(await command.exitCode, command.getOutput()).toBe(0);
  });

  it('finishes a push in flight on SIGTERM, refuses new requests and exits with 0', async ({
    testDatabase,
    user,
  }) => {
    const serverProcess = await spawnProductionServer({ DATABASE_URL: testDatabase.url });
    const client = createApiClient(await serverProcess.waitUntilListening(), user);
    const push = await startBlockedPush(testDatabase.url, user.userId, client);

    const exitCode = serverProcess.stop();
    await expect.poll(serverProcess.getOutput).toContain('Shutting down');
    await expect(client.pull()).rejects.toThrow();
    await push.releaseLock();

    expect((await push.response).body.results).toMatchObject([{ status: 'applied' }]);
    expect(await exitCode).toBe(0);
  });
});
