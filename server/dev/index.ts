import { parseArgs } from 'node:util';
import { DEFAULT_SIGN_IN_LIMITS } from '../src/auth/signInService.js';
import { databaseConfigSchema, parseConfig, portSchema } from '../src/config.js';
import { closeDatabase } from '../src/db/database.js';
import { startHttpServer } from '../src/http/server.js';
import { createLogger, formatError } from '../src/logger.js';
import { runMain, waitForShutdownSignal } from '../src/process.js';
import { createDevDependencies, RELAXED_SIGN_IN_LIMITS } from './dependencies.js';
import { createDevApp } from './devApp.js';
import { createFakeMailer } from './fakeMailer.js';
import {
  createTemporaryDatabase,
  getDatabaseName,
  getDevDatabaseUrl,
  prepareDatabase,
} from './localDatabase.js';

const devConfigSchema = databaseConfigSchema.extend({ PORT: portSchema });

function throwDatabaseSetupError(error: unknown): never {
  throw new Error(
    `PostgreSQL is not usable (${formatError(error)}). Start it, give your user a role with CREATEDB, or set DATABASE_URL; see docs/server.md`,
  );
}

await runMain('The dev server cannot start', async () => {
  const { values: options } = parseArgs({ options: { 'temporary-database': { type: 'boolean' } } });
  const config = parseConfig(devConfigSchema, {
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  });
  const shutdownSignal = waitForShutdownSignal();

  const temporaryDatabase = options['temporary-database']
    ? await createTemporaryDatabase().catch(throwDatabaseSetupError)
    : undefined;
  if (!temporaryDatabase) {
    await prepareDatabase(config.DATABASE_URL).catch(throwDatabaseSetupError);
  }
  const databaseUrl = temporaryDatabase?.url ?? config.DATABASE_URL;
  const dependencies = {
    ...createDevDependencies(databaseUrl, createLogger('warn')),
    mailer: createFakeMailer(({ email, code }) =>
      console.log(`Sign-in code for ${email}: ${code}`),
    ),
    signInLimits: temporaryDatabase ? RELAXED_SIGN_IN_LIMITS : DEFAULT_SIGN_IN_LIMITS,
  };

  try {
    const server = await startHttpServer(createDevApp(dependencies), config.PORT);
    const databaseName = getDatabaseName(databaseUrl);
    console.log(
      `Dev server with database ${databaseName} listening on http://127.0.0.1:${server.port}`,
    );
    await shutdownSignal;
    await server.close();
  } finally {
    await closeDatabase(dependencies.database);
    await temporaryDatabase?.drop();
  }
});
