import { describe, expect } from 'vitest';
import { HOUR_MS } from '../../src/time.js';
import { createApiClient } from '../support/apiClient.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { it } from '../support/fixtures.js';
import { buildEdit, buildRecord, buildRecords } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

describe('GET /sync', () => {
  it('returns an empty first page for a new account', async ({ user }) => {
    expect(await user.pull()).toEqual({
      records: [],
      nextSince: '1970-01-01T00:00:00.000Z',
      hasMore: false,
      remainingCount: 0,
      syncGeneration: 1,
    });
  });

  it("returns one device's three weigh-ins to a second device", async ({ server, user }) => {
    const weighIns = buildRecords(3);
    await user.push(weighIns);
    const secondDevice = await server.signIn(user.email);

    expect(await secondDevice.pullAll()).toEqual(weighIns);
  });

  it('keeps the cursor when nothing has changed', async ({ user }) => {
    await user.push([buildRecord()]);
    const { nextSince } = await user.pull();

    expect(await user.pull(nextSince)).toMatchObject({ records: [], nextSince, hasMore: false });
  });

  it('returns only the records changed after the cursor', async ({ user }) => {
    const record = buildRecord();
    const edit = buildEdit(record, { kg: 80 });
    await user.push([record, buildRecord()]);
    const { nextSince } = await user.pull();
    await user.push([edit]);

    expect((await user.pull(nextSince)).records).toEqual([edit]);
  });

  it.for([0, 3])('reports %i records after a full page', async (remainingCount, { user }) => {
    await user.push(buildRecords(500));
    await user.push(buildRecords(remainingCount));

    expect(await user.pull()).toMatchObject({ hasMore: remainingCount > 0, remainingCount });
  });

  it('pages through records written in the same millisecond', async ({ user }) => {
    const records = buildRecords(700);
    freezeClock();
    await user.push(records.slice(0, 350));
    await user.push(records.slice(350));

    expect(await user.pullAll()).toEqual(records);
  });

  it("returns a record pushed after the server's clock moved back", async ({ user }) => {
    const record = buildRecord();
    await user.push([buildRecord()]);
    const { nextSince } = await user.pull();
    advanceClock(-HOUR_MS);
    await user.push([record]);

    expect((await user.pull(nextSince)).records).toEqual([record]);
  });

  it.for(['yesterday', '', '2026-02-30T00:00:00Z', '9999-12-31T23:59:59-05:00'])(
    'rejects since=%j and names the field',
    async (since, { user }) => {
      const response = await user.http.get('/sync').query({ since }).expect(400);

      expect(response.body.error.message).toMatch(/^since: /);
    },
  );
});

describe('two instances', () => {
  it('returns every concurrently pushed record to a paging reader', async ({
    testDatabase,
    server,
    user,
  }) => {
    const otherServer = await startTestServer(testDatabase);
    const writers = [server, otherServer, server, otherServer].map(({ url }) =>
      createApiClient(url, user),
    );
    const pushedIds = new Set<string>();
    let activeWriterCount = writers.length;
    const writes = writers.map(async (writer) => {
      try {
        // Large batches commit slowly, so small ones that start later would overtake them.
        for (const batchSize of [400, 1, 7, 1, 250, 3, 1, 60, 1, 1, 120, 2]) {
          (await writer.push(buildRecords(batchSize))).forEach(({ id }) => pushedIds.add(id));
        }
      } finally {
        activeWriterCount--;
      }
    });

    const pulledIds: string[] = [];
    let since: string | undefined;
    let isComplete = false;
    while (!isComplete) {
      const haveWritersFinished = activeWriterCount === 0;
      const page = await user.pull(since);
      pulledIds.push(...page.records.map(({ id }) => id));
      since = page.nextSince;
      isComplete = haveWritersFinished && !page.hasMore;
    }
    await Promise.all(writes);

    expect(pulledIds.sort()).toEqual([...pushedIds].sort());
  });

  it('keeps the latest of concurrent edits to one record', async ({ testDatabase, user }) => {
    const otherClient = createApiClient((await startTestServer(testDatabase)).url, user);
    const record = buildRecord();
    const edits = [8, 3, 5, 1, 7, 2, 6, 4].map((offsetMs) =>
      buildEdit(record, { kg: 70 + offsetMs }, offsetMs),
    );
    await Promise.all(edits.map((edit, index) => (index % 2 ? user : otherClient).push([edit])));

    expect(await user.pullAll()).toEqual([edits[0]]);
  });
});
