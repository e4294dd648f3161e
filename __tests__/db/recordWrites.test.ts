import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from '../../src/db/database';
import { findRecord, findRecords, ROWS_PER_STATEMENT } from '../../src/db/recordRows';
import { deleteRecords, saveRecordIfMissing, saveRecords } from '../../src/db/recordWrites';
import { recordVersions } from '../../src/db/schema/recordVersions';
import { deriveDayStatusId } from '../../src/domain/ids';
import type { Food } from '../../src/domain/records/food';
import { RECORD_TYPES } from '../../src/domain/records/recordTypes';
import {
  buildEntry,
  buildFood,
  buildPantryItem,
  buildProfile,
  buildRecipe,
  buildTargetSet,
  buildWeighIn,
} from '../support/builders';
import { createTestDatabase } from '../support/createTestDatabase';

const START_TIME = Date.parse('2027-01-14T08:00:00Z');
const food = buildFood();

let currentTime: number;
let database: Database;

beforeEach(async () => {
  currentTime = START_TIME;
  database = await createTestDatabase({ getNow: () => new Date(currentTime) });
});

const saveFoods = (...foods: Food[]) =>
  database.write((transaction) => saveRecords(transaction, 'food', foods));
const deleteFood = () =>
  database.write((transaction) => deleteRecords(transaction, 'food', [food.id]));
const readFood = () => database.read((connection) => findRecord(connection, 'food', food.id));
const listVersions = () => database.read((connection) => connection.select().from(recordVersions));

describe('saveRecords', () => {
  const recordsByType = {
    profile: buildProfile({ goalWeightKg: 72.5 }),
    targetSet: buildTargetSet(),
    weighIn: buildWeighIn({ kg: 81.73734507 }),
    dayStatus: { id: deriveDayStatusId('2027-01-14'), date: '2027-01-14', isIncomplete: true },
    food: buildFood({ name: 'Pâté "maison" 🥖', portions: [{ name: 'slice', amount: 12.5 }] }),
    recipe: buildRecipe({ isEstimate: true }),
    pantryItem: buildPantryItem({ packsInStock: 0.4 }),
    diaryEntry: buildEntry({ protein: null, fat: 0 }),
  };

  it.each(RECORD_TYPES)('stores every field of a %s', async (type) => {
    const record = recordsByType[type];

    await database.write((transaction) => saveRecords(transaction, type, [record]));

    expect(await database.read((connection) => findRecord(connection, type, record.id))).toEqual(
      record,
    );
  });

  it('replaces a known value with null', async () => {
    await saveFoods({ ...food, servingSize: 30 });

    await saveFoods({ ...food, servingSize: null });

    expect(await readFood()).toEqual(food);
  });

  it('marks an acknowledged record dirty again', async () => {
    await saveFoods(food);
    await database.write((transaction) =>
      transaction.update(recordVersions).set({ isDirty: false }),
    );

    await saveFoods(food);

    expect(await listVersions()).toMatchObject([{ isDirty: true }]);
  });

  it.each([
    ['advances', 5000, 5000],
    ['is unchanged', 0, 1],
    ['is set back a day', -millisecondsInDay, 1],
  ])('increases updatedAt when the clock %s', async (_, clockChangeMs, expectedIncreaseMs) => {
    await saveFoods(food);
    currentTime += clockChangeMs;

    await saveFoods(food);

    expect(await listVersions()).toMatchObject([{ updatedAt: START_TIME + expectedIncreaseMs }]);
  });

  it('stores nothing when one record is invalid', async () => {
    await expect(saveFoods(food, buildFood({ kcal100: NaN }))).rejects.toThrow('kcal100');

    expect(await readFood()).toBeNull();
  });

  it('stores more records than one statement holds', async () => {
    const entries = Array.from({ length: 2 * ROWS_PER_STATEMENT + 1 }, () => buildEntry());

    await database.write((transaction) => saveRecords(transaction, 'diaryEntry', entries));

    const ids = entries.map(({ id }) => id);
    const storedEntries = await database.read((connection) =>
      findRecords(connection, 'diaryEntry', ids),
    );
    expect(storedEntries).toHaveLength(entries.length);
    expect(await listVersions()).toHaveLength(entries.length);
  });
});

describe('deleteRecords', () => {
  it('replaces the record with a newer, dirty tombstone', async () => {
    await saveFoods(food);

    await deleteFood();

    expect(await readFood()).toBeNull();
    expect(await listVersions()).toMatchObject([
      { type: 'food', id: food.id, deleted: true, isDirty: true, updatedAt: START_TIME + 1 },
    ]);
  });

  it('returns records whose restore supersedes the tombstone', async () => {
    await saveFoods(food);

    await saveFoods(...(await deleteFood()));

    expect(await readFood()).toEqual(food);
    expect(await listVersions()).toMatchObject([{ deleted: false, updatedAt: START_TIME + 2 }]);
  });

  it('leaves no tombstone for an unknown id', async () => {
    await deleteFood();

    expect(await listVersions()).toEqual([]);
  });
});

describe('saveRecordIfMissing', () => {
  const saveFoodIfMissing = () =>
    database.write((transaction) => saveRecordIfMissing(transaction, 'food', food));

  it('gives a new record the earliest updatedAt', async () => {
    await saveFoodIfMissing();

    expect(await listVersions()).toMatchObject([{ updatedAt: 0, isDirty: true }]);
  });

  it('leaves an existing record and its version unchanged', async () => {
    await saveFoods({ ...food, name: 'Edited' });

    await saveFoodIfMissing();

    expect(await readFood()).toMatchObject({ name: 'Edited' });
    expect(await listVersions()).toMatchObject([{ updatedAt: START_TIME }]);
  });

  it('supersedes a tombstone of the same id', async () => {
    await saveFoods(food);
    await deleteFood();

    await saveFoodIfMissing();

    expect(await listVersions()).toMatchObject([{ deleted: false, updatedAt: START_TIME + 2 }]);
  });
});
