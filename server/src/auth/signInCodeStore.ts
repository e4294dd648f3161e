import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { signInCodes } from '../db/schema.js';
import { MINUTE_MS } from '../time.js';
import { SIGN_IN_CODE_LENGTH } from './schemas.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export interface SignInCode {
  email: string;
  code: string;
}

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
function computeCodeHmac(authSecret: string, { email, code }: SignInCode): Buffer {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest();
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces the address's previous code. */
export async function saveCode(
  database: Database,
  authSecret: string,
  signInCode: SignInCode,
): Promise<void> {
  const columns = {
    codeHmac: computeCodeHmac(authSecret, signInCode).toString('hex'),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values({ email: signInCode.email, ...columns })
    .onConflictDoUpdate({ target: signInCodes.email, set: columns });
}

/**
 * Counts an attempt and deletes the code if it matches. The update locks the row until the
 * transaction ends, so concurrent attempts can neither exceed the limit nor both succeed.
 */
export async function consumeCode(
  transaction: Transaction,
  authSecret: string,
  attempt: SignInCode,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.email, attempt.email);
  const [storedCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({ codeHmac: signInCodes.codeHmac });
  const attemptHmac = computeCodeHmac(authSecret, attempt);
  if (!storedCode || !timingSafeEqual(Buffer.from(storedCode.codeHmac, 'hex'), attemptHmac)) {
    return false;
  }
  await transaction.delete(signInCodes).where(matchesEmail);
  return true;
}
