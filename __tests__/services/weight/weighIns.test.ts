import { smoothWeighIns } from '../../../src/domain/trend';
import { findTrendKg } from '../../../src/services/weight/trendWeight';
import { deleteWeighIn, saveWeighIn, setGoalWeight } from '../../../src/services/weight/weighIns';
import {
  listWeighInHistory,
  loadWeightOverview,
} from '../../../src/services/weight/weightOverview';
import { buildWeighIn, TODAY } from '../../support/builders';
import { createCoachServices, listDatesUpTo } from '../../support/coachData';
import { storeRecords } from '../../support/storedRecords';

const YESTERDAY = '2027-01-13';

async function createServicesWith(kgByDate: Record<string, number>) {
  const services = await createCoachServices();
  const weighIns = Object.entries(kgByDate).map(([date, kg]) => buildWeighIn({ date, kg }));
  await storeRecords(services, 'weighIn', weighIns);
  return services;
}

async function readKgByDate({ database }) {
  const history = await database.read((connection) => listWeighInHistory(connection, 10));
  return Object.fromEntries(history.map(({ date, kg }) => [date, kg]));
}

const readOverview = ({ database }, dayCount = 30) =>
  database.read((connection) => loadWeightOverview(connection, TODAY, dayCount));

describe('saveWeighIn', () => {
  it('replaces the weigh-in of the same date', async () => {
    const services = await createServicesWith({ [TODAY]: 80 });
    await saveWeighIn(services, { date: TODAY, kg: 81 });
    expect(await readKgByDate(services)).toEqual({ [TODAY]: 81 });
  });

  it('moves a weigh-in to another date', async () => {
    const services = await createServicesWith({ [TODAY]: 80 });
    await saveWeighIn(services, { date: YESTERDAY, kg: 80, previousDate: TODAY });
    expect(await readKgByDate(services)).toEqual({ [YESTERDAY]: 80 });
  });

  it.each([
    ['the earlier trend', YESTERDAY, TODAY],
    ['the next weigh-in, when none is earlier', TODAY, YESTERDAY],
  ])('saves nothing for a weight that is far from %s', async (_, existingDate, date) => {
    const services = await createServicesWith({ [existingDate]: 85 });
    const result = await saveWeighIn(services, { date, kg: 58 });
    expect(result).toEqual({ status: 'farFromTrend', trendKg: 85 });
    expect(await readKgByDate(services)).toEqual({ [existingDate]: 85 });
  });

  it('saves a confirmed weight that is far from the trend', async () => {
    const services = await createServicesWith({ [YESTERDAY]: 85 });
    await saveWeighIn(services, { date: TODAY, kg: 58, isConfirmed: true });
    expect(await readKgByDate(services)).toMatchObject({ [TODAY]: 58 });
  });

  it('does not compare a correction with the weight that it replaces', async () => {
    const services = await createServicesWith({ [TODAY]: 58 });
    expect(await saveWeighIn(services, { date: TODAY, kg: 85 })).toEqual({ status: 'saved' });
  });

  it.each([19.9, 400.1])('rejects %d kg', async (kg) => {
    await expect(saveWeighIn(await createServicesWith({}), { date: TODAY, kg })).rejects.toThrow();
  });
});

describe('deleteWeighIn', () => {
  it('deletes the weigh-in until the deletion is undone', async () => {
    const services = await createServicesWith({ [TODAY]: 80 });
    const undoDeletion = await deleteWeighIn(services, TODAY);
    expect(await readKgByDate(services)).toEqual({});
    await undoDeletion();
    expect(await readKgByDate(services)).toEqual({ [TODAY]: 80 });
  });
});

describe('loadWeightOverview', () => {
  it('is null without weigh-ins', async () => {
    expect(await readOverview(await createServicesWith({}))).toBeNull();
  });

  it('starts its range at the first weigh-in', async () => {
    const { range } = await readOverview(await createServicesWith({ [YESTERDAY]: 80 }));
    expect(range).toEqual({ startDate: YESTERDAY, endDate: TODAY });
  });

  it('carries forward a trend from before its range', async () => {
    expect(await readOverview(await createServicesWith({ '2026-06-01': 80 }))).toMatchObject({
      range: { startDate: '2026-12-16' },
      trendKg: 80,
      weeklyRateKg: null,
    });
  });

  it('includes the goal weight', async () => {
    const services = await createServicesWith({ [TODAY]: 80 });
    await setGoalWeight(services, 75);
    const { goal } = await readOverview(services);
    expect(goal).toEqual({ weightKg: 75, progress: { status: 'unknownRate' } });
  });
});

describe('the bounded reads of 1,800 weigh-ins', () => {
  it('agree with the trend of all weigh-ins to within a gram', async () => {
    const weighIns = listDatesUpTo(TODAY, 1800).map((date, index) =>
      buildWeighIn({ date, kg: 80 + 5 * Math.sin(index / 40) + (index % 3) }),
    );
    const services = await createCoachServices();
    await storeRecords(services, 'weighIn', weighIns);
    const trend = smoothWeighIns(weighIns);
    const { read } = services.database;

    const history = await read((connection) => listWeighInHistory(connection, 30));
    const trendKg = await read((connection) => findTrendKg(connection, TODAY));

    expect(trendKg).toBeCloseTo(trend.at(-1).trendKg, 3);
    expect((await readOverview(services)).trendKg).toBeCloseTo(trend.at(-1).trendKg, 3);
    expect(history.at(-1).trendKg).toBeCloseTo(trend.at(-30).trendKg, 3);
  });
});
