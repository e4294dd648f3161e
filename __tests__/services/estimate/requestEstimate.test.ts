import { ProRequiredError, refreshEntitlement } from '../../../src/services/billing/entitlement';
import { requestEstimate } from '../../../src/services/estimate/requestEstimate';
import { buildIngredient } from '../../support/builders';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { interceptRequests, respondToEstimate } from '../../support/sync/interceptRequests';

const INPUT = { text: 'lentil soup' };
const { foodId, ...LENTILS } = buildIngredient();

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ store: 'pro', apiUrl: 'http://127.0.0.1' });
  await refreshEntitlement(services);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('returns the ingredients', async () => {
  respondToEstimate({ ingredients: [LENTILS] });

  expect(await requestEstimate(services, INPUT)).toEqual({
    status: 'estimated',
    ingredients: [buildIngredient()],
  });
});

it('sends the input with the receipt and needs no sign-in', async () => {
  const requests = respondToEstimate({ ingredients: [LENTILS] });

  await requestEstimate(services, INPUT);

  expect(await requests[0].json()).toEqual(INPUT);
  expect(requests[0].headers.has('X-Purchase-Receipt')).toBe(true);
  expect(requests[0].headers.has('Authorization')).toBe(false);
});

it('sends nothing for a free user', async () => {
  const requests = respondToEstimate({ ingredients: [LENTILS] });
  const freeServices = await createTestServices({ apiUrl: services.apiUrl });

  await expect(requestEstimate(freeServices, INPUT)).rejects.toThrow(ProRequiredError);
  expect(requests).toEqual([]);
});

it.each([
  [401, 'unauthorized', 'proRefused'],
  [402, 'pro_required', 'proRefused'],
  [413, 'payload_too_large', 'photoTooLarge'],
  [429, 'rate_limited', 'rateLimited'],
  [502, 'estimator_failed', 'failed'],
  [503, 'estimator_not_configured', 'notConfigured'],
  [503, 'unavailable', 'failed'],
  [504, 'estimator_timeout', 'failed'],
])('maps status %i with code %s to %s', async (status, code, expectedStatus) => {
  respondToEstimate({ error: { code } }, status);

  expect(await requestEstimate(services, INPUT)).toEqual({ status: expectedStatus });
});

it.each([
  [{ ingredients: [] }, 'noFood'],
  [{ ingredients: [{ ...LENTILS, grams: 0 }] }, 'failed'],
  [{}, 'failed'],
])('maps the body %j to %s', async (body, expectedStatus) => {
  respondToEstimate(body);

  expect(await requestEstimate(services, INPUT)).toEqual({ status: expectedStatus });
});

it('reports that the device is offline', async () => {
  services.network.setOnline(false);

  expect(await requestEstimate(services, INPUT)).toEqual({ status: 'offline' });
});

it('reports a build without a server', async () => {
  expect(await requestEstimate({ ...services, apiUrl: null }, INPUT)).toEqual({
    status: 'notConfigured',
  });
});

it('fails after 30 seconds and no sooner', async () => {
  jest.useFakeTimers();
  const requests = interceptRequests('POST /estimate', () => new Promise(() => undefined));
  const pendingResult = requestEstimate(services, INPUT);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(requests[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(await pendingResult).toEqual({ status: 'failed' });
});

it('reports a cancellation', async () => {
  const controller = new AbortController();
  interceptRequests('POST /estimate', () => {
    controller.abort();
    return new Promise(() => undefined);
  });

  expect(await requestEstimate(services, INPUT, controller.signal)).toEqual({
    status: 'cancelled',
  });
});
