import { z } from 'zod';

import { MAX_INGREDIENT_COUNT } from '../../domain/limits';
import { recipeIngredientSchema, type RecipeIngredient } from '../../domain/records/recipe';
import type { ApiFailure } from '../api/apiFailure';
import { callApi, type ApiServices } from '../api/callApi';
import { requirePro } from '../billing/entitlement';
import type { Services } from '../services';

const ESTIMATE_TIMEOUT_MS = 30_000;
export const MAX_PHOTO_SIDE_PX = 1024;

export type EstimateInput = { text: string } | { imageBase64: string };

export type EstimateFailure =
  | 'failed'
  | 'offline'
  | 'proRefused'
  | 'notConfigured'
  | 'rateLimited'
  | 'photoTooLarge'
  | 'noFood';

export type EstimateResult =
  | { status: 'estimated'; ingredients: RecipeIngredient[] }
  | { status: 'cancelled' }
  | { status: EstimateFailure };

const STATUS_BY_API_FAILURE: Partial<Record<ApiFailure['kind'], EstimateFailure | 'cancelled'>> = {
  cancelled: 'cancelled',
  offline: 'offline',
  not_configured: 'notConfigured',
  pro_required: 'proRefused',
  // The server answers 401 only when an expired session was the request's sole proof of Pro.
  unauthorized: 'proRefused',
  rate_limited: 'rateLimited',
  payload_too_large: 'photoTooLarge',
};

const estimateBodySchema = z.object({
  ingredients: z.array(recipeIngredientSchema).max(MAX_INGREDIENT_COUNT),
});

const notConfiguredBodySchema = z.object({
  error: z.object({ code: z.literal('estimator_not_configured') }),
});

/** Needs Pro but no account. Saves nothing. */
export async function requestEstimate(
  services: ApiServices & Pick<Services, 'database' | 'clock'>,
  input: EstimateInput,
  signal?: AbortSignal,
): Promise<EstimateResult> {
  await requirePro(services);

  let errorBody: unknown;
  const result = await callApi(
    services,
    async (client) => {
      const response = await client.POST('/estimate', { body: input });
      errorBody = response.error;
      return response;
    },
    { timeoutMs: ESTIMATE_TIMEOUT_MS, signal },
  );
  if (notConfiguredBodySchema.safeParse(errorBody).success) return { status: 'notConfigured' };
  if (!result.ok) return { status: STATUS_BY_API_FAILURE[result.failure.kind] ?? 'failed' };

  const ingredients = estimateBodySchema.safeParse(result.data).data?.ingredients;
  if (!ingredients) return { status: 'failed' };
  return ingredients.length > 0 ? { status: 'estimated', ingredients } : { status: 'noFood' };
}
