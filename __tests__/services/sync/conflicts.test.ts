import { hoursToMilliseconds } from 'date-fns';

import { saveRecordIfMissing } from '../../../src/db/recordWrites';
import { markRestored } from '../../../src/db/repositories/restoredRecords';
import { buildEntry, buildFood, buildPantryItem, buildWeighIn } from '../../support/builders';
import {
  dropResponse,
  interceptRequests,
  runBeforeResponse,
} from '../../support/sync/interceptRequests';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createSignedInDevice } = setUpTestServer();

let deviceA: SyncDevice;
let deviceB: SyncDevice;

beforeEach(async () => {
  const email = createEmail();
  deviceA = await createSignedInDevice(email);
  deviceB = await createSignedInDevice(email);
  deviceB.clock.setNow(deviceA.clock.getNow());
});

async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) expect(await device.sync()).toEqual({ status: 'synced' });
}

async function listWeightsKg(): Promise<number[][]> {
  const weighInsByDevice = [await deviceA.list('weighIn'), await deviceB.list('weighIn')];
  return weighInsByDevice.map((weighIns) => weighIns.map(({ kg }) => kg));
}

describe('wrong clocks and late devices', () => {
  it('delivers a record written offline at 07:00 to a device that synced at 08:00', async () => {
    await deviceA.save('diaryEntry', buildEntry({ name: 'Written at 07:00' }));
    deviceB.clock.advanceMs(hoursToMilliseconds(1));
    await deviceB.save('diaryEntry', buildEntry({ name: 'Written at 08:00' }));
    await deviceB.sync();
    deviceA.clock.advanceMs(hoursToMilliseconds(2));

    await syncInOrder(deviceA, deviceB);

    expect(await deviceA.list('diaryEntry')).toHaveLength(2);
    expect(await deviceB.list('diaryEntry')).toEqual(await deviceA.list('diaryEntry'));
  });

  it('keeps an edit that follows one from a clock that is a day fast', async () => {
    const entry = buildEntry({ quantity: 100 });
    deviceA.clock.advanceDays(1);
    await deviceA.save('diaryEntry', entry);
    await syncInOrder(deviceA, deviceB);

    await deviceB.save('diaryEntry', { ...entry, quantity: 150 });
    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.list('diaryEntry')).toMatchObject([{ quantity: 150 }]);
    expect(await deviceB.list('diaryEntry')).toMatchObject([{ quantity: 150 }]);
  });

  it('keeps the later edit when the earlier one is pushed last', async () => {
    await deviceA.save('weighIn', buildWeighIn({ kg: 80 }));
    deviceB.clock.advanceMs(1);
    await deviceB.save('weighIn', buildWeighIn({ kg: 81 }));

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await listWeightsKg()).toEqual([[81], [81]]);
  });

  it('deletes a record on a device that returns after a year offline', async () => {
    await deviceA.save('weighIn', buildWeighIn());
    await syncInOrder(deviceA, deviceB);
    await deviceA.delete('weighIn', buildWeighIn().id);
    await deviceA.sync();

    deviceB.clock.advanceDays(365);
    await syncInOrder(deviceB, deviceA);

    expect(await listWeightsKg()).toEqual([[], []]);
  });
});

