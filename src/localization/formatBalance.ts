import { formatKcal } from './formatNumbers';
import { getText } from './text';

/** Subtracts the rounded figures, so the result agrees with the two that the screen shows. */
export function formatBalanceParts(targetKcal: number, eatenKcal: number) {
  const kcalLeft = Math.round(targetKcal) - Math.round(eatenKcal);
  return {
    kcal: formatKcal(Math.abs(kcalLeft)),
    direction: getText(kcalLeft < 0 ? 'balance.over' : 'balance.left'),
  };
}

/** "952 kcal left" or "120 kcal over". */
export function formatBalance(targetKcal: number, eatenKcal: number): string {
  return getText('balance.kcal', formatBalanceParts(targetKcal, eatenKcal));
}
