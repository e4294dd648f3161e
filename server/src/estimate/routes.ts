import { Router } from 'express';
import {
  findProAccessWithOptionalSession,
  type ProAccessDependencies,
} from '../entitlements/proAccess.js';
import { createBodyReader, MEBIBYTE } from '../http/bodyReader.js';
import { ApiError } from '../http/errors.js';
import { createRateLimiter, type RateLimit } from '../http/rateLimiter.js';
import { HOUR_MS } from '../time.js';
import type { MealEstimator } from './mealEstimator.js';
import { estimateRequestSchema } from './schemas.js';

export const ESTIMATE_LIMIT: RateLimit = { maxCount: 30, windowMs: HOUR_MS };

const readEstimateRequest = createBodyReader(estimateRequestSchema, 4 * MEBIBYTE);

interface EstimateDependencies extends ProAccessDependencies {
  mealEstimator: MealEstimator | undefined;
}

export function createEstimateRouter(dependencies: EstimateDependencies): Router {
  const { database, mealEstimator } = dependencies;
  const estimateLimiter = createRateLimiter(database, 'estimates', ESTIMATE_LIMIT);

  return Router().post('/estimate', async (request, response) => {
    const disconnectController = new AbortController();
    response.on('close', () => disconnectController.abort());

    const proAccess = await findProAccessWithOptionalSession(dependencies, request);
    if (!proAccess) {
      throw new ApiError('pro_required', 'Expected a valid receipt or an account with Pro');
    }
    const estimateRequest = await readEstimateRequest(request, response);
    if (!mealEstimator) {
      throw new ApiError('estimator_not_configured', 'ESTIMATOR_URL is not set');
    }
    await estimateLimiter.consume(proAccess.subject);
    try {
      response.json(await mealEstimator.estimateMeal(estimateRequest, disconnectController.signal));
    } catch (error) {
      // A cancelled request has no recipient and is not a server error.
      if (!disconnectController.signal.aborted) {
        throw error;
      }
    }
  });
}
