import type { Profile } from './records/profile';

const ADULT_AGE = 18;
const MIN_HEALTHY_BMI = 18.5;

export type GoalCaution = 'underage' | 'underweight';

export interface GoalCautionInput extends Pick<Profile, 'goal' | 'birthYear' | 'heightCm'> {
  /** Null when there is no weigh-in. */
  weightKg: number | null;
}

/** Only the birth year is known, so someone who turns 18 in `currentYear` counts as underage. */
export function findGoalCaution(input: GoalCautionInput, currentYear: number): GoalCaution | null {
  const { goal, birthYear, heightCm, weightKg } = input;
  if (goal !== 'lose') return null;
  if (currentYear - birthYear <= ADULT_AGE) return 'underage';
  const isUnderweight = weightKg !== null && weightKg / (heightCm / 100) ** 2 < MIN_HEALTHY_BMI;
  return isUnderweight ? 'underweight' : null;
}
