import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import {
  codeRequestSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '../src/auth/schemas.js';
import { entitlementSchema, RECEIPT_HEADER } from '../src/entitlements/schemas.js';
import { estimateRequestSchema, mealEstimateSchema } from '../src/estimate/schemas.js';
import { healthSchema } from '../src/health/schemas.js';
import { type ErrorCode, errorResponseSchema, getErrorStatus } from '../src/http/errors.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../src/sync/schemas.js';

export const SECURITY_SCHEME_NAME = 'sessionToken';

const SESSION_REQUIRED = [{ [SECURITY_SCHEME_NAME]: [] }];
const SESSION_OPTIONAL = [...SESSION_REQUIRED, {}];
const BODY_ERROR_CODES: ErrorCode[] = ['invalid_request', 'payload_too_large'];

const receiptHeaders = z.object({ [RECEIPT_HEADER]: z.string().optional() });
const retryHeaders = z.object({ 'Retry-After': z.int().describe('Seconds.') });

function describeJson(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeBody(schema: z.ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

/** Every route uses the database, so every route can answer `database_unavailable`. */
function describeErrors(...routeCodes: ErrorCode[]): Record<number, ResponseConfig> {
  const codes: ErrorCode[] = [...routeCodes, 'database_unavailable'];
  const responses: Record<number, ResponseConfig> = {};
  for (const status of codes.map(getErrorStatus)) {
    const description = codes.filter((code) => getErrorStatus(code) === status).join(' or ');
    responses[status] = {
      ...describeJson(description, errorResponseSchema),
      ...(status === 429 && { headers: retryHeaders }),
    };
  }
  return responses;
}

export const OPERATIONS: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/request',
    operationId: 'requestSignInCode',
    request: { body: describeBody(codeRequestSchema) },
    responses: {
      204: { description: 'The code was sent. Identical for known and unknown addresses.' },
      ...describeErrors(...BODY_ERROR_CODES, 'rate_limited', 'mail_unavailable'),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    request: { body: describeBody(verifyRequestSchema) },
    responses: {
      200: describeJson(
        'A new session. The first sign-in creates the account.',
        verifyResponseSchema,
      ),
      ...describeErrors(...BODY_ERROR_CODES, 'invalid_code', 'rate_limited'),
    },
  },
  {
    method: 'post',
    path: '/auth/logout',
    operationId: 'revokeSession',
    security: SESSION_REQUIRED,
    responses: {
      204: { description: 'The token is revoked, or was already.' },
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'get',
    path: '/sync',
    operationId: 'pullRecords',
    security: SESSION_REQUIRED,
    request: { query: pullQuerySchema },
    responses: {
      200: describeJson('One page of the records changed after `since`.', pullResponseSchema),
      ...describeErrors('invalid_request', 'unauthorized'),
    },
  },
  {
    method: 'post',
    path: '/sync',
    operationId: 'pushRecords',
    security: SESSION_REQUIRED,
    request: { headers: receiptHeaders, body: describeBody(pushRequestSchema) },
    responses: {
      200: describeJson('The outcome of each record.', pushResponseSchema),
      ...describeErrors(...BODY_ERROR_CODES, 'unauthorized', 'stale_sync_generation'),
    },
  },
  {
    method: 'delete',
    path: '/sync',
    operationId: 'deleteCloudData',
    security: SESSION_REQUIRED,
    responses: {
      204: { description: 'Every record is deleted and `syncGeneration` is incremented.' },
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    security: SESSION_REQUIRED,
    responses: {
      204: { description: 'The account is deleted with its records, sessions and entitlement.' },
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'get',
    path: '/entitlement',
    operationId: 'getEntitlement',
    description: 'Needs a session token, a receipt or both.',
    security: SESSION_OPTIONAL,
    request: { headers: receiptHeaders },
    responses: {
      200: describeJson('`expiresAt` is null when `pro` is false.', entitlementSchema),
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'post',
    path: '/estimate',
    operationId: 'estimateMeal',
    description: 'Needs Pro, from a receipt or from the signed-in account.',
    security: SESSION_OPTIONAL,
    request: { headers: receiptHeaders, body: describeBody(estimateRequestSchema) },
    responses: {
      200: describeJson(
        '`ingredients` is empty when no food was found.',
        mealEstimateSchema.meta({ id: 'MealEstimate' }),
      ),
      ...describeErrors(
        ...BODY_ERROR_CODES,
        'unauthorized',
        'pro_required',
        'rate_limited',
        'estimator_failed',
        'estimator_not_configured',
        'estimator_timeout',
      ),
    },
  },
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    responses: { 200: describeJson('The database answers.', healthSchema), ...describeErrors() },
  },
];
