import { shiftDate } from '../../src/domain/dates';
import { smoothWeighIns } from '../../src/domain/trend';
import { assessGoalProgress, calculateWeeklyRateKg } from '../../src/domain/weightGoal';
import { TODAY } from '../support/builders';
import { listDatesUpTo } from '../support/coachData';

/** Loses 0.1 kg a day, with the last weigh-in `ageDays` before today. */
function createSteadyLoss(dayCount: number, ageDays = 0) {
  const dates = listDatesUpTo(shiftDate(TODAY, -ageDays), dayCount);
  return smoothWeighIns(dates.map((date, index) => ({ date, kg: 100 - index / 10 })));
}

describe('calculateWeeklyRateKg', () => {
  it.each([0, 21])('measures a steady loss whose last weigh-in is %i days old', (ageDays) => {
    expect(calculateWeeklyRateKg(createSteadyLoss(100, ageDays), TODAY)).toBeCloseTo(-0.7);
  });

  it.each([
    ['without weigh-ins', []],
    ['before the trend is a week old', createSteadyLoss(7)],
    ['when the last weigh-in is 22 days old', createSteadyLoss(100, 22)],
  ])('is null %s', (_, weighIns) => {
    expect(calculateWeeklyRateKg(weighIns, TODAY)).toBeNull();
  });
});

describe('assessGoalProgress', () => {
  it.each([
    ['lose', 78, -0.5, { status: 'projected', date: '2027-02-11' }],
    ['gain', 81, 0.25, { status: 'projected', date: '2027-02-11' }],
    ['lose', 78, 0.5, { status: 'notApproaching' }],
    ['lose', 78, 0, { status: 'notApproaching' }],
    ['lose', 60, -0.06, { status: 'notApproaching' }],
    ['lose', 78, null, { status: 'unknownRate' }],
    ['lose', 81, -0.5, { status: 'reached' }],
    ['maintain', 80.1, 0, { status: 'reached' }],
  ])('to %s from 80 to %d kg at %d kg a week is %j', (goal, goalWeightKg, rate, expected) => {
    const input = { today: TODAY, goal, goalWeightKg, trendKg: 80, weeklyRateKg: rate };
    expect(assessGoalProgress(input)).toEqual(expected);
  });
});
