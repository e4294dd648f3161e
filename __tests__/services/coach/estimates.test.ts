import { deleteRecords } from '../../../src/db/recordWrites';
import { getToday } from '../../../src/services/clock';
import { clearDayStatus, setDayIncomplete } from '../../../src/services/coach/dayStatus';
import { listWeeklyEstimates } from '../../../src/services/coach/weeklyEstimates';
import { buildEntry } from '../../support/builders';
import { createCoachServices, refreshCoach, seedFlatDays } from '../../support/coachData';
import { createSqlJsExecutor, createTestDatabase } from '../../support/createTestDatabase';
import { createTestServices } from '../../support/createTestServices';
import { storeRecords } from '../../support/storedRecords';

async function listHistoryKcal(services) {
  const history = await services.database.read((connection) =>
    listWeeklyEstimates(connection, getToday(services.clock)),
  );
  return history.map((estimate) => estimate.expenditureKcal ?? null);
}

describe('the weekly estimate', () => {
  it('is null before onboarding', async () => {
    expect(await refreshCoach(await createTestServices())).toBeNull();
  });

  it('gives the formula figure while confidence is low', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 13);
    expect(await refreshCoach(services)).toMatchObject({
      estimate: { confidence: 'low' },
      formulaKcal: expect.closeTo(2399.4, 0),
      advice: { status: 'insufficientData' },
    });
  });

  it('appears with its suggestion and history point on the day after the 14th day', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 13);
    await storeRecords(services, 'diaryEntry', [buildEntry({ kcal: 2000 })]);
    const readStates = async () => {
      const { estimate, advice } = await refreshCoach(services);
      return [estimate.confidence, advice.status, (await listHistoryKcal(services)).at(-1)];
    };

    expect(await readStates()).toEqual(['low', 'insufficientData', null]);
    services.clock.advanceDays(1);
    expect(await readStates()).toEqual(['ok', 'pending', 2000]);
  });

  it('ignores planned entries', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 21);
    const entry = buildEntry({ date: '2027-01-13', kcal: 900, status: 'planned' });
    await storeRecords(services, 'diaryEntry', [entry]);
    expect((await refreshCoach(services)).estimate.expenditureKcal).toBe(2000);
  });

  it.each([
    ['keeps its window until Sunday', 3, '2027-01-14'],
    ['moves its window on Monday', 4, '2027-01-18'],
    ['ignores a window after today when the clock is set back', -1, '2027-01-13'],
  ])('%s', async (_, dayOffset, expectedDate) => {
    const services = await createCoachServices();
    await seedFlatDays(services, 21);
    await refreshCoach(services);
    services.clock.advanceDays(dayOffset);
    expect((await refreshCoach(services)).estimate.calculatedOn).toBe(expectedDate);
  });

  it('is recalculated with its suggestion after an edit inside its window', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 21);
    await refreshCoach(services);
    services.clock.advanceDays(2);
    await storeRecords(services, 'diaryEntry', [buildEntry({ date: '2027-01-10', kcal: 2100 })]);
    expect(await refreshCoach(services)).toMatchObject({
      estimate: { calculatedOn: '2027-01-14', expenditureKcal: 2100 },
      advice: { status: 'pending', recommendation: { targets: { kcal: 1660 } }, daysLeft: 12 },
    });
  });

  it('writes nothing when nothing changed', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 21);
    await refreshCoach(services);
    const listener = jest.fn();
    services.database.subscribe(listener);
    expect((await refreshCoach(services)).isStored).toBe(true);
    expect(listener).not.toHaveBeenCalled();
  });

  it('reads no more rows with five years of data than with six months', async () => {
    async function countRowsRead(dayCount: number) {
      const executeSql = await createSqlJsExecutor();
      let rowCount = 0;
      const database = await createTestDatabase({
        executeSql: async (sql, params) => {
          const rows = await executeSql(sql, params);
          rowCount += rows.length;
          return rows;
        },
      });
      const services = await createCoachServices({ database });
      await seedFlatDays(services, dayCount);
      rowCount = 0;
      await refreshCoach(services);
      return rowCount;
    }
    expect(await countRowsRead(1826)).toBe(await countRowsRead(183));
  });
});

describe('the twelve-week history', () => {
  it('is filled by data that arrives at once', async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 35);
    expect(await listHistoryKcal(services)).toEqual([...Array(9).fill(null), 2000, 2000, 2000]);
  });

  it('is emptied, and the suggestion withdrawn, when that data is removed', async () => {
    const services = await createCoachServices();
    const { entries } = await seedFlatDays(services, 35);
    await refreshCoach(services);
    services.clock.advanceDays(7);
    await refreshCoach(services);

    const entryIds = entries.map((entry) => entry.id);
    await services.database.write((transaction) =>
      deleteRecords(transaction, 'diaryEntry', entryIds),
    );

    expect((await refreshCoach(services)).advice.status).toBe('insufficientData');
    expect(await listHistoryKcal(services)).toEqual(Array(12).fill(null));
  });

  it("keeps an earlier week's estimate whose Monday had too little data", async () => {
    const services = await createCoachServices();
    await seedFlatDays(services, 14);
    await refreshCoach(services);
    services.clock.advanceDays(28);
    expect((await listHistoryKcal(services)).at(-5)).toBe(2000);
  });
});

describe('a suspiciously low day', () => {
  const LOW_DATE = '2026-12-24';

  async function createServicesWithLowDay() {
    const services = await createCoachServices();
    await seedFlatDays(services, 20);
    await storeRecords(services, 'diaryEntry', [buildEntry({ date: LOW_DATE, kcal: 950 })]);
    return services;
  }

  it('is listed for review', async () => {
    const { lowDays } = await refreshCoach(await createServicesWithLowDay());
    expect(lowDays).toMatchObject([{ date: LOW_DATE, kcal: 950 }]);
  });

  it.each([
    [true, 2000],
    [false, 1950],
  ])('with isIncomplete %s is unlisted and gives %i kcal', async (isIncomplete, expectedKcal) => {
    const services = await createServicesWithLowDay();
    await setDayIncomplete(services, LOW_DATE, isIncomplete);
    expect(await refreshCoach(services)).toMatchObject({
      lowDays: [],
      estimate: { expenditureKcal: expectedKcal },
    });
  });

  it('is listed again when its status is cleared', async () => {
    const services = await createServicesWithLowDay();
    await setDayIncomplete(services, LOW_DATE, true);
    await clearDayStatus(services, LOW_DATE);
    expect((await refreshCoach(services)).lowDays).toHaveLength(1);
  });
});
