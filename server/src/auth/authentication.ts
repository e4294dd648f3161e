import type { Request } from 'express';
import { ApiError } from '../http/errors.js';
import type { Session, SessionFinder } from './sessionStore.js';

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Authorization: Expected a valid Bearer session token');
}

export function getBearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function requireBearerToken(request: Request): string {
  const token = getBearerToken(request);
  if (token === undefined) {
    throw createUnauthorizedError();
  }
  return token;
}

export async function requireSession(
  findSession: SessionFinder,
  request: Request,
): Promise<Session> {
  const session = await findSession(requireBearerToken(request));
  if (!session) {
    throw createUnauthorizedError();
  }
  return session;
}
