import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { millisecondsInMinute } from 'date-fns/constants';

import {
  createOpenFoodFactsClient,
  type OpenFoodFactsClient,
  type OpenFoodFactsOptions,
} from '../../../src/services/openFoodFacts/client';

type Responder = (response: ServerResponse) => void;

const BARCODE = '5012345678900';
const OAT_DRINK = { code: BARCODE, product_name: 'Oat drink', nutriments: { fat_100g: 1.5 } };

let requests: IncomingMessage[];
let sendResponse: Responder;
let nowMs: number;
let client: OpenFoodFactsClient;

const server = createServer((request, response) => {
  requests.push(request);
  sendResponse(response);
});

function createResponder(status: number, body: object | string): Responder {
  return (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

function createSearchResponder(overrides: object = {}): Responder {
  return createResponder(200, { hits: [OAT_DRINK], page: 1, page_count: 1, ...overrides });
}

function createClient(overrides: Partial<OpenFoodFactsOptions> = {}): OpenFoodFactsClient {
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createOpenFoodFactsClient({
    clock: { getNow: () => new Date(nowMs) },
    language: 'de',
    appVersion: '1.2.3',
    contactEmail: 'team@example.com',
    productBaseUrl: baseUrl,
    searchBaseUrl: baseUrl,
    ...overrides,
  });
}

function getRequestUrl(): URL {
  return new URL(requests[0]?.url ?? '', 'http://localhost');
}

async function readDistinctProducts(count: number): Promise<void> {
  for (let index = 0; index < count; index++) await client.readProduct(`1000${index}`);
}

beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  requests = [];
  nowMs = Date.UTC(2027, 0, 14);
  sendResponse = createResponder(200, { status: 1, product: OAT_DRINK });
  client = createClient();
});

describe('readProduct', () => {
  it('returns the parsed product', async () => {
    expect(await client.readProduct(BARCODE)).toEqual({
      status: 'found',
      product: { barcode: BARCODE, name: 'Oat drink', basis: 'g', fat100: 1.5 },
    });
  });

  it('requests the API v2 product with the name in the user’s language', async () => {
    await client.readProduct(BARCODE);

    expect(getRequestUrl().pathname).toBe(`/api/v2/product/${BARCODE}.json`);
    expect(getRequestUrl().searchParams.get('fields')).toContain('product_name_de');
  });

  it('identifies the app in the User-Agent header', async () => {
    await client.readProduct(BARCODE);

    expect(requests[0]?.headers['user-agent']).toBe('Trendplate/1.2.3 (team@example.com)');
  });

  it.each([200, 404])('reports status 0 with HTTP %d as not found', async (httpStatus) => {
    sendResponse = createResponder(httpStatus, { status: 0 });

    expect(await client.readProduct(BARCODE)).toEqual({ status: 'not_found' });
  });
});

describe('searchProducts', () => {
  beforeEach(() => {
    sendResponse = createSearchResponder();
  });

  it('sends the page and lower-case words without Lucene syntax', async () => {
    await client.searchProducts('Fat-free "skyr" NOT (brands:x)', 2);

    expect(Object.fromEntries(getRequestUrl().searchParams)).toMatchObject({
      q: 'fat free skyr not brands x',
      page: '2',
      langs: 'de,en,main',
    });
  });

  it('sends no request for a query without words', async () => {
    await client.searchProducts(' *? ', 1);

    expect(requests).toHaveLength(0);
  });

  it('keeps hits without nutrients and omits those without a name or barcode', async () => {
    const hits = [
      { code: BARCODE, product_name: 'Skyr' },
      { code: BARCODE },
      { product_name: 'X' },
    ];
    sendResponse = createSearchResponder({ hits });

    expect(await client.searchProducts('skyr', 1)).toMatchObject({ hits: [{ name: 'Skyr' }] });
  });

  it.each([
    [1, true],
    [2, false],
  ])('on page %d of 2 sets hasNextPage to %s', async (page, hasNextPage) => {
    sendResponse = createSearchResponder({ page, page_count: 2 });

    expect(await client.searchProducts('oat', page)).toMatchObject({ hasNextPage });
  });

  it('reports an empty result that timed out on the server as a timeout', async () => {
    sendResponse = createSearchResponder({ hits: [], timed_out: true });

    expect(await client.searchProducts('oat', 1)).toEqual({ status: 'failed', reason: 'timeout' });
  });
});

