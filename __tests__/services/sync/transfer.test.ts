import { upsertRows } from '../../../src/db/recordRows';
import { MAX_INGREDIENT_COUNT, MAX_NAME_LENGTH } from '../../../src/domain/limits';
import { retryRejectedRecords } from '../../../src/services/account/cloudData';
import { updateSyncState } from '../../../src/services/sync/syncState';
import {
  buildEntry,
  buildFood,
  buildIngredient,
  buildPantryItem,
  buildRecipe,
  buildWeighIn,
} from '../../support/builders';
import { dropResponse, interceptRequests } from '../../support/sync/interceptRequests';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createDevice, createSignedInDevice } = setUpTestServer();

let email: string;
let device: SyncDevice;

beforeEach(async () => {
  email = createEmail();
  device = await createSignedInDevice(email);
});

const buildEntries = (entryCount: number) => Array.from({ length: entryCount }, () => buildEntry());

describe('a first restore', () => {
  let newDevice: SyncDevice;

  beforeEach(async () => {
    await device.save('diaryEntry', ...buildEntries(1100));
    await device.sync();
    newDevice = await createDevice();
    await newDevice.signIn(email);
  });

  it('reports its progress, and continues from the last page after a restart', async () => {
    interceptRequests('GET /sync', dropResponse, { skipCount: 1 });
    await newDevice.sync();
    await newDevice.restart();
    const { restoreProgress, cursor } = (await newDevice.readStatus()).state;
    expect(restoreProgress).toEqual({ receivedCount: 500, totalCount: 1100 });

    const requests = interceptRequests('GET /sync');
    await newDevice.sync();

    expect(new URL(requests[0]?.url ?? '').searchParams.get('since')).toBe(cursor);
    expect(await newDevice.list('diaryEntry')).toEqual(await device.list('diaryEntry'));
    expect((await newDevice.readStatus()).state.restoreProgress).toBeNull();
  });

  it('does not advance the cursor past a page that failed to commit', async () => {
    newDevice.failStatements(/^insert into "record_versions"/);
    await expect(newDevice.sync()).rejects.toThrow();
    await newDevice.restart();
    expect(await newDevice.list('diaryEntry')).toEqual([]);

    await newDevice.sync();

    expect(await newDevice.list('diaryEntry')).toHaveLength(1100);
  });
});

it('keeps no record whose dirty flag failed to commit', async () => {
  device.failStatements(/^insert into "record_versions"/);

  await expect(device.save('weighIn', buildWeighIn())).rejects.toThrow();

  expect(await device.list('weighIn')).toEqual([]);
});

describe('request limits', () => {
  it('splits the largest recipes so that no body exceeds 1 MiB', async () => {
    const ingredient = buildIngredient({ name: '豆'.repeat(MAX_NAME_LENGTH) });
    const ingredients = Array.from({ length: MAX_INGREDIENT_COUNT }, () => ingredient);
    await device.setStoreMode('pro');
    await device.save('recipe', ...Array.from({ length: 40 }, () => buildRecipe({ ingredients })));
    const requests = interceptRequests('POST /sync');

    await device.sync();

    const bodies = await Promise.all(requests.map((request) => request.arrayBuffer()));
    expect(Math.max(...bodies.map(({ byteLength }) => byteLength))).toBeLessThan(1024 * 1024);
    expect(await device.listServerRecords()).toHaveLength(40);
  });

  it('halves a batch until a proxy with a lower body limit accepts it', async () => {
    await device.save('diaryEntry', ...buildEntries(20));
    interceptRequests('POST /sync', async (send, request) =>
      (await request.clone().text()).length > 3000
        ? new Response('Too large', { status: 413 })
        : send(),
    );

    await device.sync();

    expect(await device.listServerRecords()).toHaveLength(20);
  });
});

describe('a record that the server calls invalid', () => {
  const weighIn = buildWeighIn();

  beforeEach(async () => {
    await device.save('weighIn', weighIn, buildWeighIn({ date: '2027-01-15' }));
    await device.services.database.write((transaction) =>
      upsertRows(transaction, 'weighIn', [{ ...weighIn, kg: 5 }]),
    );
    await device.sync();
  });

  it('is reported, and does not block the other records', async () => {
    expect(await device.readStatus()).toMatchObject({
      pendingCount: 0,
      rejections: { totalCount: 1, records: [{ record: { id: weighIn.id } }] },
    });
    expect(await device.listServerRecords()).toHaveLength(1);
  });

  it('is not sent again', async () => {
    const requests = interceptRequests('POST /sync');

    await device.sync();

    expect(requests).toEqual([]);
  });

  it('is sent again after an edit', async () => {
    await device.save('weighIn', weighIn);
    await device.sync();

    expect(await device.listServerRecords()).toHaveLength(2);
    expect((await device.readStatus()).rejections.totalCount).toBe(0);
  });

  it('is pending again when the user retries it', async () => {
    await retryRejectedRecords(device.services);

    expect((await device.readStatus()).pendingCount).toBe(1);
  });
});

