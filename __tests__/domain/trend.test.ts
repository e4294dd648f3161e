import fc from 'fast-check';

import { shiftDate } from '../../src/domain/dates';
import {
  isFarFromTrend,
  listTrendPoints,
  smoothWeighIns,
  TREND_WARM_UP_COUNT,
} from '../../src/domain/trend';
import { runInTimeZone } from '../support/runInTimeZone';

const START_DATE = '2027-01-01';
const createSample = (dayIndex: number, kg: number) => ({
  date: shiftDate(START_DATE, dayIndex),
  kg,
});
const createDailySamples = (weights: number[]) =>
  weights.map((kg, dayIndex) => createSample(dayIndex, kg));

function calculateTrend(samples, endDate, startDate = START_DATE) {
  return listTrendPoints(smoothWeighIns(samples), { startDate, endDate });
}

describe('the daily trend', () => {
  it('starts at the first weigh-in and moves a tenth of the way to each later one', () => {
    const trend = calculateTrend(createDailySamples([80, 81, 79]), '2027-01-03');
    expect(trend.map((point) => point.trendKg)).toEqual([
      80,
      expect.closeTo(80.1),
      expect.closeTo(79.99),
    ]);
  });

  it('carries the trend forward on days without a weigh-in', () => {
    expect(calculateTrend([createSample(0, 80), createSample(2, 90)], '2027-01-04')).toEqual([
      { date: '2027-01-01', trendKg: 80 },
      { date: '2027-01-02', trendKg: 80 },
      { date: '2027-01-03', trendKg: 81 },
      { date: '2027-01-04', trendKg: 81 },
    ]);
  });

  it.each([
    [21, 81],
    [22, 90],
  ])(
    'after a gap of %i days, a weigh-in of 90 kg gives a trend of %i kg',
    (gapDays, expectedKg) => {
      const later = createSample(gapDays, 90);
      const trend = calculateTrend([createSample(0, 80), later], later.date);
      expect(trend.slice(-2).map((point) => point.trendKg)).toEqual([80, expectedKg]);
    },
  );

  it('accepts weigh-ins in any order', () => {
    const samples = createDailySamples([80, 81, 79]);
    expect(calculateTrend([...samples].reverse(), '2027-01-05')).toEqual(
      calculateTrend(samples, '2027-01-05'),
    );
  });

  it('uses the later of two weigh-ins with the same date', () => {
    expect(calculateTrend([createSample(0, 80), createSample(0, 70)], START_DATE)).toEqual([
      { date: START_DATE, trendKg: 70 },
    ]);
  });

  it.each([
    ['there is no weigh-in', []],
    ['every weigh-in is after endDate', [createSample(5, 80)]],
  ])('is empty when %s', (_, samples) => {
    expect(calculateTrend(samples, START_DATE)).toEqual([]);
  });

  it('has 30 points for 30 days that span a daylight saving change', async () => {
    const trend = await runInTimeZone('Europe/Berlin', () =>
      calculateTrend([{ date: '2027-03-12', kg: 80 }], '2027-04-10', '2027-03-12'),
    );
    expect(new Set(trend.map((point) => point.date)).size).toBe(30);
  });
});

describe('smoothWeighIns', () => {
  const arbitraryKg = fc.double({ min: 60, max: 100, noNaN: true });
  const calculatePathLength = (values: number[]) =>
    values.slice(1).reduce((sum, value, index) => sum + Math.abs(value - values[index]), 0);

  it('never moves further in total than the weigh-ins', () => {
    const property = fc.property(fc.array(arbitraryKg, { minLength: 2 }), (weights) => {
      const trend = smoothWeighIns(createDailySamples(weights)).map((point) => point.trendKg);
      expect(calculatePathLength(trend)).toBeLessThanOrEqual(calculatePathLength(weights) + 1e-9);
    });
    fc.assert(property, { seed: 1 });
  });

  it('changes by under 2 g when weigh-ins before the warm-up are omitted', () => {
    const arbitraryWeights = fc.array(arbitraryKg, { minLength: 150, maxLength: 200 });
    const property = fc.property(arbitraryWeights, (weights) => {
      const samples = createDailySamples(weights);
      const fullKg = smoothWeighIns(samples).at(-1).trendKg;
      const boundedKg = smoothWeighIns(samples.slice(-TREND_WARM_UP_COUNT)).at(-1).trendKg;
      expect(Math.abs(fullKg - boundedKg)).toBeLessThan(0.002);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('isFarFromTrend', () => {
  it.each([
    [75.9, true],
    [76, false],
    [84, false],
    [84.1, true],
  ])('for %d kg against a trend of 80 kg is %s', (kg, expected) => {
    expect(isFarFromTrend(kg, 80)).toBe(expected);
  });
});
