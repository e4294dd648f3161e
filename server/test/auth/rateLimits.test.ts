import { beforeEach, describe, expect } from 'vitest';
import { DEFAULT_SIGN_IN_LIMITS } from '../../src/auth/signInService.js';
import { rateLimits } from '../../src/db/schema.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { buildEmail } from '../support/apiClient.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { it as baseIt } from '../support/fixtures.js';
import { startTestServer, type TestServer } from '../support/testServer.js';

const email = buildEmail();

const it = baseIt.extend<{ server: TestServer }>({
  server: async ({ testDatabase }, use) => {
    const server = await startTestServer(testDatabase, { signInLimits: DEFAULT_SIGN_IN_LIMITS });
    await server.database.delete(rateLimits);
    await use(server);
  },
});

beforeEach(freezeClock);

describe('sends per address', () => {
  it('refuses a resend within 60 s and says when to retry', async ({ server }) => {
    await server.requestCode(email).expect(204);
    advanceClock(15_000);

    await server.requestCode(email).expect(429).expect('Retry-After', '45');
  });

  it('refuses the sixth send in an hour', async ({ server }) => {
    for (let sendCount = 0; sendCount < 5; sendCount++) {
      await server.requestCode(email).expect(204);
      advanceClock(MINUTE_MS);
    }

    await server
      .requestCode(email)
      .expect(429)
      .expect('Retry-After', String(55 * 60));
  });

  it('sends once for concurrent requests to two instances', async ({ testDatabase, server }) => {
    const otherServer = await startTestServer(testDatabase, {
      signInLimits: DEFAULT_SIGN_IN_LIMITS,
    });
    const responses = await Promise.all(
      [server, otherServer, server, otherServer].map((instance) => instance.requestCode(email)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 429, 429, 429]);
  });
});

describe('failures per address', () => {
  async function failVerification(server: TestServer, failureCount: number) {
    for (let index = 0; index < failureCount; index++) {
      await server.verifyCode(email, '000000').expect(400);
    }
  }

  it('refuses even a newly sent code after 20 failures', async ({ server }) => {
    await failVerification(server, 20);

    await server.verifyCode(email, await server.obtainCode(email)).expect(429);
  });

  it('allows sign-in again a day later', async ({ server }) => {
    await failVerification(server, 20);
    advanceClock(DAY_MS);

    await server.signIn(email);
  });

  it('does not count a successful sign-in', async ({ server }) => {
    await failVerification(server, 19);
    await server.signIn(email);

    await server.verifyCode(email, '000000').expect(400);
  });
});

describe('requests per IP address', () => {
  it('allows 60 a minute', async ({ server }) => {
    for (let index = 0; index < 60; index++) {
      await server.requestCode(buildEmail()).expect(204);
    }

    await server.requestCode(buildEmail()).expect(429);
  });

  it.for<[string, number, string, string, number]>([
    ['ignores X-Forwarded-For without a trusted proxy', 0, '192.0.2.1', '192.0.2.2', 429],
    ['separates the clients of a trusted proxy', 1, '192.0.2.1', '192.0.2.2', 204],
    ['counts an IPv6 /64 as one client', 1, '2001:db8::1', '2001:db8::2', 429],
    ['separates IPv6 /64 prefixes', 1, '2001:db8:0:1::1', '2001:db8:0:2::1', 204],
  ])(
    '%s',
    async (
      [, trustedProxyCount, firstAddress, secondAddress, expectedStatus],
      { testDatabase },
    ) => {
      const signInLimits = {
        ...DEFAULT_SIGN_IN_LIMITS,
        requestsPerIp: { maxCount: 1, windowMs: MINUTE_MS },
      };
      const { database, requestCode } = await startTestServer(testDatabase, {
        signInLimits,
        trustedProxyCount,
      });
      await database.delete(rateLimits);

      await requestCode(buildEmail()).set('X-Forwarded-For', firstAddress).expect(204);
      await requestCode(buildEmail()).set('X-Forwarded-For', secondAddress).expect(expectedStatus);
    },
  );
});
