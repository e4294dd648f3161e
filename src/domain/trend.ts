import { countDaysBetween, listDates, type DateRange, type LocalDate } from './dates';

export const TREND_SMOOTHING_FACTOR = 0.1;
export const MAX_TREND_GAP_DAYS = 21;

/**
 * Weigh-ins further back than this many have a combined weight of 0.9^100 (under 0.003 %) in the
 * trend, so a reader may omit them.
 */
export const TREND_WARM_UP_COUNT = 100;

/** A shorter divisor would magnify one noisy weigh-in. */
const MIN_RATE_DIVISOR_DAYS = 14;
const MAX_DEVIATION_FROM_TREND = 0.05;

export interface WeightSample {
  date: LocalDate;
  kg: number;
}

export interface SmoothedWeighIn extends WeightSample {
  trendKg: number;
  /** The position since the trend last started; 0 marks a start. */
  trendIndex: number;
}

export interface TrendPoint {
  date: LocalDate;
  trendKg: number;
}

export interface TrendChange {
  /** The start of the measured range, or the trend's start if that is later. */
  startDate: LocalDate;
  startKg: number;
  endKg: number;
  changeKg: number;
  /** The divisor that turns `changeKg` into a daily rate. */
  dayCount: number;
  /** The trend's weigh-ins up to and including the start of the measured range. */
  priorWeighInCount: number;
}

/**
 * Returns the exponential moving average at each weigh-in, oldest first. It restarts after a gap of
 * more than `MAX_TREND_GAP_DAYS`, where its catch-up would read as a recent change in weight.
 * `weighIns` may be in any order; of two with the same date, the later item wins.
 */
export function smoothWeighIns(weighIns: readonly WeightSample[]): SmoothedWeighIn[] {
  const kgByDate = new Map(weighIns.map(({ date, kg }) => [date, kg]));
  const smoothedWeighIns: SmoothedWeighIn[] = [];
  for (const [date, kg] of [...kgByDate].sort(([left], [right]) => (left < right ? -1 : 1))) {
    const previous = smoothedWeighIns.at(-1);
    if (previous && countDaysBetween(previous.date, date) <= MAX_TREND_GAP_DAYS) {
      const trendKg = previous.trendKg + TREND_SMOOTHING_FACTOR * (kg - previous.trendKg);
      smoothedWeighIns.push({ date, kg, trendKg, trendIndex: previous.trendIndex + 1 });
    } else {
      smoothedWeighIns.push({ date, kg, trendKg: kg, trendIndex: 0 });
    }
  }
  return smoothedWeighIns;
}

/** The last weigh-in on or before `date`, whose trend carries forward to `date`. */
export function findTrendAt(
  smoothedWeighIns: readonly SmoothedWeighIn[],
  date: LocalDate,
): SmoothedWeighIn | null {
  return smoothedWeighIns.findLast((weighIn) => weighIn.date <= date) ?? null;
}

/** One point a day for the dates of `range` on which the trend exists. */
export function listTrendPoints(
  smoothedWeighIns: readonly SmoothedWeighIn[],
  range: DateRange,
): TrendPoint[] {
  const trendKgByDate = new Map(smoothedWeighIns.map(({ date, trendKg }) => [date, trendKg]));
  let trendKg = findTrendAt(smoothedWeighIns, range.startDate)?.trendKg;
  return listDates(range).flatMap((date) => {
    trendKg = trendKgByDate.get(date) ?? trendKg;
    return trendKg === undefined ? [] : { date, trendKg };
  });
}

/** Null when there is no weigh-in on or before the end of `range`. */
export function measureTrendChange(
  smoothedWeighIns: readonly SmoothedWeighIn[],
  range: DateRange,
): TrendChange | null {
  const end = findTrendAt(smoothedWeighIns, range.endDate);
  const trendStart = smoothedWeighIns.findLast(
    ({ date, trendIndex }) => trendIndex === 0 && date <= range.endDate,
  );
  if (!end || !trendStart) return null;

  const hasStartedLater = trendStart.date > range.startDate;
  const startDate = hasStartedLater ? trendStart.date : range.startDate;
  const start = findTrendAt(smoothedWeighIns, startDate) ?? trendStart;
  return {
    startDate,
    startKg: start.trendKg,
    endKg: end.trendKg,
    changeKg: end.trendKg - start.trendKg,
    dayCount: Math.max(countDaysBetween(startDate, range.endDate), MIN_RATE_DIVISOR_DAYS),
    priorWeighInCount: hasStartedLater ? 0 : start.trendIndex + 1,
  };
}

export function isFarFromTrend(kg: number, trendKg: number): boolean {
  return Math.abs(kg - trendKg) > trendKg * MAX_DEVIATION_FROM_TREND;
}
