import type { EstimateRequest, MealEstimate } from './schemas.js';

export interface MealEstimator {
  /** `signal` aborts when the client disconnects. Expected failures are thrown as ApiError. */
  estimateMeal(request: EstimateRequest, signal: AbortSignal): Promise<MealEstimate>;
}
