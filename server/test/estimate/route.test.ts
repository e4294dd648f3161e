import { describe, expect } from 'vitest';
import { BURRITO_ESTIMATE } from '../../dev/fakeMealEstimator.js';
import { grantPro } from '../../src/entitlements/entitlementStore.js';
import { ESTIMATE_LIMIT } from '../../src/estimate/routes.js';
import { DAY_MS } from '../../src/time.js';
import { buildReceipt, createApiClient } from '../support/apiClient.js';
import { it } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const DESCRIPTION = { text: 'chicken burrito with rice and guacamole' };

function postEstimate(
  url: string,
  credentials: { token?: string; receipt?: string },
  body: object = DESCRIPTION,
) {
  return createApiClient(url, credentials).http.post('/estimate').send(body);
}

describe('access to POST /estimate', () => {
  it.for([
    ['a receipt without sign-in', { receipt: buildReceipt() }, 200],
    ['a receipt with a revoked token', { receipt: buildReceipt(), token: 'revoked' }, 200],
    ['no credentials', {}, 402],
    ['an expired receipt', { receipt: buildReceipt(Date.now() - 1) }, 402],
    ['a revoked token', { token: 'revoked' }, 401],
  ] as const)('returns %s', async ([, credentials, expectedStatus], { server }) => {
    await postEstimate(server.url, credentials).expect(expectedStatus);
  });

  it('returns 402 for a free account that claims Pro', async ({ server, user }) => {
    await postEstimate(server.url, user, { ...DESCRIPTION, pro: true }).expect(402);
  });

  it('returns the estimate to an account with a grant', async ({ server, user }) => {
    await grantPro(server.database, user.email, new Date(Date.now() + DAY_MS));

    await postEstimate(server.url, user).expect(200, BURRITO_ESTIMATE);
  });

  it('limits each purchase separately, across renewed receipts', async ({ server }) => {
    const buildRenewal = (index: number) => ({
      receipt: `fake-store:renewed:${Date.now() + DAY_MS + index}`,
    });
    for (let index = 0; index < ESTIMATE_LIMIT.maxCount; index++) {
      await postEstimate(server.url, buildRenewal(index)).expect(200);
    }

    await postEstimate(server.url, buildRenewal(-1)).expect(429).expect('Retry-After', /^\d+$/);
    await postEstimate(server.url, { receipt: buildReceipt() }).expect(200);
  });

  it('returns 503 when no estimator is configured', async ({ testDatabase }) => {
    const { url } = await startTestServer(testDatabase, { mealEstimator: undefined });
    const response = await postEstimate(url, { receipt: buildReceipt() }).expect(503);

    expect(response.body.error.code).toBe('estimator_not_configured');
  });
});

describe('the body of POST /estimate', () => {
  it.for<[string, object, number]>([
    ['3 characters', { text: 'egg' }, 200],
    ['500 characters', { text: 'x'.repeat(500) }, 200],
    ['a 2 MB photo', { imageBase64: Buffer.alloc(2_000_000).toString('base64') }, 200],
    ['2 characters and spaces', { text: ' ab ' }, 400],
    ['501 characters', { text: 'x'.repeat(501) }, 400],
    ['a photo that is not base64', { imageBase64: 'not base64!' }, 400],
    ['neither field', {}, 400],
    ['both fields', { text: 'egg', imageBase64: 'AAAA' }, 400],
    ['a photo over 4 MiB', { imageBase64: 'A'.repeat(4 * 1024 * 1024) }, 413],
  ])('returns %s', async ([, body, expectedStatus], { server }) => {
    await postEstimate(server.url, { receipt: buildReceipt() }, body).expect(expectedStatus);
  });
});
