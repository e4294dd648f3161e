import type { Logger } from 'pino';
import type { AppDependencies } from '../src/app.js';
import { DEFAULT_SIGN_IN_LIMITS, type SignInLimits } from '../src/auth/signInService.js';
import { createDatabase } from '../src/db/database.js';
import { MINUTE_MS } from '../src/time.js';
import { createFakeMailer, type FakeMailer } from './fakeMailer.js';
import { fakeMealEstimator } from './fakeMealEstimator.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';

const UNREACHABLE_LIMIT = { maxCount: 1_000_000, windowMs: MINUTE_MS };

/** Tests sign one address in on several devices within seconds, all from one IP address. */
export const RELAXED_SIGN_IN_LIMITS: SignInLimits = {
  ...DEFAULT_SIGN_IN_LIMITS,
  resendInterval: UNREACHABLE_LIMIT,
  requestsPerIp: UNREACHABLE_LIMIT,
};

export interface DevDependencies extends AppDependencies {
  mailer: FakeMailer;
}

/** A real database, and a fake for every other service. */
export function createDevDependencies(databaseUrl: string, logger: Logger): DevDependencies {
  return {
    database: createDatabase(databaseUrl, logger),
    logger,
    mailer: createFakeMailer(),
    authSecret: 'development-secret',
    signInLimits: DEFAULT_SIGN_IN_LIMITS,
    receiptVerifier: fakeReceiptVerifier,
    mealEstimator: fakeMealEstimator,
    trustedProxyCount: 0,
  };
}
