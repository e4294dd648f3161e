import { daysInWeek } from 'date-fns/constants';

import type { Connection } from '../../db/database';
import { listEstimateDates } from '../../db/repositories/coach';
import { listDayStatuses } from '../../db/repositories/dayStatuses';
import { listDailyTotals } from '../../db/repositories/diaryEntries';
import { listTrendWeighIns } from '../../db/repositories/weighIns';
import { getWeekStart, shiftDate, type LocalDate } from '../../domain/dates';
import {
  estimateFromTrend,
  getIntakeWindow,
  type DailyIntake,
  type ExpenditureEstimate,
} from '../../domain/expenditure';
import { smoothWeighIns, type SmoothedWeighIn } from '../../domain/trend';

interface ReviewableIntake extends DailyIntake {
  /** True once the user has said whether the day is complete. */
  isReviewed: boolean;
}

/** What the estimates of all weeks from one week start to `today` depend on. */
export interface EstimateInputs {
  today: LocalDate;
  estimateDates: ReadonlyMap<LocalDate, LocalDate>;
  smoothedWeighIns: SmoothedWeighIn[];
  dailyIntakes: ReviewableIntake[];
}

export async function loadEstimateInputs(
  connection: Connection,
  firstWeekStart: LocalDate,
  today: LocalDate,
): Promise<EstimateInputs> {
  const range = { startDate: getIntakeWindow(firstWeekStart).startDate, endDate: today };
  const statuses = await listDayStatuses(connection, range);
  const statusByDate = new Map(statuses.map((status) => [status.date, status]));
  const dailyTotals = await listDailyTotals(connection, range);
  return {
    today,
    estimateDates: await listEstimateDates(connection, range),
    smoothedWeighIns: smoothWeighIns(await listTrendWeighIns(connection, range)),
    dailyIntakes: dailyTotals.map(({ date, kcal }) => ({
      date,
      kcal,
      isIncomplete: statusByDate.get(date)?.isIncomplete ?? false,
      isReviewed: statusByDate.has(date),
    })),
  };
}

/**
 * Uses the week's fixed window while that has enough data. Otherwise the current week is estimated
 * as of today and an earlier week as of its Monday.
 */
export function estimateWeek(inputs: EstimateInputs, weekStart: LocalDate): ExpenditureEstimate {
  const { today, estimateDates, smoothedWeighIns, dailyIntakes } = inputs;
  const fixedDate = estimateDates.get(weekStart);
  // `fixedDate` is after today when the clock was set back.
  if (fixedDate && fixedDate <= today) {
    const estimate = estimateFromTrend(fixedDate, smoothedWeighIns, dailyIntakes);
    if (estimate.confidence === 'ok') return estimate;
  }
  const date = weekStart === getWeekStart(today) ? today : weekStart;
  return estimateFromTrend(date, smoothedWeighIns, dailyIntakes);
}

const HISTORY_WEEK_COUNT = 12;

/** One estimate a week, oldest first, ending with the current week. */
export async function listWeeklyEstimates(
  connection: Connection,
  today: LocalDate,
): Promise<ExpenditureEstimate[]> {
  const firstWeekStart = shiftDate(getWeekStart(today), (1 - HISTORY_WEEK_COUNT) * daysInWeek);
  const inputs = await loadEstimateInputs(connection, firstWeekStart, today);
  return Array.from({ length: HISTORY_WEEK_COUNT }, (_, weekIndex) =>
    estimateWeek(inputs, shiftDate(firstWeekStart, weekIndex * daysInWeek)),
  );
}
