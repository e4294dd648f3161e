import { Router } from 'express';
import { requireBearerToken } from '../auth/authentication.js';
import { findProAccessWithOptionalSession, type ProAccessDependencies } from './proAccess.js';
import { type Entitlement, RECEIPT_HEADER } from './schemas.js';

export function createEntitlementRouter(dependencies: ProAccessDependencies): Router {
  return Router().get('/entitlement', async (request, response) => {
    if (!request.get(RECEIPT_HEADER)) {
      requireBearerToken(request);
    }
    const proAccess = await findProAccessWithOptionalSession(dependencies, request);
    response.json({
      pro: proAccess !== undefined,
      expiresAt: proAccess?.expiresAt.toISOString() ?? null,
    } satisfies Entitlement);
  });
}
