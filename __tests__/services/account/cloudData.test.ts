import { readLocalValue } from '../../../src/db/repositories/localValues';
import {
  deleteAccount,
  deleteCloudData,
  resumeBackup,
} from '../../../src/services/account/cloudData';
import { mergeIntoAccount, replaceWithAccount } from '../../../src/services/account/ownership';
import { signOut } from '../../../src/services/account/signOut';
import { SETTINGS, updateSettings } from '../../../src/services/settings/settings';
import { buildEntry, buildWeighIn } from '../../support/builders';
import {
  dropResponse,
  interceptRequests,
  runBeforeResponse,
} from '../../support/sync/interceptRequests';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createSignedInDevice, getServer } = setUpTestServer();

const entry = buildEntry();

let email: string;
let device: SyncDevice;

beforeEach(async () => {
  email = createEmail();
  device = await createSignedInDevice(email);
  await device.save('diaryEntry', entry);
  await device.sync();
});

const isPaused = async ({ readStatus }: SyncDevice) => (await readStatus()).state.isPaused;

describe('deleteCloudData', () => {
  it('empties the backup, and keeps the records on the device', async () => {
    await deleteCloudData(device.services);
    await device.save('weighIn', buildWeighIn());
    await device.sync();

    expect(await device.listServerRecords()).toEqual([]);
    expect(await device.list('diaryEntry')).toEqual([entry]);
  });

  it.each([
    ['has a pending record', [buildWeighIn()]],
    ['has nothing to push', []],
  ])('pauses another device that %s', async (_, weighIns) => {
    const otherDevice = await createSignedInDevice(email);
    await otherDevice.save('weighIn', ...weighIns);

    await deleteCloudData(device.services);
    await otherDevice.sync();

    expect(await isPaused(otherDevice)).toBe(true);
    expect(await otherDevice.list('diaryEntry')).toEqual([entry]);
    expect(await otherDevice.listServerRecords()).toEqual([]);
  });

  it('pauses at the next sync when its response was lost', async () => {
    interceptRequests('DELETE /sync', dropResponse);
    await deleteCloudData(device.services);

    await device.sync();

    expect(await isPaused(device)).toBe(true);
  });

  it('discards a response from before the deletion', async () => {
    await device.save('weighIn', buildWeighIn());
    runBeforeResponse('POST /sync', () => deleteCloudData(device.services));

    await device.sync();

    expect(await device.readStatus()).toMatchObject({
      state: { lastSyncAt: null },
      pendingCount: 1,
    });
  });

  it('stays paused through sign-out and sign-in', async () => {
    await deleteCloudData(device.services);

    await signOut(device.services);
    await device.signIn(email);

    expect(await isPaused(device)).toBe(true);
  });

  it('uploads every record again when the user resumes', async () => {
    await deleteCloudData(device.services);

    await resumeBackup(device.services);
    await device.sync();

    expect(await (await createSignedInDevice(email)).list('diaryEntry')).toEqual([entry]);
  });
});

it("pauses after the server's database was restored, and syncs again on resume", async () => {
  await getServer().runCommand('resetSyncGenerations');

  await device.sync();
  expect(await isPaused(device)).toBe(true);

  await resumeBackup(device.services);
  expect((await device.readStatus()).pendingCount).toBe(1);
  expect(await device.sync()).toEqual({ status: 'synced' });
});

describe('deleteAccount', () => {
  it('signs every device out and keeps their records', async () => {
    const otherDevice = await createSignedInDevice(email);

    await deleteAccount(device.services);
    await otherDevice.sync();

    for (const { readStatus, list } of [device, otherDevice]) {
      expect((await readStatus()).state.session).toBeNull();
      expect(await list('diaryEntry')).toEqual([entry]);
    }
  });

  it('uploads everything when the same address signs up again', async () => {
    await deleteAccount(device.services);

    await device.signIn(email);
    await device.sync();

    expect(await device.listServerRecords()).toHaveLength(1);
  });

  it('stays signed in when the request fails', async () => {
    device.services.network.setOnline(false);

    expect(await deleteAccount(device.services)).toEqual({
      ok: false,
      failure: { kind: 'offline' },
    });
    expect((await device.readStatus()).state.session).not.toBeNull();
  });
});

describe('another account on the same device', () => {
  const otherWeighIn = buildWeighIn({ kg: 60 });
  let otherDevice: SyncDevice;

  beforeEach(async () => {
    const otherEmail = createEmail();
    otherDevice = await createSignedInDevice(otherEmail);
    await otherDevice.save('weighIn', otherWeighIn);
    await otherDevice.sync();
    await signOut(device.services);
    await device.signIn(otherEmail);
  });

  it('exchanges nothing until the user has chosen', async () => {
    expect(await device.sync()).toEqual({ status: 'skipped' });
    expect(await device.listServerRecords()).toHaveLength(1);
    expect(await device.list('weighIn')).toEqual([]);
  });

  it('combines both sets of records on merge', async () => {
    await mergeIntoAccount(device.services);
    await device.sync();
    await otherDevice.sync();

    expect(await device.list('weighIn')).toEqual([otherWeighIn]);
    expect(await otherDevice.list('diaryEntry')).toEqual([entry]);
  });

  it("does not apply the previous owner's deletes on merge", async () => {
    device.clock.advanceDays(1);
    await device.save('weighIn', buildWeighIn());
    await device.delete('weighIn', otherWeighIn.id);

    await mergeIntoAccount(device.services);
    await device.sync();

    expect(await device.list('weighIn')).toEqual([otherWeighIn]);
  });

  it("keeps only the account's records on replace", async () => {
    await replaceWithAccount(device.services);
    await device.sync();

    expect(await device.list('diaryEntry')).toEqual([]);
    expect(await device.list('weighIn')).toEqual([otherWeighIn]);
    expect(await device.listServerRecords()).toHaveLength(1);
  });

  it("keeps the device's settings and the previous owner's backup on replace", async () => {
    await updateSettings(device.services, { theme: 'dark' });

    await replaceWithAccount(device.services);
    await device.sync();

    const settings = await device.services.database.read((connection) =>
      readLocalValue(connection, SETTINGS),
    );
    expect(settings.theme).toBe('dark');
    expect(await (await createSignedInDevice(email)).list('diaryEntry')).toEqual([entry]);
  });
});
