import { daysInWeek } from 'date-fns/constants';

import { countDaysBetween, getWeekStart, type LocalDate } from './dates';
import { KCAL_PER_KG, type ConfidentEstimate } from './expenditure';
import { MIN_TARGET_KCAL } from './limits';
import { KCAL_PER_GRAM } from './nutrition';
import type { Profile } from './records/profile';
import type { Targets, TargetSet } from './records/targetSet';
import { roundTargetKcal, splitTargetKcal } from './targets';

export const SUGGESTION_STATUSES = ['pending', 'accepted', 'dismissed', 'expired'] as const;
const SUGGESTION_LIFETIME_DAYS = 14;
export const TARGET_TOLERANCE_KCAL = 50;

const GOAL_SIGNS: Record<Profile['goal'], number> = { lose: -1, maintain: 0, gain: 1 };

/** The targets that one estimate implies for the user's goal. */
export interface Recommendation {
  weekStart: LocalDate;
  targets: Targets;
  /** The goal's rate and its energy a day; both negative for a loss. */
  goalKgPerWeek: number;
  goalKcal: number;
  /** True when `MIN_TARGET_KCAL` raised the target, so the goal's rate will not be reached. */
  isFloored: boolean;
}

/** A recommendation that was offered to the user, and the answer. */
export interface Suggestion extends Targets {
  weekStart: LocalDate;
  createdOn: LocalDate;
  status: (typeof SUGGESTION_STATUSES)[number];
  /** The TargetSet that was in effect at the last change of this suggestion. */
  targetSetId: string;
}

/** Undefined when `targets` has no energy from carbs or fat. */
function calculateCarbsShare({ carbsG, fatG }: Targets): number | undefined {
  const carbsKcal = carbsG * KCAL_PER_GRAM.carbs;
  const totalKcal = carbsKcal + fatG * KCAL_PER_GRAM.fat;
  return totalKcal > 0 ? carbsKcal / totalKcal : undefined;
}

export function recommendTargets(
  estimate: ConfidentEstimate,
  profile: Pick<Profile, 'goal' | 'goalRatePctPerWeek'>,
  currentTargets: Targets,
): Recommendation {
  const trendKg = estimate.trendChange.endKg;
  const goalKgPerWeek = (GOAL_SIGNS[profile.goal] * profile.goalRatePctPerWeek * trendKg) / 100;
  const goalKcal = (goalKgPerWeek * KCAL_PER_KG) / daysInWeek;
  const kcal = estimate.expenditureKcal + goalKcal;
  return {
    weekStart: getWeekStart(estimate.calculatedOn),
    targets: splitTargetKcal(roundTargetKcal(kcal), trendKg, calculateCarbsShare(currentTargets)),
    goalKgPerWeek,
    goalKcal,
    isFloored: kcal < MIN_TARGET_KCAL,
  };
}

export function isWithinTolerance(left: Targets, right: Targets): boolean {
  return Math.abs(left.kcal - right.kcal) <= TARGET_TOLERANCE_KCAL;
}

export function countDaysLeft(suggestion: Suggestion, today: LocalDate): number {
  return SUGGESTION_LIFETIME_DAYS - countDaysBetween(suggestion.createdOn, today);
}

export function expireSuggestion(suggestion: Suggestion, today: LocalDate): Suggestion {
  const hasExpired = suggestion.status === 'pending' && countDaysLeft(suggestion, today) <= 0;
  return hasExpired ? { ...suggestion, status: 'expired' } : suggestion;
}

/**
 * Returns what replaces `suggestion`, or null when there is nothing to offer. `recommendation` is
 * null when no estimate supports one. Passing the result back in returns an equal result.
 */
export function resolveSuggestion(input: {
  today: LocalDate;
  suggestion: Suggestion | null;
  recommendation: Recommendation | null;
  targetSet: TargetSet;
}): Suggestion | null {
  const { today, suggestion, recommendation, targetSet } = input;
  if (!recommendation) return suggestion?.status === 'pending' ? null : suggestion;

  const { weekStart, targets } = recommendation;
  const previous = suggestion?.weekStart === weekStart ? suggestion : null;
  const offer = { ...targets, weekStart, createdOn: today, targetSetId: targetSet.id };

  const isAcceptedThisWeek = targetSet.origin === 'coach' && targetSet.effectiveFrom >= weekStart;
  // Suggestions are not synced, but the TargetSet of one that another device accepted is.
  if (isAcceptedThisWeek && targetSet.id !== previous?.targetSetId) {
    return { ...offer, status: 'accepted' };
  }

  if (previous?.status === 'dismissed') return previous;
  const isOnTarget = isWithinTolerance(targets, targetSet);
  // Only a new goal or corrected data, not a manual target, reopens an accepted suggestion.
  if (previous?.status === 'accepted' && (isOnTarget || isWithinTolerance(targets, previous))) {
    return previous;
  }
  if (isOnTarget) return isAcceptedThisWeek ? { ...offer, status: 'accepted' } : null;
  const createdOn = previous?.status === 'pending' ? previous.createdOn : today;
  return { ...offer, createdOn, status: 'pending' };
}
