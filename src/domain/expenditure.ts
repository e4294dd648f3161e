import { shiftDate, type DateRange, type LocalDate } from './dates';
import { calculateMean, calculateMedian } from './statistics';
import {
  measureTrendChange,
  smoothWeighIns,
  TREND_SMOOTHING_FACTOR,
  type SmoothedWeighIn,
  type TrendChange,
  type WeightSample,
} from './trend';

export const KCAL_PER_KG = 7700;
export const WINDOW_DAYS = 21;
export const MIN_COMPLETE_DAY_COUNT = 14;
export const MIN_WEIGH_IN_COUNT = 6;
export const MIN_COMPLETE_DAY_KCAL = 800;

const LOW_DAY_SHARE_OF_MEDIAN = 0.6;
const MAX_DEVIATION_FROM_FORMULA = 0.5;

/** The margin for water noise, and the additional margin of a new trend, which still lags. */
const NOISE_MARGIN_KCAL = 130;
const LAG_MARGIN_KCAL = 420;

/** The eaten total of one day. */
export interface DailyIntake {
  date: LocalDate;
  kcal: number;
  isIncomplete: boolean;
}

interface EstimateCoverage {
  calculatedOn: LocalDate;
  completeDates: LocalDate[];
  weighInDates: LocalDate[];
}

export interface ConfidentEstimate extends EstimateCoverage {
  confidence: 'ok';
  expenditureKcal: number;
  lowerKcal: number;
  upperKcal: number;
  averageIntakeKcal: number;
  trendChange: TrendChange;
}

export type ExpenditureEstimate = ConfidentEstimate | (EstimateCoverage & { confidence: 'low' });

/** Ends the day before `date`, whose intake is still being logged. */
export function getIntakeWindow(date: LocalDate): DateRange {
  return { startDate: shiftDate(date, -WINDOW_DAYS), endDate: shiftDate(date, -1) };
}

/** One day later than the intake window: a weigh-in reflects the previous day's intake. */
export function getWeighInWindow(date: LocalDate): DateRange {
  return { startDate: shiftDate(date, 1 - WINDOW_DAYS), endDate: date };
}

function filterByRange<Item extends { date: LocalDate }>(items: readonly Item[], range: DateRange) {
  return items.filter(({ date }) => date >= range.startDate && date <= range.endDate);
}

export function isCompleteDay({ kcal, isIncomplete }: DailyIntake): boolean {
  return kcal >= MIN_COMPLETE_DAY_KCAL && !isIncomplete;
}

/** `estimateExpenditure` for callers that estimate several dates from the same weigh-ins. */
export function estimateFromTrend(
  date: LocalDate,
  smoothedWeighIns: readonly SmoothedWeighIn[],
  dailyIntakes: readonly DailyIntake[],
): ExpenditureEstimate {
  const intakeWindow = getIntakeWindow(date);
  const completeDays = filterByRange(dailyIntakes, intakeWindow).filter(isCompleteDay);
  const windowWeighIns = filterByRange(smoothedWeighIns, getWeighInWindow(date));
  const coverage = {
    calculatedOn: date,
    completeDates: completeDays.map((day) => day.date),
    weighInDates: windowWeighIns.map((weighIn) => weighIn.date),
  };

  const averageIntakeKcal = calculateMean(completeDays.map((day) => day.kcal));
  const trendChange = measureTrendChange(smoothedWeighIns, { ...intakeWindow, endDate: date });
  const hasEnoughData =
    completeDays.length >= MIN_COMPLETE_DAY_COUNT && windowWeighIns.length >= MIN_WEIGH_IN_COUNT;
  if (!hasEnoughData || averageIntakeKcal === null || !trendChange) {
    return { ...coverage, confidence: 'low' };
  }

  const expenditureKcal = averageIntakeKcal - calculateEnergyBalance(trendChange);
  const remainingLag = (1 - TREND_SMOOTHING_FACTOR) ** trendChange.priorWeighInCount;
  const marginKcal = NOISE_MARGIN_KCAL + LAG_MARGIN_KCAL * remainingLag;
  return {
    ...coverage,
    confidence: 'ok',
    expenditureKcal,
    lowerKcal: expenditureKcal - marginKcal,
    upperKcal: expenditureKcal + marginKcal,
    averageIntakeKcal,
    trendChange,
  };
}

/** Estimates kcal a day as of `date`. Data outside that date's windows may be included. */
export function estimateExpenditure(input: {
  date: LocalDate;
  weighIns: readonly WeightSample[];
  dailyIntakes: readonly DailyIntake[];
}): ExpenditureEstimate {
  return estimateFromTrend(input.date, smoothWeighIns(input.weighIns), input.dailyIntakes);
}

/** The kcal a day that `trendChange` stored; negative for a loss. */
export function calculateEnergyBalance({ changeKg, dayCount }: TrendChange): number {
  return (changeKg * KCAL_PER_KG) / dayCount;
}

/** A deviation this large is more likely a typo or unlogged food than a real expenditure. */
export function isImplausibleEstimate(estimate: ExpenditureEstimate, formulaKcal: number): boolean {
  if (estimate.confidence !== 'ok') return false;
  return (
    Math.abs(estimate.expenditureKcal - formulaKcal) > formulaKcal * MAX_DEVIATION_FROM_FORMULA
  );
}

/** The days that count towards the estimate of `date` although they may be partly logged. */
export function listLowDays<Day extends DailyIntake>(
  date: LocalDate,
  dailyIntakes: readonly Day[],
): Day[] {
  const completeDays = filterByRange(dailyIntakes, getIntakeWindow(date)).filter(isCompleteDay);
  const medianKcal = calculateMedian(completeDays.map((day) => day.kcal)) ?? 0;
  return completeDays.filter((day) => day.kcal < medianKcal * LOW_DAY_SHARE_OF_MEDIAN);
}
