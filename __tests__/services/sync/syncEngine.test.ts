import { setTimeout as sleep } from 'node:timers/promises';

import { REQUEST_TIMEOUT_MS } from '../../../src/services/api/sendRequest';
import {
  startSyncEngine,
  WRITE_DELAY_MS,
  type SyncActivity,
  type SyncEngine,
} from '../../../src/services/sync/syncEngine';
import { buildRecipe, buildWeighIn } from '../../support/builders';
import { interceptRequests, runBeforeResponse } from '../../support/sync/interceptRequests';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createSignedInDevice } = setUpTestServer();

let device: SyncDevice;
let engine: SyncEngine;
let activity: SyncActivity;

beforeEach(async () => {
  device = await createSignedInDevice(createEmail());
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  activity = { isSyncing: false, hasFailed: false };
  engine = startSyncEngine(device.services, (nextActivity) => (activity = nextActivity));
});

afterEach(() => {
  engine.stop();
  jest.useRealTimers();
});

/** Sockets run on real time, which the fake timers do not advance. */
async function waitUntil(condition: () => boolean): Promise<void> {
  do await sleep(5);
  while (!condition());
}

async function advanceUntilIdle(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntil(() => !activity.isSyncing);
}

const respondUnavailable = async () => new Response(null, { status: 503 });

it('sends consecutive writes in one request', async () => {
  const requests = interceptRequests('POST /sync');
  await device.save('weighIn', buildWeighIn({ date: '2027-01-01' }));
  await device.save('weighIn', buildWeighIn({ date: '2027-01-02' }));

  await advanceUntilIdle(WRITE_DELAY_MS);

  expect(requests).toHaveLength(1);
  expect(await device.listServerRecords()).toHaveLength(2);
});

it('sends an edit that was made during a sync', async () => {
  runBeforeResponse('GET /sync', () => device.save('weighIn', buildWeighIn()));
  await engine.syncNow();

  await advanceUntilIdle(WRITE_DELAY_MS);

  expect(await device.listServerRecords()).toHaveLength(1);
});

it('makes no further request once nothing is pending', async () => {
  await device.save('weighIn', buildWeighIn());
  await device.save('recipe', buildRecipe());
  await advanceUntilIdle(WRITE_DELAY_MS);
  const requests = interceptRequests('GET /sync');

  await advanceUntilIdle(3_600_000);

  expect(requests).toEqual([]);
});

it('sends waiting recipes after an upgrade to Pro', async () => {
  await device.save('recipe', buildRecipe());
  await advanceUntilIdle(WRITE_DELAY_MS);

  await device.setStoreMode('pro');
  await advanceUntilIdle(WRITE_DELAY_MS);

  expect(await device.listServerRecords()).toHaveLength(1);
});

it('sends offline writes on reconnect', async () => {
  device.services.network.setOnline(false);
  await device.save('weighIn', buildWeighIn());
  await advanceUntilIdle(WRITE_DELAY_MS);

  device.services.network.setOnline(true);
  await advanceUntilIdle(0);

  expect(await device.listServerRecords()).toHaveLength(1);
});

it('runs one sync at a time, and one more for all calls made meanwhile', async () => {
  let requestCountDuringFirstSync = 0;
  let laterSyncs: Promise<void>[] = [];
  const requests = interceptRequests('GET /sync', async (send) => {
    if (requests.length === 1) laterSyncs = [engine.syncNow(), engine.syncNow()];
    const response = await send();
    requestCountDuringFirstSync ||= requests.length;
    return response;
  });

  await engine.syncNow();
  await Promise.all(laterSyncs);

  expect(requestCountDuringFirstSync).toBe(1);
  expect(requests).toHaveLength(2);
});

it('fails after 15 s without a response, and keeps the pending count', async () => {
  const requests = interceptRequests('POST /sync', () => new Promise(() => undefined));
  await device.save('weighIn', buildWeighIn());
  void engine.syncNow();
  await waitUntil(() => requests.length === 1);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(activity).toEqual({ isSyncing: true, hasFailed: false });
  await advanceUntilIdle(1);

  expect(activity.hasFailed).toBe(true);
  expect((await device.readStatus()).pendingCount).toBe(1);
});

it('doubles the retry delay up to five minutes', async () => {
  const requests = interceptRequests('GET /sync', respondUnavailable);
  await engine.syncNow();

  for (const [retryIndex, delaySeconds] of [5, 10, 20, 40, 80, 160, 300, 300].entries()) {
    await advanceUntilIdle(delaySeconds * 1000 - 1);
    expect(requests).toHaveLength(retryIndex + 1);
    await advanceUntilIdle(1);
    expect(requests).toHaveLength(retryIndex + 2);
  }
});

it('does not shorten the backoff for a write, and recovers at the retry', async () => {
  interceptRequests('GET /sync', respondUnavailable, { maxCount: 1 });
  await engine.syncNow();
  await device.save('weighIn', buildWeighIn());

  await advanceUntilIdle(WRITE_DELAY_MS);
  expect(await device.listServerRecords()).toEqual([]);
  await advanceUntilIdle(5000 - WRITE_DELAY_MS);

  expect(await device.listServerRecords()).toHaveLength(1);
  expect(activity.hasFailed).toBe(false);
});

it('waits for Retry-After when it is longer than the backoff', async () => {
  const requests = interceptRequests(
    'GET /sync',
    async () => new Response(null, { status: 429, headers: { 'Retry-After': '90' } }),
  );
  await engine.syncNow();

  await advanceUntilIdle(89_999);
  expect(requests).toHaveLength(1);
  await advanceUntilIdle(1);
  expect(requests).toHaveLength(2);
});

it('reports a storage error as a failed sync', async () => {
  device.failStatements(/^insert/);

  await engine.syncNow();

  expect(activity).toEqual({ isSyncing: false, hasFailed: true });
});
