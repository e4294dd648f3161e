import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createAuthRouter } from './auth/routes.js';
import { createSessionFinder } from './auth/sessionStore.js';
import type { SignInDependencies } from './auth/signInService.js';
import type { ReceiptVerifier } from './entitlements/receiptVerifier.js';
import { createEntitlementRouter } from './entitlements/routes.js';
import type { MealEstimator } from './estimate/mealEstimator.js';
import { createEstimateRouter } from './estimate/routes.js';
import { createHealthRouter } from './health/routes.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createSyncRouter } from './sync/routes.js';

export interface AppDependencies extends SignInDependencies {
  logger: Logger;
  receiptVerifier: ReceiptVerifier;
  /** Without one, `POST /estimate` answers 503. */
  mealEstimator: MealEstimator | undefined;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: AppDependencies): Express {
  const routerDependencies = {
    ...dependencies,
    findSession: createSessionFinder(dependencies.database),
  };
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(dependencies.logger), helmet(), disableCaching);
  app.use(createSyncRouter(routerDependencies));
  app.use(createAuthRouter(routerDependencies));
  app.use(createEntitlementRouter(routerDependencies));
  app.use(createEstimateRouter(routerDependencies));
  app.use(createHealthRouter(routerDependencies));
  app.use(handleUnknownRoute, handleError);
  return app;
}
