import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer.js';
import { createChatCompletionsEstimator } from '../../src/estimate/chatCompletionsEstimator.js';
import { serializeError } from '../../src/logger.js';
import { buildEmail, buildReceipt, createApiClient } from '../support/apiClient.js';
import { it } from '../support/fixtures.js';
import { createContentResponder, startMockEstimator } from '../support/mockEstimator.js';
import { buildRecord } from '../support/records.js';
import { startSmtpListener } from '../support/smtpListener.js';
import { startTestServer } from '../support/testServer.js';

const PRIVATE_TEXT = 'Tiramisu';

/** A code's digits can occur by chance inside a timestamp or a process id. */
function buildCodePattern(code: string | undefined): RegExp {
  return new RegExp(`(?<!\\d|"pid":)${code}(?!\\d)`);
}

describe('logs', () => {
  it('has one JSON line per request, without the query string', async ({ server }) => {
    await server.http.get('/health?secret=1');

    expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
      {
        req: { method: 'GET', path: '/health' },
        res: { statusCode: 200 },
        responseTime: expect.any(Number),
      },
    ]);
    expect(server.logLines.join()).not.toContain('secret');
  });

  it('omits the address, code and token of a sign-in', async ({ server }) => {
    const email = buildEmail();
    const code = await server.obtainCode(email);
    const { token } = (await server.verifyCode(email, code).expect(200)).body;
    await createApiClient(server.url, { token }).pull();

    for (const secret of [email, token, buildCodePattern(code)]) {
      expect(server.logLines.join()).not.toMatch(secret);
    }
  });

  it('omits a code that an SMTP rejection quotes', async ({ testDatabase }) => {
    const smtp = await startSmtpListener();
    smtp.isRejecting = true;
    const server = await startTestServer(testDatabase, {
      mailer: createSmtpMailer(smtp.url, 'codes@example.com'),
    });
    await server.requestCode(buildEmail()).expect(503);

    expect(server.logLines.join()).toContain('SMTP error EMESSAGE');
    expect(server.logLines.join()).not.toMatch(buildCodePattern(smtp.messages[0]?.code));
  });

  it('omits the diary content of stored, invalid and malformed pushes', async ({
    server,
    user,
  }) => {
    await user.push([
      buildRecord('food', { name: PRIVATE_TEXT }),
      buildRecord('food', { basis: PRIVATE_TEXT }),
    ]);
    await user.http.post('/sync').type('json').send(`{"name":${PRIVATE_TEXT}`).expect(400);

    expect(server.logLines.join()).not.toContain(PRIVATE_TEXT);
  });

  it('omits the parameters and row of a failed query', async ({ server, user }) => {
    await server.database.execute(
      sql`alter table records add constraint no_profiles check (type <> 'profile')`,
    );
    const records = [buildRecord('profile', { sex: 'male', note: PRIVATE_TEXT })];
    await user.http.post('/sync').send({ syncGeneration: 1, records }).expect(500);

    expect(server.logLines.join()).toContain('no_profiles');
    expect(server.logLines.join()).not.toMatch(new RegExp(`${PRIVATE_TEXT}|male`));
  });

  it('omits a value that a PostgreSQL message quotes', async ({ server }) => {
    const error = await server.database
      .execute(sql`select ${PRIVATE_TEXT}::uuid`)
      .catch((thrownError) => thrownError);

    expect(serializeError(error)).toEqual({ type: 'error', code: '22P02' });
  });

  it("omits the receipt, description, photo and model's answer of a failed estimate", async ({
    testDatabase,
  }) => {
    const { baseUrl } = await startMockEstimator(createContentResponder(PRIVATE_TEXT));
    const server = await startTestServer(testDatabase, {
      mealEstimator: createChatCompletionsEstimator({ baseUrl }),
    });
    const { http } = createApiClient(server.url, { receipt: buildReceipt() });
    await http.post('/estimate').send({ text: PRIVATE_TEXT }).expect(502);
    await http.post('/estimate').send({ imageBase64: PRIVATE_TEXT }).expect(502);

    expect(server.logLines.join()).not.toMatch(new RegExp(`${PRIVATE_TEXT}|fake-store`));
  });
});
