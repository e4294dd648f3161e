import { describe, expect } from 'vitest';
import { OPERATIONS } from '../../scripts/openApiOperations.js';
import { errorResponseSchema } from '../../src/http/errors.js';
import { it } from '../support/fixtures.js';

describe('HTTP', () => {
  it.for(OPERATIONS)(
    'responds to an empty $method $path with a documented status',
    async ({ method, path, responses }, { server }) => {
      const response = await fetch(server.url + path, { method: method.toUpperCase() });

      expect(Object.keys(responses)).toContain(String(response.status));
    },
  );

  it('sets security headers and forbids caching', async ({ server }) => {
    const { headers } = await server.http.get('/health').expect(200, { status: 'ok' });

    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.any(String),
      'cache-control': 'no-store',
    });
    expect(headers).not.toHaveProperty('x-powered-by');
  });

  it.for(['/unknown', '/%E0%A4%A'])('responds to %s with a JSON 404', async (path, { server }) => {
    const response = await server.http.get(path).expect(404);

    expect(errorResponseSchema.parse(response.body).error.code).toBe('not_found');
  });

  it.for<[string, Record<string, string>, string, number]>([
    ['truncated JSON', {}, '{"email":', 400],
    ['JSON null', {}, 'null', 400],
    ['an empty body', {}, '', 400],
    ['another content type', { 'Content-Type': 'text/plain' }, 'email', 400],
    ['an unknown charset', { 'Content-Type': 'application/json; charset=unknown' }, '{}', 400],
    ['corrupt gzip', { 'Content-Encoding': 'gzip' }, '{}', 400],
    ['a body over the limit', {}, JSON.stringify({ email: 'x'.repeat(5000) }), 413],
  ])(
    'responds to %s with a 4xx that names the field',
    async ([, headers, body, expectedStatus], { server }) => {
      const response = await server.http
        .post('/auth/request')
        .type('json')
        .set(headers)
        .send(body)
        .expect(expectedStatus);

      expect(errorResponseSchema.parse(response.body).error.message).toMatch(/^(body|email): /);
    },
  );
});
