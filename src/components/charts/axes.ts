import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { listDates, parseLocalDate, type DateRange } from '../../domain/dates';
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

const TICK_COUNT = 3;
const MAX_DAY_LABEL_COUNT = 4;
const MAX_MONTH_LABEL_COUNT = 6;
const MIN_DAYS_FOR_MONTH_LABELS = 60;
const MID_MONTH_DAY = 15;

/** Spans at least `minSpan`, so that noise does not fill the chart. `values` must not be empty. */
export function createValueAxis(values: readonly number[], minSpan: number): ValueAxis {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const scale = scaleLinear([min - padding, max + padding], [0, 1]).nice(TICK_COUNT);
  const tickValues = scale.ticks(TICK_COUNT);
  const fractionDigits = tickValues.every(Number.isInteger) ? 0 : 1;
  return {
    domain: [scale.invert(0), scale.invert(1)],
    ticks: tickValues.map((value) => ({ value, label: formatFixed(value, fractionDigits) })),
  };
}

/** Keeps at most `maxCount` evenly spaced items, including the last. */
function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => (items.length - 1 - index) % step === 0);
}

/** Labels a chart that has one data point for each date of `range`. */
export function createDateLabels(range: DateRange): IndexLabel[] {
  const days = listDates(range).map((date, index) => ({ date, index }));
  const hasMonthLabels = days.length >= MIN_DAYS_FOR_MONTH_LABELS;
  const labelledDays = hasMonthLabels
    ? sampleEvenly(
        days.filter(({ date }) => parseLocalDate(date).getDate() === MID_MONTH_DAY),
        MAX_MONTH_LABEL_COUNT,
      )
    : sampleEvenly(days, MAX_DAY_LABEL_COUNT);
  return labelledDays.map(({ date, index }) => ({
    index,
    label: formatDate(date, hasMonthLabels ? 'month' : 'dayMonth'),
    align: index === 0 && days.length > 1 ? 'start' : undefined,
  }));
}
