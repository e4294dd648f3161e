import { Router } from 'express';
import { createBodyReader, KIBIBYTE } from '../http/bodyReader.js';
import { getClientAddressKey } from '../http/clientAddress.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { deleteAccount } from './accountStore.js';
import { requireBearerToken, requireSession } from './authentication.js';
import { codeRequestSchema, verifyRequestSchema } from './schemas.js';
import { deleteSession, type SessionFinder } from './sessionStore.js';
import { createSignInService, type SignInDependencies } from './signInService.js';

const BODY_LIMIT_BYTES = 4 * KIBIBYTE;

const readCodeRequest = createBodyReader(codeRequestSchema, BODY_LIMIT_BYTES);
const readVerifyRequest = createBodyReader(verifyRequestSchema, BODY_LIMIT_BYTES);

export function createAuthRouter(
  dependencies: SignInDependencies & { findSession: SessionFinder },
): Router {
  const { database, findSession, signInLimits } = dependencies;
  const signInService = createSignInService(dependencies);
  const ipLimiter = createRateLimiter(database, 'requests_per_ip', signInLimits.requestsPerIp);
  const router = Router();

  router.post('/auth/request', async (request, response) => {
    await ipLimiter.consume(getClientAddressKey(request));
    const { email } = await readCodeRequest(request, response);
    await signInService.sendCode(email);
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    await ipLimiter.consume(getClientAddressKey(request));
    response.json(await signInService.verifyCode(await readVerifyRequest(request, response)));
  });

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(database, requireBearerToken(request));
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    const { userId } = await requireSession(findSession, request);
    await deleteAccount(database, userId);
    response.status(204).end();
  });

  return router;
}
