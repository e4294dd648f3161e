import { createApp } from './app.js';
import { createSmtpMailer } from './auth/mailer.js';
import { DEFAULT_SIGN_IN_LIMITS } from './auth/signInService.js';
import { parseConfig, serverConfigSchema } from './config.js';
import { closeDatabase, createDatabase } from './db/database.js';
import { deleteExpiredRows } from './db/deleteExpiredRows.js';
import { rejectingReceiptVerifier } from './entitlements/receiptVerifier.js';
import { createChatCompletionsEstimator } from './estimate/chatCompletionsEstimator.js';
import { startHttpServer } from './http/server.js';
import { createLogger } from './logger.js';
import { runMain, waitForShutdownSignal } from './process.js';
import { HOUR_MS } from './time.js';

const CLEANUP_INTERVAL_MS = HOUR_MS;

await runMain('The server cannot start', async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const shutdownSignal = waitForShutdownSignal();
  const logger = createLogger('info');
  const database = createDatabase(config.DATABASE_URL, logger);
  const app = createApp({
    database,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    authSecret: config.AUTH_SECRET,
    signInLimits: DEFAULT_SIGN_IN_LIMITS,
    receiptVerifier: rejectingReceiptVerifier,
    mealEstimator: config.ESTIMATOR_URL
      ? createChatCompletionsEstimator({
          baseUrl: config.ESTIMATOR_URL,
          model: config.ESTIMATOR_MODEL,
          apiKey: config.ESTIMATOR_API_KEY,
        })
      : undefined,
    trustedProxyCount: config.TRUST_PROXY,
  });

  const server = await startHttpServer(app, config.PORT);
  logger.info(`Server listening on http://localhost:${server.port}`);
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      logger.error({ err: error }, 'Deleting expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  clearInterval(cleanupTimer);
  await server.close();
  await closeDatabase(database);
});
