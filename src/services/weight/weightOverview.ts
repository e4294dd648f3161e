import type { Connection } from '../../db/database';
import { findProfile } from '../../db/repositories/profiles';
import { listLatestWeighIns, listTrendWeighIns } from '../../db/repositories/weighIns';
import { shiftDate, type DateRange, type LocalDate } from '../../domain/dates';
import {
  findTrendAt,
  smoothWeighIns,
  TREND_WARM_UP_COUNT,
  type SmoothedWeighIn,
} from '../../domain/trend';
import {
  assessGoalProgress,
  calculateWeeklyRateKg,
  type GoalProgress,
} from '../../domain/weightGoal';

export interface WeightOverview {
  /** The requested days, shortened to begin at the first weigh-in. */
  range: DateRange;
  /** The weigh-ins in `range`, preceded by the last one before it, whose trend carries forward. */
  weighIns: SmoothedWeighIn[];
  trendKg: number;
  weeklyRateKg: number | null;
  goal: { weightKg: number; progress: GoalProgress } | null;
}

/** Covers the `dayCount` days that end `today`. Null when there is no weigh-in up to `today`. */
export async function loadWeightOverview(
  connection: Connection,
  today: LocalDate,
  dayCount: number,
): Promise<WeightOverview | null> {
  const requestedRange = { startDate: shiftDate(today, 1 - dayCount), endDate: today };
  const smoothedWeighIns = smoothWeighIns(await listTrendWeighIns(connection, requestedRange));
  const trendKg = findTrendAt(smoothedWeighIns, today)?.trendKg;
  if (trendKg === undefined) return null;

  const first = findTrendAt(smoothedWeighIns, requestedRange.startDate) ?? smoothedWeighIns[0];
  const firstDate = first?.date ?? today;
  const startDate = firstDate > requestedRange.startDate ? firstDate : requestedRange.startDate;
  const weeklyRateKg = calculateWeeklyRateKg(smoothedWeighIns, today);
  const profile = await findProfile(connection);
  const goalWeightKg = profile?.goalWeightKg;
  return {
    range: { startDate, endDate: today },
    weighIns: smoothedWeighIns.filter((weighIn) => weighIn.date >= firstDate),
    trendKg,
    weeklyRateKg,
    goal: goalWeightKg
      ? {
          weightKg: goalWeightKg,
          progress: assessGoalProgress({ ...profile, goalWeightKg, today, trendKg, weeklyRateKg }),
        }
      : null,
  };
}

/** The latest `rowCount` weigh-ins with their trend, newest first. */
export async function listWeighInHistory(
  connection: Connection,
  rowCount: number,
): Promise<SmoothedWeighIn[]> {
  const samples = await listLatestWeighIns(connection, rowCount + TREND_WARM_UP_COUNT);
  return smoothWeighIns(samples).slice(-rowCount).reverse();
}
