import { test } from 'vitest';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/localDatabase.js';
import { startTestServer, type TestServer } from './testServer.js';

interface Fixtures {
  /** One per test file. */
  testDatabase: TemporaryDatabase;
  server: TestServer;
  /** Newly signed in, without Pro and without records. */
  user: Awaited<ReturnType<TestServer['signIn']>>;
}

export const it = test.extend<Fixtures>({
  testDatabase: [
    async ({}, use) => {
      const temporaryDatabase = await createTemporaryDatabase();
      await use(temporaryDatabase);
      await temporaryDatabase.drop();
    },
    { scope: 'file' },
  ],
  server: async ({ testDatabase }, use) => use(await startTestServer(testDatabase)),
  user: async ({ server }, use) => use(await server.signIn()),
});
