import type { LocalDate } from './dates';
import { MACROS, type Macro } from './nutrition';
import type { Targets } from './records/targetSet';
import { calculateMean } from './statistics';
import { getTargetGrams } from './targets';

/** Today is still being logged, and would lower the average until it is near its target. */
export const MIN_TODAY_PCT_OF_TARGET = 80;

export interface IntakeDay {
  date: LocalDate;
  /** Null on a blank day. A macro is null when an entry lacks it. */
  eaten: ({ kcal: number } & Record<Macro, number | null>) | null;
  targets: Targets;
  isIncomplete: boolean;
}

/** The mean intake, and the mean target of the same days. */
export interface IntakeAverage {
  eaten: number;
  target: number;
  dayCount: number;
}

/** An average is null when no day has a value for it. */
export type IntakeSummary = Record<'kcal' | Macro, IntakeAverage | null>;

export function isAveragedDay(day: IntakeDay, today: LocalDate): boolean {
  if (!day.eaten || day.isIncomplete) return false;
  return day.date !== today || day.eaten.kcal >= (day.targets.kcal * MIN_TODAY_PCT_OF_TARGET) / 100;
}

function calculateAverage(days: readonly IntakeDay[], key: 'kcal' | Macro): IntakeAverage | null {
  const pairs = days.flatMap(({ eaten, targets }) => {
    const value = eaten?.[key] ?? null;
    const target = key === 'kcal' ? targets.kcal : getTargetGrams(targets)[key];
    return value === null ? [] : { value, target };
  });
  const eaten = calculateMean(pairs.map((pair) => pair.value));
  const target = calculateMean(pairs.map((pair) => pair.target));
  return eaten === null || target === null ? null : { eaten, target, dayCount: pairs.length };
}

export function summarizeIntake(days: readonly IntakeDay[], today: LocalDate): IntakeSummary {
  const averagedDays = days.filter((day) => isAveragedDay(day, today));
  // A day with any unknown macro stays out of all three averages, so they cover the same days.
  const macroDays = averagedDays.filter((day) =>
    MACROS.every((macro) => day.eaten?.[macro] !== null),
  );
  return {
    kcal: calculateAverage(averagedDays, 'kcal'),
    protein: calculateAverage(macroDays, 'protein'),
    carbs: calculateAverage(macroDays, 'carbs'),
    fat: calculateAverage(macroDays, 'fat'),
  };
}
