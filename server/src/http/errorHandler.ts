import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isDatabaseUnavailable } from '../db/errors.js';
import { ApiError, getErrorStatus, RateLimitError } from './errors.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const apiError = convertToApiError(error);
  const status = getErrorStatus(apiError.code);
  if (status >= 500) {
    request.log.error({ err: error }, apiError.message);
  }
  if (apiError instanceof RateLimitError) {
    response.set('Retry-After', String(apiError.retryAfterSeconds));
  }
  if (apiError.code === 'unauthorized') {
    response.set('WWW-Authenticate', 'Bearer');
  }
  response.status(status).json({ error: { code: apiError.code, message: apiError.message } });
};
