import type { ConfidentEstimate } from '../domain/expenditure';
import { formatNumber } from './formatNumbers';
import { getText } from './text';

/** Rounds to 10 kcal, since an estimate is never more precise. Shows a dash for null. */
export function formatEstimate(kcal: number | null): string {
  if (kcal === null) return getText('nutrients.unknown');
  return formatNumber(Math.round(kcal / 10) * 10);
}

export function formatLikelyRange({ lowerKcal, upperKcal }: ConfidentEstimate) {
  return { lower: formatEstimate(lowerKcal), upper: formatEstimate(upperKcal) };
}
