import type { Request } from 'express';
import { createUnauthorizedError, getBearerToken } from '../auth/authentication.js';
import type { SessionFinder } from '../auth/sessionStore.js';
import type { Database } from '../db/database.js';
import { findProExpiry } from './entitlementStore.js';
import type { ReceiptVerifier } from './receiptVerifier.js';
import { RECEIPT_HEADER } from './schemas.js';

export interface ProAccessDependencies {
  database: Database;
  receiptVerifier: ReceiptVerifier;
  findSession: SessionFinder;
}

export interface ProAccess {
  /** The purchase or account that grants Pro; rate limits are counted against it. */
  subject: string;
  expiresAt: Date;
}

/** Of the request's receipt and the account's grant, returns the unexpired one that lasts longer. */
export async function findProAccess(
  { database, receiptVerifier }: ProAccessDependencies,
  request: Request,
  userId: string | undefined,
): Promise<ProAccess | undefined> {
  const receipt = request.get(RECEIPT_HEADER);
  const purchase = receipt ? await receiptVerifier.verifyReceipt(receipt) : undefined;
  const accountExpiry = userId ? await findProExpiry(database, userId) : undefined;

  const candidates: ProAccess[] = [];
  if (purchase) {
    candidates.push({ subject: `purchase:${purchase.purchaseId}`, expiresAt: purchase.expiresAt });
  }
  if (accountExpiry) {
    candidates.push({ subject: `user:${userId}`, expiresAt: accountExpiry });
  }
  return candidates
    .filter(({ expiresAt }) => expiresAt.getTime() > Date.now())
    .sort((left, right) => right.expiresAt.getTime() - left.expiresAt.getTime())[0];
}

/** For routes that need no sign-in. An invalid token is a 401 unless the receipt alone gives Pro. */
export async function findProAccessWithOptionalSession(
  dependencies: ProAccessDependencies,
  request: Request,
): Promise<ProAccess | undefined> {
  const token = getBearerToken(request);
  const session = token ? await dependencies.findSession(token) : undefined;
  const proAccess = await findProAccess(dependencies, request, session?.userId);
  if (token && !session && !proAccess) {
    throw createUnauthorizedError();
  }
  return proAccess;
}
