import { shiftDate } from '../../../src/domain/dates';
import { getToday } from '../../../src/services/clock';
import { resolveSetupConflict } from '../../../src/services/sync/setupConflict';
import { buildEntry, buildProfile, buildTargetSet, buildWeighIn } from '../../support/builders';
import { findStoredTargetSet } from '../../support/storedRecords';
import { dropResponse, interceptRequests } from '../../support/sync/interceptRequests';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail, type SyncDevice } from '../../support/sync/syncDevice';

const { createDevice, createSignedInDevice } = setUpTestServer();

const ACCOUNT_SETUP = { heightCm: 180, kcal: 2000 };
const DEVICE_SETUP = { heightCm: 170, kcal: 2500 };

let email: string;
let oldDevice: SyncDevice;
let newDevice: SyncDevice;

async function saveSetup(
  device: SyncDevice,
  { heightCm, kcal }: typeof ACCOUNT_SETUP,
  ageDays: number,
) {
  const effectiveFrom = shiftDate(getToday(device.clock), -ageDays);
  await device.save('profile', buildProfile({ heightCm }));
  await device.save(
    'targetSet',
    buildTargetSet({ kcal, effectiveFrom, createdAt: `${effectiveFrom}T00:00:00.000Z` }),
  );
}

async function readSetup(device: SyncDevice) {
  const [profile] = await device.list('profile');
  const targetSet = await findStoredTargetSet(device.services, getToday(device.clock));
  return { heightCm: profile?.heightCm, kcal: targetSet?.kcal };
}

async function signInAndSync(): Promise<void> {
  await newDevice.signIn(email);
  await newDevice.sync();
}

beforeEach(async () => {
  email = createEmail();
  oldDevice = await createSignedInDevice(email);
  await saveSetup(oldDevice, ACCOUNT_SETUP, 30);
  await oldDevice.sync();
  newDevice = await createDevice();
});

it('restores the profile and targets without a question before onboarding', async () => {
  await signInAndSync();

  expect((await newDevice.readStatus()).setupConflict).toBeNull();
  expect(await readSetup(newDevice)).toEqual(ACCOUNT_SETUP);
});

it('asks when the user onboards while the first restore is interrupted', async () => {
  await oldDevice.save('diaryEntry', ...Array.from({ length: 500 }, () => buildEntry()));
  await oldDevice.sync();
  interceptRequests('GET /sync', dropResponse, { skipCount: 1, maxCount: 1 });
  await signInAndSync();
  expect(await newDevice.list('profile')).toEqual([]);

  await saveSetup(newDevice, DEVICE_SETUP, 0);
  await newDevice.sync();

  expect((await newDevice.readStatus()).setupConflict).not.toBeNull();
});

it('uploads the profile and targets without a question to an empty account', async () => {
  email = createEmail();
  await saveSetup(newDevice, DEVICE_SETUP, 0);

  await signInAndSync();

  expect(await readSetup(await createSignedInDevice(email))).toEqual(DEVICE_SETUP);
});

it('asks nothing when the device holds newer copies of the same records', async () => {
  await newDevice.save('profile', ...(await oldDevice.list('profile')));
  await newDevice.save('targetSet', ...(await oldDevice.list('targetSet')));

  await signInAndSync();

  expect(await newDevice.readStatus()).toMatchObject({ setupConflict: null, pendingCount: 0 });
});

it('asks nothing when onboarding produced the same profile and targets', async () => {
  await saveSetup(newDevice, ACCOUNT_SETUP, 0);

  await signInAndSync();

  expect(await newDevice.readStatus()).toMatchObject({ setupConflict: null, pendingCount: 0 });
});

it('uploads everything except the profile and targets until the user has chosen', async () => {
  await saveSetup(newDevice, DEVICE_SETUP, 0);
  await newDevice.save('weighIn', buildWeighIn());

  await signInAndSync();
  await oldDevice.sync();

  expect((await newDevice.readStatus()).setupConflict).toMatchObject({
    device: { profile: { heightCm: 170 }, targetSets: [{ kcal: 2500 }] },
    account: { profile: { heightCm: 180 }, targetSets: [{ kcal: 2000 }] },
  });
  expect(await readSetup(oldDevice)).toEqual(ACCOUNT_SETUP);
  expect(await oldDevice.list('weighIn')).toHaveLength(1);
});

it.each([
  { source: 'account', ageDays: 0, expectedSetup: ACCOUNT_SETUP },
  { source: 'account', ageDays: 60, expectedSetup: ACCOUNT_SETUP },
  { source: 'device', ageDays: 0, expectedSetup: DEVICE_SETUP },
  { source: 'device', ageDays: 60, expectedSetup: DEVICE_SETUP },
] as const)(
  'applies the setup of the $source on both devices when onboarding was $ageDays days ago',
  async ({ source, ageDays, expectedSetup }) => {
    newDevice.clock.advanceDays(-ageDays);
    await saveSetup(newDevice, DEVICE_SETUP, 0);
    newDevice.clock.advanceDays(ageDays);
    await signInAndSync();

    await resolveSetupConflict(newDevice.services, source);
    await newDevice.sync();
    await oldDevice.sync();

    expect(await readSetup(newDevice)).toEqual(expectedSetup);
    expect(await readSetup(oldDevice)).toEqual(expectedSetup);
  },
);
