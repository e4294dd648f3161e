import { formatKcal } from './formatNumbers';
import { getText } from './text';

export function isOverTarget(kcalLeft: number): boolean {
  return Math.round(kcalLeft) < 0;
}

/** "952 kcal left" or "120 kcal over". */
export function formatBalance(kcalLeft: number): string {
  const kcal = formatKcal(Math.abs(kcalLeft));
  return getText(isOverTarget(kcalLeft) ? 'balance.kcalOver' : 'balance.kcalLeft', { kcal });
}