describe('equal updatedAt', () => {
  it('converges on the version that the server stored first', async () => {
    await deviceA.save('weighIn', buildWeighIn({ kg: 80 }));
    await deviceB.save('weighIn', buildWeighIn({ kg: 81 }));

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(await listWeightsKg()).toEqual([[80], [80]]);
  });

  function saveWeighInIfMissing(device: SyncDevice, kg: number): Promise<void> {
    return device.services.database.write((transaction) =>
      saveRecordIfMissing(transaction, 'weighIn', buildWeighIn({ kg })),
    );
  }

  it('converges when both devices create one derived id with different data', async () => {
    await saveWeighInIfMissing(deviceA, 80);
    await saveWeighInIfMissing(deviceB, 81);

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await listWeightsKg()).toEqual([[81], [81]]);
  });

  it('never lets an automatically created record overwrite an edit', async () => {
    await deviceA.save('weighIn', buildWeighIn({ kg: 80 }));
    deviceB.clock.advanceDays(1);
    await saveWeighInIfMissing(deviceB, 81);

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(await listWeightsKg()).toEqual([[80], [80]]);
  });

  it('keeps a record pending after a lost response, and stores it once on retry', async () => {
    await deviceA.save('weighIn', buildWeighIn());
    interceptRequests('POST /sync', dropResponse, { maxCount: 1 });

    expect(await deviceA.sync()).toEqual({ status: 'failed', failure: { kind: 'unavailable' } });
    expect((await deviceA.readStatus()).pendingCount).toBe(1);

    await deviceA.sync();
    expect((await deviceA.readStatus()).pendingCount).toBe(0);
    expect(await deviceA.listServerRecords()).toHaveLength(1);
  });
});

describe('an edit during a request', () => {
  it('stays pending when the previous version is acknowledged', async () => {
    await deviceA.save('weighIn', buildWeighIn({ kg: 80 }));
    runBeforeResponse('POST /sync', () => deviceA.save('weighIn', buildWeighIn({ kg: 81 })));

    await deviceA.sync();

    expect((await deviceA.readStatus()).pendingCount).toBe(1);
    await syncInOrder(deviceA, deviceB);
    expect(await listWeightsKg()).toEqual([[81], [81]]);
  });

  it.each(['GET /sync', 'POST /sync'])(
    'is not overwritten by an older record in the response to %s',
    async (route) => {
      await deviceA.save('weighIn', buildWeighIn({ kg: 79 }));
      deviceB.clock.advanceMs(1);
      await deviceB.save('weighIn', buildWeighIn({ kg: 80 }));
      await deviceB.sync();
      deviceA.clock.advanceMs(1000);
      runBeforeResponse(route, () => deviceA.save('weighIn', buildWeighIn({ kg: 81 })));

      await syncInOrder(deviceA, deviceA, deviceB);

      expect(await listWeightsKg()).toEqual([[81], [81]]);
    },
  );
});

describe('deleted records', () => {
  it('restores a record on every device when its synced delete is undone', async () => {
    await deviceA.save('weighIn', buildWeighIn());
    await deviceA.delete('weighIn', buildWeighIn().id);
    await syncInOrder(deviceA, deviceB);

    await deviceA.save('weighIn', buildWeighIn());
    await syncInOrder(deviceA, deviceB);

    expect(await listWeightsKg()).toEqual([[80], [80]]);
  });

  it('keeps a record from a backup file that was restored after the delete', async () => {
    await deviceB.save('weighIn', buildWeighIn());
    await deviceA.save('weighIn', buildWeighIn());
    await deviceA.delete('weighIn', buildWeighIn().id);
    await deviceA.sync();
    deviceB.clock.advanceDays(1);
    await deviceB.services.database.write((transaction) =>
      markRestored(transaction, 'weighIn', [buildWeighIn().id]),
    );

    await syncInOrder(deviceB, deviceB, deviceA);

    expect(await listWeightsKg()).toEqual([[80], [80]]);
  });
});

it('accepts an entry and a pantry item before the food that they refer to', async () => {
  const food = buildFood();
  await deviceA.setStoreMode('pro');
  await deviceA.save('diaryEntry', buildEntry({ foodId: food.id }));
  await deviceA.save('pantryItem', buildPantryItem({ foodId: food.id }));
  await syncInOrder(deviceA, deviceB);

  await deviceA.save('food', food);
  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.list('diaryEntry')).toHaveLength(1);
  expect(await deviceB.list('pantryItem')).toHaveLength(1);
  expect(await deviceB.list('food')).toEqual([food]);
});

it('does not rewrite a table when the device pulls its own push', async () => {
  await deviceA.save('weighIn', buildWeighIn());
  const writtenTableNames: string[] = [];
  deviceA.services.database.subscribe((tableNames) => writtenTableNames.push(...tableNames));

  await deviceA.sync();

  expect(writtenTableNames).not.toContain('weigh_ins');
});
