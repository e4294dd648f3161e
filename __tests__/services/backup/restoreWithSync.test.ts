import { millisecondsInMinute } from 'date-fns/constants';

import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { eraseAllData } from '../../../src/services/erase/eraseAllData';
import { undoImport } from '../../../src/services/import/applyImport';
import { buildEntry } from '../../support/builders';
import { createBackup } from '../../support/createBackup';
import { importText } from '../../support/importFiles';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createDevice, createSignedInDevice } = setUpTestServer();
const entry = buildEntry({ kcal: 200 });

let email: string;
let device: SyncDevice;

beforeEach(async () => {
  email = createEmail();
  device = await createSignedInDevice(email);
  await device.save('diaryEntry', entry);
  await device.sync();
});

async function syncAndListKcal(...devices: SyncDevice[]): Promise<number[][]> {
  const kcalByDevice = [];
  for (const syncedDevice of devices) {
    await syncedDevice.sync();
    kcalByDevice.push((await syncedDevice.list('diaryEntry')).map(({ kcal }) => kcal));
  }
  return kcalByDevice;
}

/** Backs up, syncs `change`, then restores on an empty device that signs in afterwards. */
async function restoreAfter(change: () => Promise<unknown>): Promise<SyncDevice> {
  const backup = await createBackup(device.services);
  device.clock.advanceMs(millisecondsInMinute);
  await change();
  await device.sync();

  const emptyDevice = await createDevice();
  emptyDevice.clock.setNow(device.clock.getNow());
  emptyDevice.clock.advanceMs(millisecondsInMinute);
  await restoreBackup(emptyDevice.services, backup);
  await emptyDevice.signIn(email);
  return emptyDevice;
}

describe('a restore before the first sync', () => {
  it('restores a record that the server holds as deleted', async () => {
    const restoredDevice = await restoreAfter(() => device.delete('diaryEntry', entry.id));

    expect(await syncAndListKcal(restoredDevice, device)).toEqual([[200], [200]]);
  });

  it('keeps a newer edit that the server holds', async () => {
    const restoredDevice = await restoreAfter(() =>
      device.save('diaryEntry', { ...entry, kcal: 350 }),
    );

    expect(await syncAndListKcal(restoredDevice, device)).toEqual([[350], [350]]);
  });

  it('does not block a later delete', async () => {
    const restoredDevice = await restoreAfter(() => device.delete('diaryEntry', entry.id));
    await syncAndListKcal(restoredDevice, device);
    device.clock.advanceMs(2 * millisecondsInMinute);

    await device.delete('diaryEntry', entry.id);

    expect(await syncAndListKcal(device, restoredDevice)).toEqual([[], []]);
  });
});

it('leaves the cloud copy untouched after an erase', async () => {
  await eraseAllData(device.services);
  expect((await device.readStatus()).state.session).toBeNull();

  await device.signIn(email);

  expect(await syncAndListKcal(device)).toEqual([[200]]);
});

it('syncs an import and its undo', async () => {
  const otherDevice = await createSignedInDevice(email);

  await importText(device.services, 'Date,Calories\n2026-03-13,2150');
  expect((await syncAndListKcal(device, otherDevice))[1]).toContain(2150);
  await undoImport(device.services);

  expect(await syncAndListKcal(device, otherDevice)).toEqual([[200], [200]]);
});

it('restores the entries that an import replaced when it is undone after the first sign-in', async () => {
  const newDevice = await createDevice();
  await newDevice.save('diaryEntry', buildEntry({ date: '2026-03-13', kcal: 500 }));
  await importText(newDevice.services, 'Date,Calories\n2026-03-13,2150', 'replace');
  await newDevice.signIn(createEmail());
  await newDevice.sync();

  await undoImport(newDevice.services);

  expect(await syncAndListKcal(newDevice)).toEqual([[500]]);
});
