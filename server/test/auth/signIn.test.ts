import { describe, expect } from 'vitest';
import { createSmtpMailer } from '../../src/auth/mailer.js';
import { DEFAULT_SIGN_IN_LIMITS } from '../../src/auth/signInService.js';
import { MINUTE_MS } from '../../src/time.js';
import { buildEmail } from '../support/apiClient.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { it } from '../support/fixtures.js';
import { startSmtpListener } from '../support/smtpListener.js';
import { startTestServer, type TestServer } from '../support/testServer.js';

describe('delivery over SMTP', () => {
  async function startWithSmtp(testDatabase: { url: string }) {
    const smtp = await startSmtpListener();
    const mailer = createSmtpMailer(smtp.url, 'Trendplate <codes@example.com>');
    const server = await startTestServer(testDatabase, {
      mailer,
      signInLimits: DEFAULT_SIGN_IN_LIMITS,
    });
    return { smtp, server, email: buildEmail() };
  }

  it('mails a code that signs the recipient in', async ({ testDatabase }) => {
    const { smtp, server, email } = await startWithSmtp(testDatabase);
    await server.requestCode(email).expect(204);

    expect(smtp.messages).toMatchObject([
      { recipients: [email], source: expect.stringContaining('From: Trendplate') },
    ]);
    await server.verifyCode(email, smtp.messages[0]?.code ?? '').expect(200);
  });

  it('returns 503 when the SMTP server rejects the message', async ({ testDatabase }) => {
    const { smtp, server, email } = await startWithSmtp(testDatabase);
    smtp.isRejecting = true;

    const response = await server.requestCode(email).expect(503);
    expect(response.body.error.code).toBe('mail_unavailable');
  });

  it('does not count failed deliveries against the send limits', async ({ testDatabase }) => {
    const { smtp, server, email } = await startWithSmtp(testDatabase);
    smtp.isRejecting = true;
    for (let attempt = 0; attempt < 5; attempt++) {
      await server.requestCode(email).expect(503);
    }
    smtp.isRejecting = false;

    await server.requestCode(email).expect(204);
  });

  it('keeps the previous code valid when a resend fails', async ({ testDatabase }) => {
    const { smtp, server, email } = await startWithSmtp(testDatabase);
    await server.requestCode(email).expect(204);
    advanceClock(MINUTE_MS);
    smtp.isRejecting = true;
    await server.requestCode(email).expect(503);

    await server.verifyCode(email, smtp.messages[0]?.code ?? '').expect(200);
  });
});

describe('addresses', () => {
  it('gives one account to spellings that differ in case and surrounding space', async ({
    server,
  }) => {
    const first = await server.signIn();
    const second = await server.signIn(` ${first.email.toUpperCase()} `);

    expect(second.userId).toBe(first.userId);
  });

  it('responds to a known and an unknown address identically', async ({ server }) => {
    const { email } = await server.signIn();

    const known = await server.requestCode(email).expect(204);
    const unknown = await server.requestCode(buildEmail()).expect(204);
    expect({ ...unknown.headers, date: '' }).toEqual({ ...known.headers, date: '' });
  });

  it.for([
    '',
    'no-at-sign',
    'a@example.com, b@example.com',
    'a\u0000@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects the address %j and names the field', async (email, { server }) => {
    const response = await server.requestCode(email).expect(400);

    expect(response.body.error.message).toMatch(/^email: /);
  });
});

describe('codes', () => {
  async function issueCode(server: TestServer) {
    const email = buildEmail();
    const code = await server.obtainCode(email);
    return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
  }

  it.for<[number, number]>([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('after %i ms the code gets a %i', async ([elapsedMs, expectedStatus], { server }) => {
    freezeClock();
    const { email, code } = await issueCode(server);
    advanceClock(elapsedMs);

    await server.verifyCode(email, code).expect(expectedStatus);
  });

  it.for<[number, number]>([
    [4, 200],
    [5, 400],
  ])(
    'after %i concurrent wrong attempts the right code gets a %i',
    async ([attemptCount, expectedStatus], { server }) => {
      const { email, code, wrongCode } = await issueCode(server);
      await Promise.all(
        Array.from({ length: attemptCount }, () => server.verifyCode(email, wrongCode).expect(400)),
      );

      await server.verifyCode(email, code).expect(expectedStatus);
    },
  );

  it('accepts a code once when it is submitted concurrently', async ({ server }) => {
    const { email, code } = await issueCode(server);
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => server.verifyCode(email, code)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('gives a wrong, a used and an expired code the same response', async ({ server }) => {
    const { email, code, wrongCode } = await issueCode(server);
    const wrong = await server.verifyCode(email, wrongCode).expect(400);
    await server.verifyCode(email, code).expect(200);
    await server.verifyCode(email, code).expect(400, wrong.body);

    const expiredCode = await server.obtainCode(email);
    advanceClock(10 * MINUTE_MS);
    await server.verifyCode(email, expiredCode).expect(400, wrong.body);
  });

  it('rejects a code for another address', async ({ server }) => {
    const { code } = await issueCode(server);

    await server.verifyCode(buildEmail(), code).expect(400);
  });

  it('cannot verify a stored code under another AUTH_SECRET', async ({ testDatabase, server }) => {
    const { email, code } = await issueCode(server);
    const otherServer = await startTestServer(testDatabase, { authSecret: 'another-secret' });

    await otherServer.verifyCode(email, code).expect(400);
  });
});
