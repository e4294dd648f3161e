import { daysInWeek } from 'date-fns/constants';

import { countDaysBetween, shiftDate, type LocalDate } from './dates';
import { WINDOW_DAYS } from './expenditure';
import type { Profile } from './records/profile';
import { findTrendAt, MAX_TREND_GAP_DAYS, measureTrendChange, type SmoothedWeighIn } from './trend';

const GOAL_TOLERANCE_KG = 0.2;
/** A slower rate cannot be told from water noise. */
const MIN_PROJECTED_KG_PER_WEEK = 0.05;
const MAX_PROJECTION_DAYS = 3 * 365;

export type GoalProgress =
  | { status: 'projected'; date: LocalDate }
  | { status: 'reached' | 'unknownRate' | 'notApproaching' };

/**
 * The trend's rate over the coach's window, ending at the last weigh-in so that days without one do
 * not dilute it. Null until the trend is a week old, and when the next weigh-in would restart it.
 */
export function calculateWeeklyRateKg(
  smoothedWeighIns: readonly SmoothedWeighIn[],
  today: LocalDate,
): number | null {
  const endDate = findTrendAt(smoothedWeighIns, today)?.date;
  if (!endDate || countDaysBetween(endDate, today) > MAX_TREND_GAP_DAYS) return null;
  const startDate = shiftDate(endDate, -WINDOW_DAYS);
  const change = measureTrendChange(smoothedWeighIns, { startDate, endDate });
  if (!change || countDaysBetween(change.startDate, endDate) < daysInWeek) return null;
  return (change.changeKg / change.dayCount) * daysInWeek;
}

export function assessGoalProgress(input: {
  today: LocalDate;
  goal: Profile['goal'];
  goalWeightKg: number;
  trendKg: number;
  weeklyRateKg: number | null;
}): GoalProgress {
  const { today, goal, goalWeightKg, trendKg, weeklyRateKg } = input;
  const remainingKg = goalWeightKg - trendKg;
  const hasPassed = (goal === 'lose' && remainingKg > 0) || (goal === 'gain' && remainingKg < 0);
  if (hasPassed || Math.abs(remainingKg) < GOAL_TOLERANCE_KG) return { status: 'reached' };
  if (weeklyRateKg === null) return { status: 'unknownRate' };

  const dayCount = Math.round((remainingKg / weeklyRateKg) * daysInWeek);
  const isApproaching =
    Math.abs(weeklyRateKg) >= MIN_PROJECTED_KG_PER_WEEK &&
    Math.sign(weeklyRateKg) === Math.sign(remainingKg) &&
    dayCount <= MAX_PROJECTION_DAYS;
  if (!isApproaching) return { status: 'notApproaching' };
  return { status: 'projected', date: shiftDate(today, dayCount) };
}
