import { describe, expect } from 'vitest';
import { BURRITO_ESTIMATE } from '../../dev/fakeMealEstimator.js';
import {
  type ChatCompletionsOptions,
  createChatCompletionsEstimator,
} from '../../src/estimate/chatCompletionsEstimator.js';
import { buildReceipt, createApiClient } from '../support/apiClient.js';
import { it as baseIt } from '../support/fixtures.js';
import {
  createContentResponder,
  type Responder,
  startMockEstimator,
} from '../support/mockEstimator.js';
import { INGREDIENT } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

const BURRITO_JSON = JSON.stringify(BURRITO_ESTIMATE);
const respondWithBurrito = createContentResponder(BURRITO_JSON);

const it = baseIt.extend('startWithUpstream', ({ testDatabase }) => {
  return async (respond: Responder, options: Partial<ChatCompletionsOptions> = {}) => {
    const { baseUrl, exchanges } = await startMockEstimator(respond);
    const mealEstimator = createChatCompletionsEstimator({ baseUrl: `${baseUrl}/`, ...options });
    const { url } = await startTestServer(testDatabase, { mealEstimator });
    const { http } = createApiClient(url, { receipt: buildReceipt(), token: 'user-token' });
    return {
      exchanges,
      postEstimate: (body: object = { text: 'a burrito' }) => http.post('/estimate').send(body),
    };
  };
});

describe('the upstream request', () => {
  it('sends the description with the configured model and key', async ({ startWithUpstream }) => {
    const { exchanges, postEstimate } = await startWithUpstream(respondWithBurrito, {
      model: 'vision',
      apiKey: 'key',
    });
    await postEstimate().expect(200, BURRITO_ESTIMATE);

    expect(exchanges[0]).toMatchObject({
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer key' },
      body: {
        model: 'vision',
        messages: [{ role: 'system' }, { role: 'user', content: 'a burrito' }],
      },
    });
  });

  it("never forwards the user's credentials", async ({ startWithUpstream }) => {
    const { exchanges, postEstimate } = await startWithUpstream(respondWithBurrito);
    await postEstimate().expect(200);

    expect(JSON.stringify(exchanges[0]?.headers)).not.toMatch(/authorization|fake-store/);
  });

  it('sends a photo as a data URL', async ({ startWithUpstream }) => {
    const { exchanges, postEstimate } = await startWithUpstream(respondWithBurrito);
    await postEstimate({ imageBase64: '/9j/4AAQ' }).expect(200);

    expect(exchanges[0]?.body).toHaveProperty('messages.1.content.1', {
      type: 'image_url',
      image_url: { url: 'data:image/jpeg;base64,/9j/4AAQ' },
    });
  });

  it('asks for a named, strict, inlined schema and repeats it in the prompt', async ({
    startWithUpstream,
  }) => {
    const { exchanges, postEstimate } = await startWithUpstream(respondWithBurrito);
    await postEstimate().expect(200);
    const body = exchanges[0]?.body;

    expect(body).toHaveProperty('response_format', {
      type: 'json_schema',
      json_schema: {
        name: 'meal_estimate',
        strict: true,
        schema: expect.objectContaining({ required: ['ingredients'] }),
      },
    });
    expect(body).toHaveProperty(
      'messages.0.content',
      expect.stringContaining('"required":["ingredients"]'),
    );
    expect(JSON.stringify(body)).not.toContain('$ref');
  });

  it('is aborted when the client cancels', async ({ startWithUpstream }) => {
    const { exchanges, postEstimate } = await startWithUpstream(() => undefined, {
      timeoutMs: 600_000,
    });
    const request = postEstimate();
    request.end(() => undefined);
    await expect.poll(() => exchanges).toHaveLength(1);
    request.abort();

    await expect.poll(() => exchanges[0]?.response.destroyed).toBe(true);
  });
});

describe('the upstream response', () => {
  it('returns an empty list when no food is found', async ({ startWithUpstream }) => {
    const { postEstimate } = await startWithUpstream(createContentResponder('{"ingredients":[]}'));

    await postEstimate().expect(200, { ingredients: [] });
  });

  it.for<[string, Responder]>([
    ['never starts', () => undefined],
    ['stalls after its headers', (response) => response.write('{"choices":')],
  ])('returns 504 when it %s', async ([, respond], { startWithUpstream }) => {
    const { postEstimate } = await startWithUpstream(respond, { timeoutMs: 200 });
    const response = await postEstimate().expect(504);

    expect(response.body.error.code).toBe('estimator_timeout');
  });

  it.for<[string, Responder]>([
    ['a dropped connection', (response) => response.destroy()],
    [
      'a body cut off in transit',
      (response) => response.write('{"choices":', () => response.destroy()),
    ],
    ['HTML', (response) => response.end('<html></html>')],
    ['no choices', (response) => response.end('{"choices":[]}')],
    ['null content', createContentResponder(null)],
    ['prose', createContentResponder('I cannot help with that.')],
    [
      'content cut off by the token limit',
      createContentResponder(BURRITO_JSON.slice(0, 90), 'length'),
    ],
    ['valid content marked as cut off', createContentResponder(BURRITO_JSON, 'length')],
    [
      'a negative value',
      createContentResponder(JSON.stringify({ ingredients: [{ ...INGREDIENT, kcal: -1 }] })),
    ],
    ['a missing field', createContentResponder('{"ingredients":[{"name":"Rice"}]}')],
    ['a redirect', (response) => response.writeHead(307, { Location: '/moved' }).end()],
  ])('returns 502 for %s', async ([, respond], { startWithUpstream }) => {
    const { postEstimate } = await startWithUpstream(respond);
    const response = await postEstimate().expect(502);

    expect(response.body.error.code).toBe('estimator_failed');
  });

  it.for([400, 401, 402, 429, 500, 503])(
    'returns 502 for status %i',
    async (status, { startWithUpstream }) => {
      const { postEstimate } = await startWithUpstream((response) =>
        response.writeHead(status).end(),
      );

      await postEstimate().expect(502);
    },
  );
});
