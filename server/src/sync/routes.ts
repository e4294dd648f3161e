import { Router } from 'express';
import { requireSession } from '../auth/authentication.js';
import { findProAccess, type ProAccessDependencies } from '../entitlements/proAccess.js';
import { createBodyReader, MEBIBYTE } from '../http/bodyReader.js';
import { ApiError } from '../http/errors.js';
import { parseRequest } from '../http/validation.js';
import { pullRecords } from './pull.js';
import { pushRecords } from './push.js';
import { deleteAllRecords } from './recordStore.js';
import {
  MAX_PUSH_RECORD_COUNT,
  pullQuerySchema,
  pushEnvelopeSchema,
  type PushResponse,
} from './schemas.js';

const readPushEnvelope = createBodyReader(pushEnvelopeSchema, 8 * MEBIBYTE);

export function createSyncRouter(dependencies: ProAccessDependencies): Router {
  const { database, findSession } = dependencies;
  const router = Router();

  router.get('/sync', async (request, response) => {
    const session = await requireSession(findSession, request);
    const { since } = parseRequest(pullQuerySchema, request.query);
    response.json(await pullRecords(database, session, since ? Date.parse(since) : 0));
  });

  router.post('/sync', async (request, response) => {
    const { userId } = await requireSession(findSession, request);
    const envelope = await readPushEnvelope(request, response);
    if (envelope.records.length > MAX_PUSH_RECORD_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `records: Expected at most ${MAX_PUSH_RECORD_COUNT}, received ${envelope.records.length}`,
      );
    }
    const isPro = (await findProAccess(dependencies, request, userId)) !== undefined;
    const results = await pushRecords(database, { ...envelope, userId, isPro });
    response.json({ results } satisfies PushResponse);
  });

  router.delete('/sync', async (request, response) => {
    const { userId } = await requireSession(findSession, request);
    await deleteAllRecords(database, userId);
    response.status(204).end();
  });

  return router;
}
