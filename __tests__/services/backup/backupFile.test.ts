import fc from 'fast-check';

import { deleteRecords } from '../../../src/db/recordWrites';
import { readLocalValue } from '../../../src/db/repositories/localValues';
import { shiftDate } from '../../../src/domain/dates';
import { deriveDayStatusId } from '../../../src/domain/ids';
import { RECORD_TYPES } from '../../../src/domain/records/recordTypes';
import { createBackupText } from '../../../src/services/backup/createBackup';
import { parseBackup } from '../../../src/services/backup/parseBackup';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { refreshEntitlement } from '../../../src/services/billing/entitlement';
import { eraseAllData } from '../../../src/services/erase/eraseAllData';
import { SETTINGS, updateSettings } from '../../../src/services/settings/settings';
import {
  buildEntry,
  buildFood,
  buildIngredient,
  buildPantryItem,
  buildProfile,
  buildRecipe,
  buildTargetSet,
  buildWeighIn,
} from '../../support/builders';
import { createBackup } from '../../support/createBackup';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { listStoredRecords, listStoredVersions, storeRecords } from '../../support/storedRecords';

const dayArbitrary = fc.record({
  date: fc.integer({ min: -900, max: 0 }).map((offset) => shiftDate('2027-01-14', offset)),
  name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }),
  amount: fc.double({ min: 20, max: 100, noNaN: true }),
  fibre: fc.option(fc.double({ min: 0.001, max: 100, noNaN: true })),
  isFlagged: fc.boolean(),
});

type Day = typeof dayArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function storeDay(services: TestServices, { date, name, amount, fibre, isFlagged }: Day) {
  services.clock.advanceMs(1000);
  const food = buildFood({
    name,
    fibre100: fibre,
    favourite: isFlagged,
    portions: [{ name: 'cup', amount }],
  });
  await storeRecords(services, 'food', [food]);
  await storeRecords(services, 'diaryEntry', [
    buildEntry({ date, name, kcal: amount, fibre, foodId: food.id }),
  ]);
  await storeRecords(services, 'recipe', [
    buildRecipe({ ingredients: [buildIngredient({ name, grams: amount })] }),
  ]);
  await storeRecords(services, 'pantryItem', [
    buildPantryItem({ foodId: food.id, packsInStock: amount }),
  ]);
  await storeRecords(services, 'weighIn', [buildWeighIn({ date, kg: amount })]);
  await storeRecords(services, 'dayStatus', [
    { id: deriveDayStatusId(date), date, isIncomplete: isFlagged },
  ]);
  await storeRecords(services, 'targetSet', [
    buildTargetSet({ effectiveFrom: date, fatG: amount }),
  ]);
  await storeRecords(services, 'profile', [buildProfile({ goalWeightKg: amount })]);
  await updateSettings(services, { unitSystem: isFlagged ? 'imperial' : 'metric' });
}

async function readAllData(services: TestServices) {
  return {
    records: await Promise.all(RECORD_TYPES.map((type) => listStoredRecords(services, type))),
    versions: await listStoredVersions(services),
    settings: await services.database.read((connection) => readLocalValue(connection, SETTINGS)),
  };
}

describe('the backup file', () => {
  it('returns identical data after backup, erase and restore', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(dayArbitrary, { maxLength: 6 }), async (days) => {
        const services = await createTestServices();
        for (const day of days) await storeDay(services, day);
        const expectedData = await readAllData(services);

        const backup = await createBackup(services);
        await eraseAllData(services);
        services.clock.advanceDays(3);
        await restoreBackup(services, backup);

        expect(await readAllData(services)).toEqual(expectedData);
      }),
      { seed: 7, numRuns: 20 },
    );
  });

  it('holds every entry of a diary longer than one page of rows', async () => {
    const services = await createTestServices();
    await storeRecords(
      services,
      'diaryEntry',
      Array.from({ length: 2001 }, () => buildEntry()),
    );

    expect((await createBackup(services)).records.diaryEntry).toHaveLength(2001);
  });

  it('holds no entitlement and no deleted record', async () => {
    const services = await createTestServices({ store: 'pro' });
    const emptyText = await createBackupText(services);
    const entry = buildEntry();
    await refreshEntitlement(services);
    await storeRecords(services, 'diaryEntry', [entry]);
    await services.database.write((transaction) =>
      deleteRecords(transaction, 'diaryEntry', [entry.id]),
    );

    expect(await createBackupText(services)).toBe(emptyText);
  });
});

describe('parseBackup', () => {
  let validText: string;

  beforeAll(async () => {
    const services = await createTestServices();
    await storeRecords(services, 'weighIn', [buildWeighIn({ date: '2027-01-10', kg: 80 })]);
    validText = await createBackupText(services);
  });

  it.each<[string, string, (text: string) => string]>([
    ['a CSV file', 'foreign', () => 'Date,Weight\n2027-01-10,80'],
    ["another app's JSON", 'foreign', () => '{"version":1,"entries":[]}'],
    ['a file of 0 bytes', 'damaged', () => ''],
    ['a truncated file', 'damaged', (text) => text.slice(0, -20)],
    ['an invalid value', 'damaged', (text) => text.replace('"kg":80', '"kg":8000')],
    [
      'an id that does not match its date',
      'damaged',
      (text) => text.replace('2027-01-10', '2027-01-11'),
    ],
    [
      'a repeated id',
      'damaged',
      (text) => text.replace(/"weighIn":\[(.*?)\]/, '"weighIn":[$1,$1]'),
    ],
    ['a missing record type', 'damaged', (text) => text.replace('"food":[],', '')],
    ['a later version', 'newer', (text) => text.replace('"version":1', '"version":2')],
  ])('reports %s as %s', (_description, problem, changeText) => {
    expect(parseBackup(changeText(validText))).toEqual({ status: 'failed', problem });
  });

  it('accepts a byte order mark', () => {
    expect(parseBackup(`\uFEFF${validText}`).status).toBe('parsed');
  });
});
