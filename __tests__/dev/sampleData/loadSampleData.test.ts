import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { createFiveYearSample } from '../../../dev/sampleData/realisticSample';
import type { SampleName } from '../../../dev/sampleData/sampleNames';
import type { Database } from '../../../src/db/database';
import { listDailyTotals, listEntriesByDate } from '../../../src/db/repositories/diaryEntries';
import { findProfile } from '../../../src/db/repositories/profiles';
import { recordVersions } from '../../../src/db/schema/recordVersions';
import { shiftDate } from '../../../src/domain/dates';
import { TODAY } from '../../support/builders';
import { createTestDatabase } from '../../support/createTestDatabase';

async function createSampleDatabase(name: SampleName): Promise<Database> {
  const database = await createTestDatabase();
  await loadSampleData(database, name, TODAY);
  return database;
}

async function listPreviousDayKcal(name: SampleName, dayCount: number): Promise<number[]> {
  const database = await createSampleDatabase(name);
  const range = { startDate: shiftDate(TODAY, -dayCount), endDate: shiftDate(TODAY, -1) };
  const totals = await database.read((connection) => listDailyTotals(connection, range));
  return totals.map(({ kcal }) => Math.round(kcal));
}

describe('loadSampleData', () => {
  it('leaves no record or tombstone of the previous data', async () => {
    const database = await createSampleDatabase('week1');
    await loadSampleData(database, 'fresh', TODAY);
    expect(await database.read(findProfile)).toBeNull();
    expect(await database.read((connection) => connection.$count(recordVersions))).toBe(0);
  });

  it.each(['onboarded', 'extremes'] as const)('saves a profile in %s', async (name) => {
    const database = await createSampleDatabase(name);
    expect(await database.read(findProfile)).toMatchObject({ goal: 'lose' });
  });

  it('has 21 days of 2,000 kcal in flat21', async () => {
    expect(await listPreviousDayKcal('flat21', 30)).toEqual(Array(21).fill(2000));
  });

  it('has two unlogged days and one partial day in the last three weeks of weeks12', async () => {
    const dayKcal = await listPreviousDayKcal('weeks12', 21);
    expect(dayKcal).toHaveLength(19);
    expect(dayKcal.filter((kcal) => kcal >= 800 && kcal < 1200)).toHaveLength(1);
    expect(dayKcal.filter((kcal) => kcal > 1800 && kcal < 2400)).toHaveLength(18);
  });

  it('has a breakfast, an estimate and a planned dinner today in weeks12', async () => {
    const database = await createSampleDatabase('weeks12');
    expect(await database.read((connection) => listEntriesByDate(connection, TODAY))).toMatchObject(
      [
        { meal: 'breakfast', kcal: expect.closeTo(408, 0), status: 'eaten' },
        { meal: 'lunch', kcal: expect.closeTo(740, 0), isEstimate: true },
        { meal: 'dinner', kcal: expect.closeTo(560, 0), status: 'planned' },
      ],
    );
  });

  it('has the same last seven days in week1 and weeks12', async () => {
    expect(await listPreviousDayKcal('week1', 7)).toEqual(await listPreviousDayKcal('weeks12', 7));
  });
});

describe('createFiveYearSample', () => {
  it('has 22,000 entries, 2,000 own foods and 1,800 weigh-ins', () => {
    const { diaryEntry = [], food = [], weighIn = [] } = createFiveYearSample(TODAY);
    const ownFoods = food.filter(({ source }) => source !== 'database');
    const countIds = (records: { id: string }[]) => new Set(records.map(({ id }) => id)).size;
    expect([diaryEntry, ownFoods, weighIn].map(countIds)).toEqual([22_000, 2000, 1800]);
  });
});