describe('records from a newer app version', () => {
  const { id, ...foodData } = buildFood();
  const serverFood = {
    type: 'food',
    id,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deleted: false,
  } as const;

  function appendToNextPage(record: object): void {
    interceptRequests(
      'GET /sync',
      async (send) => {
        const page = (await (await send()).json()) as { records: object[] };
        return Response.json({ ...page, records: [record, ...page.records] });
      },
      { maxCount: 1 },
    );
  }

  it('sends unknown fields back after a local edit', async () => {
    const portions = [{ name: 'slice', amount: 30, icon: 'bread' }];
    await device.pushToServer({ ...serverFood, data: { ...foodData, portions, sodium100: 0.4 } });
    await device.sync();

    const foods = await device.list('food');
    await device.save('food', ...foods.map((food) => ({ ...food, favourite: true })));
    await device.sync();

    expect(await device.listServerRecords()).toMatchObject([
      { data: { favourite: true, portions, sodium100: 0.4 } },
    ]);
  });

  it.each([
    ['an unknown type', { ...serverFood, type: 'waterEntry', data: { ml: 250 } }],
    ['an unknown value', { ...serverFood, data: { ...foodData, basis: 'oz' } }],
  ])('skips a record with %s and stores the rest of the page', async (_, record) => {
    const otherDevice = await createSignedInDevice(email);
    await otherDevice.save('weighIn', buildWeighIn());
    await otherDevice.sync();
    appendToNextPage(record);

    expect(await device.sync()).toEqual({ status: 'synced' });
    expect(await device.list('food')).toEqual([]);
    expect(await device.list('weighIn')).toHaveLength(1);
  });

  it('fills a field that the previous schema lacked after the app is upgraded', async () => {
    await device.pushToServer({ ...serverFood, data: { ...foodData, packSize: 500 } });
    await device.sync();
    await device.services.database.write(async (transaction) => {
      await upsertRows(transaction, 'food', [{ id, ...foodData, packSize: null }]);
      await updateSyncState(transaction, { schemaId: 'previous' });
    });

    await device.sync();

    expect(await device.list('food')).toMatchObject([{ packSize: 500 }]);
  });
});

it('treats a 200 response that is not a sync page as an outage', async () => {
  interceptRequests('GET /sync', async () => Response.json({ message: 'Log in to this Wi-Fi' }));

  expect(await device.sync()).toEqual({ status: 'failed', failure: { kind: 'unavailable' } });
});

describe('recipes and pantry items', () => {
  const recipe = buildRecipe();
  const pantryItem = buildPantryItem();

  async function restoreProRecords() {
    const secondDevice = await createSignedInDevice(email);
    return [...(await secondDevice.list('recipe')), ...(await secondDevice.list('pantryItem'))];
  }

  beforeEach(async () => {
    await device.save('recipe', recipe);
    await device.save('pantryItem', pantryItem);
  });

  it("reach a Pro user's second device", async () => {
    await device.setStoreMode('pro');
    await device.sync();

    expect(await restoreProRecords()).toEqual([recipe, pantryItem]);
  });

  it("do not reach a free user's second device, and are not counted as pending", async () => {
    await device.sync();

    expect(await restoreProRecords()).toEqual([]);
    expect(await device.readStatus()).toMatchObject({ pendingCount: 0, proPendingCount: 2 });
  });

  it('are not counted as waiting for Pro once deleted', async () => {
    await device.delete('recipe', recipe.id);

    expect(await device.readStatus()).toMatchObject({ pendingCount: 0, proPendingCount: 1 });
  });

  it('are sent after an upgrade', async () => {
    await device.sync();

    await device.setStoreMode('pro');
    await device.sync();

    expect(await restoreProRecords()).toEqual([recipe, pantryItem]);
  });

  it('stay in the backup after Pro lapses', async () => {
    await device.setStoreMode('pro');
    await device.sync();

    await device.setStoreMode('expired');
    await device.sync();

    expect(await restoreProRecords()).toEqual([recipe, pantryItem]);
  });

  it('wait for Pro when the server refuses the cached entitlement', async () => {
    await device.setStoreMode('pro');
    await device.services.billing.setMode('expired');

    expect(await device.sync()).toEqual({ status: 'synced' });
    expect(await device.readStatus()).toMatchObject({ pendingCount: 0, proPendingCount: 2 });
  });
});
