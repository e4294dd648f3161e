import { summarizeIntake } from '../../../src/domain/intakeSummary';
import { setDayIncomplete } from '../../../src/services/coach/dayStatus';
import { listIntakeDays } from '../../../src/services/trends/intakeDays';
import { buildEntry, buildTargetSet, TODAY } from '../../support/builders';
import { createCoachServices, listDatesUpTo } from '../../support/coachData';
import { runInTimeZone } from '../../support/runInTimeZone';
import { storeRecords } from '../../support/storedRecords';

const WEEK = { startDate: '2027-01-08', endDate: TODAY };

/** Four days of 2,100 kcal and 100 g of protein that end yesterday, plus `extraEntries`. */
async function createServicesWith(extraEntries = []) {
  const services = await createCoachServices();
  const entries = listDatesUpTo('2027-01-13', 4).map((date) =>
    buildEntry({ date, kcal: 2100, protein: 100 }),
  );
  await storeRecords(services, 'diaryEntry', [...entries, ...extraEntries]);
  return services;
}

const readDays = ({ database }, range = WEEK) =>
  database.read((connection) => listIntakeDays(connection, range));
const readSummary = async (services) => summarizeIntake(await readDays(services), TODAY);

describe('listIntakeDays', () => {
  it('gives each day the target that applied on it', async () => {
    const services = await createServicesWith();
    const targetSet = buildTargetSet({ kcal: 1800, effectiveFrom: '2027-01-12' });
    await storeRecords(services, 'targetSet', [targetSet]);
    const targets = (await readDays(services)).map((day) => day.targets.kcal);
    expect(targets).toEqual([2000, 2000, 2000, 2000, 1800, 1800, 1800]);
  });

  it('has 30 days across a daylight saving change', async () => {
    const services = await createServicesWith();
    const range = { startDate: '2026-10-10', endDate: '2026-11-08' };
    const days = await runInTimeZone('America/Los_Angeles', () => readDays(services, range));
    expect(new Set(days.map((day) => day.date)).size).toBe(30);
  });
});

describe('summarizeIntake', () => {
  it('does not average blank days as zeros', async () => {
    const { kcal } = await readSummary(await createServicesWith());
    expect(kcal).toEqual({ eaten: 2100, target: 2000, dayCount: 4 });
  });

  it('excludes a day that is marked incomplete', async () => {
    const services = await createServicesWith();
    await setDayIncomplete(services, '2027-01-13', true);
    expect((await readSummary(services)).kcal.dayCount).toBe(3);
  });

  it.each([
    [TODAY, 1599, 4],
    [TODAY, 1600, 5],
    ['2027-01-08', 500, 5],
  ])('with a fifth day on %s of %i kcal averages %i days', async (date, kcal, expectedCount) => {
    const summary = await readSummary(await createServicesWith([buildEntry({ date, kcal })]));
    expect(summary.kcal.dayCount).toBe(expectedCount);
  });

  it('keeps a day with an unknown macro out of the macro averages only', async () => {
    const quickAdd = buildEntry({ date: '2027-01-13', protein: 50, fat: null });
    expect(await readSummary(await createServicesWith([quickAdd]))).toMatchObject({
      kcal: { dayCount: 4 },
      protein: { eaten: 100, dayCount: 3 },
    });
  });
});
