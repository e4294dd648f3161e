import { onTestFinished } from 'vitest';
import { createDevDependencies, RELAXED_SIGN_IN_LIMITS } from '../../dev/dependencies.js';
import { type AppDependencies, createApp } from '../../src/app.js';
import { verifyResponseSchema } from '../../src/auth/schemas.js';
import { closeDatabase } from '../../src/db/database.js';
import { startHttpServer } from '../../src/http/server.js';
import { createLogger } from '../../src/logger.js';
import { buildEmail, createApiClient } from './apiClient.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server instance with its own connection pool. It stops when the current test ends. */
export async function startTestServer(
  testDatabase: { url: string },
  overrides: Partial<AppDependencies> = {},
) {
  const logLines: string[] = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const dependencies = createDevDependencies(testDatabase.url, logger);
  const { database, mailer } = dependencies;
  const app = createApp({ ...dependencies, signInLimits: RELAXED_SIGN_IN_LIMITS, ...overrides });
  const httpServer = await startHttpServer(app, 0);
  onTestFinished(async () => {
    await httpServer.close();
    await closeDatabase(database);
  });
  const url = `http://127.0.0.1:${httpServer.port}`;
  const { http } = createApiClient(url);

  function requestCode(email: string) {
    return http.post('/auth/request').send({ email });
  }

  function verifyCode(email: string, code: string) {
    return http.post('/auth/verify').send({ email, code });
  }

  async function obtainCode(email: string): Promise<string> {
    await requestCode(email).expect(204);
    return mailer.findLatestCode(email.trim().toLowerCase())?.code ?? '';
  }

  async function signIn(email = buildEmail()) {
    const response = await verifyCode(email, await obtainCode(email)).expect(200);
    const { token, userId } = verifyResponseSchema.parse(response.body);
    return { email, token, userId, ...createApiClient(url, { token }) };
  }

  return { url, http, database, logLines, requestCode, verifyCode, obtainCode, signIn };
}
