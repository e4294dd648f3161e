import { type Database, runTransaction } from '../db/database.js';
import { ApiError } from '../http/errors.js';
import { createRateLimiter, type RateLimit } from '../http/rateLimiter.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { upsertAccount } from './accountStore.js';
import type { Mailer } from './mailer.js';
import type { VerifyResponse } from './schemas.js';
import { createSession } from './sessionStore.js';
import { consumeCode, generateCode, saveCode, type SignInCode } from './signInCodeStore.js';

export interface SignInLimits {
  resendInterval: RateLimit;
  sendsPerEmail: RateLimit;
  failuresPerEmail: RateLimit;
  requestsPerIp: RateLimit;
}

export const DEFAULT_SIGN_IN_LIMITS: SignInLimits = {
  resendInterval: { maxCount: 1, windowMs: MINUTE_MS },
  sendsPerEmail: { maxCount: 5, windowMs: HOUR_MS },
  failuresPerEmail: { maxCount: 20, windowMs: DAY_MS },
  // High, because phones share their carrier's IP addresses.
  requestsPerIp: { maxCount: 60, windowMs: MINUTE_MS },
};

export interface SignInDependencies {
  database: Database;
  mailer: Mailer;
  authSecret: string;
  signInLimits: SignInLimits;
}

export function createSignInService({
  database,
  mailer,
  authSecret,
  signInLimits,
}: SignInDependencies) {
  const resendLimiter = createRateLimiter(database, 'resend_interval', signInLimits.resendInterval);
  const sendLimiter = createRateLimiter(database, 'sends_per_email', signInLimits.sendsPerEmail);
  const failureLimiter = createRateLimiter(
    database,
    'failures_per_email',
    signInLimits.failuresPerEmail,
  );

  /** A request that sends nothing counts against neither limit, and keeps the previous code valid. */
  async function sendCode(email: string): Promise<void> {
    const signInCode = { email, code: generateCode() };
    await resendLimiter.consume(email);
    await sendLimiter.consume(email).catch(async (error: unknown) => {
      await resendLimiter.refund(email);
      throw error;
    });
    await mailer.sendSignInCode(signInCode).catch(async (error: unknown) => {
      await resendLimiter.refund(email);
      await sendLimiter.refund(email);
      throw new ApiError('mail_unavailable', 'The sign-in code could not be sent', {
        cause: error,
      });
    });
    await saveCode(database, authSecret, signInCode);
  }

  async function verifyCode(attempt: SignInCode): Promise<VerifyResponse> {
    // Counted as a failure in advance, so that concurrent attempts cannot exceed the limit.
    await failureLimiter.consume(attempt.email);
    const credentials = await runTransaction(database, async (transaction) => {
      if (!(await consumeCode(transaction, authSecret, attempt))) {
        // Throwing here would roll back the attempt count.
        return undefined;
      }
      const userId = await upsertAccount(transaction, attempt.email);
      return { token: await createSession(transaction, userId), userId };
    });
    if (!credentials) {
      throw new ApiError('invalid_code', 'code: Wrong, already used or expired');
    }
    await failureLimiter.refund(attempt.email);
    return credentials;
  }

  return { sendCode, verifyCode };
}
