import { deleteRecords } from '../../../src/db/recordWrites';
import { previewRestore, restoreBackup } from '../../../src/services/backup/restoreBackup';
import { buildEntry, buildProfile, buildTargetSet } from '../../support/builders';
import { createBackup } from '../../support/createBackup';
import { createSqlJsExecutor, createTestDatabase } from '../../support/createTestDatabase';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import {
  findStoredTargetSet,
  listStoredRecords,
  listStoredVersions,
  storeRecords,
} from '../../support/storedRecords';

const entry = buildEntry({ kcal: 200 });
const profile = buildProfile({ goal: 'gain' });
const targetSets = [
  buildTargetSet({
    kcal: 2400,
    effectiveFrom: '2026-11-01',
    createdAt: '2026-11-01T08:00:00.000Z',
  }),
  buildTargetSet({
    kcal: 2600,
    effectiveFrom: '2026-12-01',
    createdAt: '2026-12-01T08:00:00.000Z',
  }),
];

async function createBackedUpDevice() {
  const services = await createTestServices({ now: '2027-01-01T12:00' });
  await storeRecords(services, 'profile', [profile]);
  await storeRecords(services, 'targetSet', targetSets);
  await storeRecords(services, 'diaryEntry', [entry]);
  const backup = await createBackup(services);
  services.clock.advanceDays(1);
  return { services, backup };
}

async function readSetup(services: TestServices) {
  const [storedProfile] = await listStoredRecords(services, 'profile');
  const targetSet = await findStoredTargetSet(services, '2027-01-14');
  return { goal: storedProfile?.goal, kcal: targetSet?.kcal };
}

describe('restoreBackup', () => {
  it('returns the targets, their history and the profile to a new install', async () => {
    const { backup } = await createBackedUpDevice();
    const services = await createTestServices();

    await restoreBackup(services, backup);

    expect(await readSetup(services)).toEqual({ goal: 'gain', kcal: 2600 });
    expect(await listStoredRecords(services, 'targetSet')).toEqual(
      expect.arrayContaining(targetSets),
    );
  });

  it('previews an empty file as empty and keeps 200 entries', async () => {
    const services = await createTestServices();
    const backup = await createBackup(services);
    await storeRecords(
      services,
      'diaryEntry',
      Array.from({ length: 200 }, () => buildEntry()),
    );

    expect((await previewRestore(services, backup)).counts).toEqual([]);
    await restoreBackup(services, backup);

    expect(await listStoredRecords(services, 'diaryEntry')).toHaveLength(200);
  });

  it('keeps an edit made after the backup', async () => {
    const { services, backup } = await createBackedUpDevice();
    await storeRecords(services, 'diaryEntry', [{ ...entry, kcal: 350 }]);

    await restoreBackup(services, backup);

    expect(await listStoredRecords(services, 'diaryEntry')).toMatchObject([{ kcal: 350 }]);
  });

  it('replaces a record that is older than the backup', async () => {
    const { backup } = await createBackedUpDevice();
    const services = await createTestServices({ now: '2026-12-01T12:00' });
    await storeRecords(services, 'diaryEntry', [{ ...entry, kcal: 100 }]);

    await restoreBackup(services, backup);

    expect(await listStoredRecords(services, 'diaryEntry')).toEqual([entry]);
  });

  it('restores a deleted record as a write later than its tombstone', async () => {
    const { services, backup } = await createBackedUpDevice();
    await services.database.write((transaction) =>
      deleteRecords(transaction, 'diaryEntry', [entry.id]),
    );
    const deletedAt = services.clock.getNow().getTime();

    await restoreBackup(services, backup);

    expect(await listStoredRecords(services, 'diaryEntry')).toEqual([entry]);
    expect(await listStoredVersions(services)).toContainEqual(
      expect.objectContaining({
        id: entry.id,
        updatedAt: deletedAt + 1,
        deleted: false,
        isDirty: true,
      }),
    );
  });

  it('previews only the records that it would write', async () => {
    const { services, backup } = await createBackedUpDevice();
    await services.database.write((transaction) =>
      deleteRecords(transaction, 'diaryEntry', [entry.id]),
    );

    expect(await previewRestore(services, backup)).toEqual({
      counts: [
        { type: 'profile', fileCount: 1, restoredCount: 0 },
        { type: 'targetSet', fileCount: 2, restoredCount: 0 },
        { type: 'diaryEntry', fileCount: 1, restoredCount: 1 },
      ],
      setupConflict: null,
    });
  });

  it('changes nothing when a write fails', async () => {
    const { backup } = await createBackedUpDevice();
    const executeSql = await createSqlJsExecutor();
    const database = await createTestDatabase({
      executeSql: (sql, params) =>
        sql.startsWith('insert into "diary_entries"')
          ? Promise.reject(new Error('database or disk is full'))
          : executeSql(sql, params),
    });

    await expect(restoreBackup({ database }, backup)).rejects.toThrow();

    expect(await listStoredVersions({ database })).toEqual([]);
  });
});

describe('restoring after a separate onboarding', () => {
  async function createOnboardedDevice() {
    const services = await createTestServices();
    await storeRecords(services, 'profile', [buildProfile({ goal: 'lose' })]);
    await storeRecords(services, 'targetSet', [
      buildTargetSet({
        kcal: 1900,
        effectiveFrom: '2027-01-14',
        createdAt: '2027-01-13T08:00:00.000Z',
      }),
    ]);
    return services;
  }

  it('offers both targets', async () => {
    const { backup } = await createBackedUpDevice();

    const { setupConflict } = await previewRestore(await createOnboardedDevice(), backup);

    expect(setupConflict).toEqual({ device: 1900, backup: 2600 });
  });

  it("keeps the device's chosen profile when the file's was edited later", async () => {
    const { services: oldServices } = await createBackedUpDevice();
    oldServices.clock.advanceDays(30);
    await storeRecords(oldServices, 'profile', [profile]);
    const services = await createOnboardedDevice();

    await restoreBackup(services, await createBackup(oldServices), 'device');

    expect(await readSetup(services)).toEqual({ goal: 'lose', kcal: 1900 });
  });

  it.each([
    ['device', { goal: 'lose', kcal: 1900 }],
    ['backup', { goal: 'gain', kcal: 2600 }],
  ] as const)('uses the profile and targets of the %s', async (setupSource, expectedSetup) => {
    const { backup } = await createBackedUpDevice();
    const services = await createOnboardedDevice();

    await restoreBackup(services, backup, setupSource);

    expect(await readSetup(services)).toEqual(expectedSetup);
  });
});
