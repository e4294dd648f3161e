import { shiftDate } from '../../src/domain/dates';
import { estimateExpenditure, listLowDays } from '../../src/domain/expenditure';
import { listDatesUpTo } from '../support/coachData';

const DATE = '2027-01-14';

const createIntake = (dayOffset: number, kcal: number, isIncomplete = false) => ({
  date: shiftDate(DATE, dayOffset),
  kcal,
  isIncomplete,
});
const createIntakes = (dayCount: number) =>
  Array.from({ length: dayCount }, (_, index) => createIntake(-1 - index, 2000));
const createWeighIns = (dayCount: number, endDate = DATE) =>
  listDatesUpTo(endDate, dayCount).map((date) => ({ date, kg: 80 }));

function runEstimate({ weighIns = createWeighIns(22), dailyIntakes = createIntakes(21) }) {
  return estimateExpenditure({ date: DATE, weighIns, dailyIntakes });
}

/** The last weigh-in lowers the trend by 0.21 kg, which is 1,617 kcal. */
const createFallingWeighIns = (dayCount: number) => [
  ...createWeighIns(dayCount),
  { date: DATE, kg: 77.9 },
];

describe('estimateExpenditure', () => {
  it('equals the average intake when the trend is flat', () => {
    expect(runEstimate({})).toMatchObject({ confidence: 'ok', expenditureKcal: 2000 });
  });

  it.each([
    ['21 days for a trend that is older than the window', 40, 21],
    ['the days since a later start', 18, 17],
    ['14 days when the trend is younger than that', 7, 14],
  ])('spreads the trend change over %s', (_, weighInCount, expectedDayCount) => {
    const estimate = runEstimate({ weighIns: createFallingWeighIns(weighInCount) });
    expect(estimate.expenditureKcal).toBeCloseTo(2000 + 1617 / expectedDayCount);
  });

  it.each([
    [13, 6, 'low'],
    [14, 5, 'low'],
    [14, 6, 'ok'],
  ])('with %i complete days and %i weigh-ins has %s confidence', (days, weighIns, expected) => {
    const input = { weighIns: createWeighIns(weighIns), dailyIntakes: createIntakes(days) };
    expect(runEstimate(input).confidence).toBe(expected);
  });

  it.each([
    ['799 kcal', createIntake(-15, 799), false],
    ['800 kcal', createIntake(-15, 800), true],
    ['an incomplete mark', createIntake(-15, 1500, true), false],
    ['the date of the estimate', createIntake(0, 1500), false],
    ['a date 21 days earlier', createIntake(-21, 1500), true],
    ['a date 22 days earlier', createIntake(-22, 1500), false],
  ])('decides whether to average a day with %s', (_, intake, isCounted) => {
    const estimate = runEstimate({ dailyIntakes: [...createIntakes(14), intake] });
    expect(estimate.expenditureKcal).toBeCloseTo(isCounted ? (28000 + intake.kcal) / 15 : 2000);
  });

  it.each([
    [-21, 'low'],
    [-20, 'ok'],
    [1, 'low'],
  ])('with a sixth weigh-in at day offset %i has %s confidence', (dayOffset, expected) => {
    const weighIns = [...createWeighIns(5), { date: shiftDate(DATE, dayOffset), kg: 80 }];
    expect(runEstimate({ weighIns }).confidence).toBe(expected);
  });

  it('does not read weight gained during a long break as recent gain', () => {
    const weighIns = [
      ...createWeighIns(30, shiftDate(DATE, -105)),
      ...createWeighIns(15).map(({ date }) => ({ date, kg: 84 })),
    ];
    expect(runEstimate({ weighIns }).expenditureKcal).toBeCloseTo(2000);
  });

  it.each([
    [0, 550],
    [1, 508],
    [100, 130],
  ])('with %i weigh-ins up to the window start has a margin of %i kcal', (priorCount, margin) => {
    const estimate = runEstimate({ weighIns: createWeighIns(21 + priorCount) });
    expect(estimate.lowerKcal).toBeCloseTo(2000 - margin, 1);
    expect(estimate.upperKcal).toBeCloseTo(2000 + margin, 1);
  });
});

describe('listLowDays', () => {
  it.each([
    ['lists a day under 60 % of the median', createIntake(-15, 1199), 1],
    ['omits a day at 60 % of the median', createIntake(-15, 1200), 0],
    ['omits a day that is already excluded by its kcal', createIntake(-15, 700), 0],
    ['omits a day that is marked incomplete', createIntake(-15, 900, true), 0],
  ])('%s', (_, intake, expectedCount) => {
    expect(listLowDays(DATE, [...createIntakes(14), intake])).toHaveLength(expectedCount);
  });
});
