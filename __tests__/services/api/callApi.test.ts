import { callApi } from '../../../src/services/api/callApi';
import { writeCredentials } from '../../../src/services/api/credentials';
import { interceptRequests } from '../../support/sync/interceptRequests';
import { createSyncDevice, type SyncDevice } from '../../support/sync/syncDevice';

let device: SyncDevice;

beforeEach(async () => {
  device = await createSyncDevice('http://127.0.0.1');
});

afterEach(() => jest.restoreAllMocks());

const getHealth = (options = {}) =>
  callApi(device.services, (client) => client.GET('/health'), options);

it.each([
  [400, 'invalid_request'],
  [401, 'unauthorized'],
  [402, 'pro_required'],
  [404, 'unavailable'],
  [409, 'stale_sync_generation'],
  [413, 'payload_too_large'],
  [429, 'rate_limited'],
  [503, 'unavailable'],
  [504, 'timeout'],
  [200, 'unavailable'],
])('maps an HTML response with status %i to %s', async (status, kind) => {
  interceptRequests('GET /health', async () => new Response('<html>', { status }));

  expect(await getHealth()).toMatchObject({ ok: false, failure: { kind } });
});

it('sends the stored token and the purchase receipt', async () => {
  await writeCredentials(device.services.secureStore, { token: 'secret', userId: 'user' });
  await device.setStoreMode('pro');
  const requests = interceptRequests('GET /health', async () => Response.json({}));

  await getHealth();

  expect(requests[0]?.headers.get('Authorization')).toBe('Bearer secret');
  expect(requests[0]?.headers.get('X-Purchase-Receipt')).toBe(
    await device.services.billing.getReceipt(),
  );
});

it('sends neither header for a free user without an account', async () => {
  const requests = interceptRequests('GET /health', async () => Response.json({}));

  await getHealth();

  expect([...(requests[0]?.headers.keys() ?? ['no request'])]).toEqual([]);
});

it('aborts the request when the caller cancels', async () => {
  const controller = new AbortController();
  const requests = interceptRequests('GET /health', () => {
    controller.abort();
    return new Promise(() => undefined);
  });

  expect(await getHealth({ signal: controller.signal })).toEqual({
    ok: false,
    failure: { kind: 'cancelled' },
  });
  expect(requests[0]?.signal.aborted).toBe(true);
});

it('fails without a request in a build that has no server', async () => {
  const result = await callApi({ ...device.services, apiUrl: null }, (client) =>
    client.GET('/health'),
  );

  expect(result).toEqual({ ok: false, failure: { kind: 'not_configured' } });
});
