import { listDailyTotals, listEntriesByDate } from '../../../src/db/repositories/diaryEntries';
import { toLocalDate } from '../../../src/domain/dates';
import type { DiaryEntry } from '../../../src/domain/records/diaryEntry';
import { buildEntry } from '../../support/builders';
import { createSeededDatabase } from '../../support/createSeededDatabase';
import { runInTimeZone } from '../../support/runInTimeZone';

describe('listEntriesByDate', () => {
  it("returns only that date's entries, in order of creation", async () => {
    const database = await createSeededDatabase('diaryEntry', [
      buildEntry({ name: 'Second', createdAt: '2027-01-14T09:00:00.000Z' }),
      buildEntry({ name: 'Other day', date: '2027-01-13' }),
      buildEntry({ name: 'First', createdAt: '2027-01-14T07:00:00.000Z' }),
    ]);

    const entries = await database.read((connection) =>
      listEntriesByDate(connection, '2027-01-14'),
    );

    expect(entries.map(({ name }) => name)).toEqual(['First', 'Second']);
  });

  it('finds an entry from 3 June in Berlin on 3 June in Los Angeles', async () => {
    const instant = new Date('2027-06-03T05:00:00Z');
    const database = await runInTimeZone('Europe/Berlin', () =>
      createSeededDatabase('diaryEntry', [
        buildEntry({ date: toLocalDate(instant), createdAt: instant.toISOString() }),
      ]),
    );

    const entries = await runInTimeZone('America/Los_Angeles', () =>
      database.read((connection) => listEntriesByDate(connection, '2027-06-03')),
    );

    expect(entries).toHaveLength(1);
  });
});

describe('listDailyTotals', () => {
  async function calculateTotals(entries: DiaryEntry[]) {
    const database = await createSeededDatabase('diaryEntry', entries);
    const range = { startDate: '2027-01-10', endDate: '2027-01-14' };
    return database.read((connection) => listDailyTotals(connection, range));
  }

  it('sums eaten entries and omits planned ones', async () => {
    const totals = await calculateTotals([
      buildEntry(),
      buildEntry(),
      buildEntry({ status: 'planned' }),
    ]);

    expect(totals).toEqual([{ date: '2027-01-14', kcal: 400, protein: 20, carbs: 44, fat: 16 }]);
  });

  it('includes both ends of the range, oldest first', async () => {
    const dates = ['2027-01-15', '2027-01-14', '2027-01-10', '2027-01-09'];

    const totals = await calculateTotals(dates.map((date) => buildEntry({ date })));

    expect(totals.map(({ date }) => date)).toEqual(['2027-01-10', '2027-01-14']);
  });

  it('returns null for a macro that one entry lacks', async () => {
    const totals = await calculateTotals([buildEntry(), buildEntry({ protein: null })]);

    expect(totals).toMatchObject([{ kcal: 400, protein: null, carbs: 44 }]);
  });
});
