import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { listDates, type DateRange, type LocalDate } from '../../domain/dates';
import { formatDate } from '../../localization/formatDates';
import { formatFixed } from '../../localization/formatNumbers';

export interface ChartScales {
  /** From the index of a data point. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

export interface ValueAxis {
  domain: [min: number, max: number];
  ticks: { value: number; label: string }[];
}

/** A label of the horizontal axis, at the data point with `index`. */
export interface IndexLabel {
  index: number;
  label: string;
  /** `start` and `end` keep a long label inside the chart at its edges. */
  align?: 'start' | 'end';
}

interface Day {
  date: LocalDate;
  index: number;
}

const TICK_COUNT = 4;
const MAX_TICK_COUNT = 6;
/** Rounding the domain in finer steps than the ticks keeps the data filling the chart. */
const DOMAIN_STEP_COUNT = 10;
const MAX_DAY_LABEL_COUNT = 4;
const MAX_MONTH_LABEL_COUNT = 6;
/** A centred label within this share of the axis from its start would leave the chart. */
const EDGE_SHARE = 0.03;
const MIN_DAYS_FOR_MONTH_LABELS = 60;
const MIN_LABELLED_MONTH_DAYS = 10;

/** Keeps at most `maxCount` evenly spaced items, including the last. */
function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => (items.length - 1 - index) % step === 0);
}

/** Spans at least `minSpan`, so that noise does not fill the chart. `values` must not be empty. */
export function createValueAxis(
  values: readonly number[],
  minSpan: number,
  maxTickCount = MAX_TICK_COUNT,
): ValueAxis {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const scale = scaleLinear([min - padding, max + padding], [0, 1]).nice(DOMAIN_STEP_COUNT);
  const tickValues = sampleEvenly(scale.ticks(TICK_COUNT), maxTickCount);
  const fractionDigits = tickValues.every(Number.isInteger) ? 0 : 1;
  return {
    domain: [scale.invert(0), scale.invert(1)],
    ticks: tickValues.map((value) => ({ value, label: formatFixed(value, fractionDigits) })),
  };
}

/** The middle of the visible days of each month that has enough of them. */
function listMonthCenters(days: readonly Day[]): Day[] {
  const months = [...new Set(days.map(({ date }) => date.slice(0, 'yyyy-mm'.length)))];
  return months.flatMap((month) => {
    const monthDays = days.filter(({ date }) => date.startsWith(month));
    if (monthDays.length < MIN_LABELLED_MONTH_DAYS) return [];
    return monthDays[Math.floor(monthDays.length / 2)] ?? [];
  });
}

/** Labels a chart that has one data point for each date of `range`. */
export function createDateLabels(range: DateRange): IndexLabel[] {
  const days = listDates(range).map((date, index) => ({ date, index }));
  const hasMonthLabels = days.length >= MIN_DAYS_FOR_MONTH_LABELS;
  const labelledDays = hasMonthLabels
    ? sampleEvenly(listMonthCenters(days), MAX_MONTH_LABEL_COUNT)
    : sampleEvenly(days, MAX_DAY_LABEL_COUNT);
  return labelledDays.map(({ date, index }) => ({
    index,
    label: formatDate(date, hasMonthLabels ? 'month' : 'dayMonth'),
    align: index < (days.length - 1) * EDGE_SHARE ? 'start' : undefined,
  }));
}