describe('searchCategory', () => {
  it('filters by the category tag, most popular first', async () => {
    await client.searchCategory('en:yogurts');

    expect(Object.fromEntries(getRequestUrl().searchParams)).toMatchObject({
      q: 'categories:"en:yogurts"',
      sort_by: '-popularity_key',
    });
  });
});

describe.each([
  ['readProduct', () => client.readProduct(BARCODE)],
  ['searchProducts', () => client.searchProducts('oat', 1)],
])('a failure of %s', (_method, sendRequest) => {
  it.each<[string, string, Responder]>([
    ['HTTP 429', 'rate_limited', createResponder(429, '<html>Slow down</html>')],
    ['HTTP 503', 'unavailable', createResponder(503, '<html>Overloaded</html>')],
    ['HTTP 503 with status 0', 'unavailable', createResponder(503, { status: 0 })],
    ['HTML with HTTP 200', 'unavailable', createResponder(200, '<html>Wi-Fi login</html>')],
    ['HTML with HTTP 404', 'unavailable', createResponder(404, '<html>Not found</html>')],
    ['HTTP 400', 'unavailable', createResponder(400, { errors: [] })],
    ['a dropped connection', 'offline', (response) => response.destroy()],
  ])('reports %s as %s', async (_description, reason, responder) => {
    sendResponse = responder;

    expect(await sendRequest()).toEqual({ status: 'failed', reason });
  });

  it.each<[string, Responder]>([
    ['the headers', () => undefined],
    ['the end of the body', (response) => response.writeHead(200).write('{"status":')],
  ])('times out while waiting for %s', async (_description, responder) => {
    sendResponse = responder;
    client = createClient({ timeoutMs: 200 });

    expect(await sendRequest()).toEqual({ status: 'failed', reason: 'timeout' });
  });
});

describe('the cache', () => {
  it('shares one request between 20 concurrent reads', async () => {
    await Promise.all(Array.from({ length: 20 }, () => client.readProduct(BARCODE)));

    expect(requests).toHaveLength(1);
  });

  it.each([
    [59, 1],
    [60, 2],
  ])('after %d minutes has sent %d requests for two reads', async (minutes, requestCount) => {
    await client.readProduct(BARCODE);
    nowMs += minutes * millisecondsInMinute;
    await client.readProduct(BARCODE);

    expect(requests).toHaveLength(requestCount);
  });

  it('does not keep a failure', async () => {
    sendResponse = createResponder(503, '');
    await client.readProduct(BARCODE);
    sendResponse = createResponder(404, { status: 0 });

    expect(await client.readProduct(BARCODE)).toEqual({ status: 'not_found' });
  });
});

describe('the rate limits', () => {
  it('refuses the 16th read in a minute without sending it', async () => {
    await readDistinctProducts(15);

    expect(await client.readProduct(BARCODE)).toEqual({ status: 'failed', reason: 'rate_limited' });
    expect(requests).toHaveLength(15);
  });

  it('sends at most 10 searches a minute', async () => {
    for (let page = 1; page <= 11; page++) await client.searchProducts('oat', page);

    expect(requests).toHaveLength(10);
  });

  it('allows reads again after a minute', async () => {
    await readDistinctProducts(15);
    nowMs += millisecondsInMinute;

    expect(await client.readProduct(BARCODE)).toMatchObject({ status: 'found' });
  });

  it('sends no read in the minute after HTTP 429', async () => {
    sendResponse = createResponder(429, '');
    await readDistinctProducts(2);

    expect(requests).toHaveLength(1);
  });

  it('does not count requests that failed offline', async () => {
    sendResponse = (response) => response.destroy();
    await readDistinctProducts(15);

    expect(await client.readProduct(BARCODE)).toEqual({ status: 'failed', reason: 'offline' });
  });
});
