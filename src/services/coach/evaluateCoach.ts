import type { Connection } from '../../db/database';
import { findSuggestion } from '../../db/repositories/coach';
import { findProfile } from '../../db/repositories/profiles';
import { findTargetSetForDate } from '../../db/repositories/targetSets';
import { getWeekStart, type LocalDate } from '../../domain/dates';
import type { ExpenditureEstimate } from '../../domain/expenditure';
import type { Profile } from '../../domain/records/profile';
import type { TargetSet } from '../../domain/records/targetSet';
import {
  expireSuggestion,
  recommendTargets,
  resolveSuggestion,
  type Recommendation,
  type Suggestion,
} from '../../domain/suggestion';
import { estimateWeek, loadEstimateInputs, type EstimateInputs } from './weeklyEstimates';

export interface CoachEvaluation {
  profile: Profile;
  targetSet: TargetSet;
  inputs: EstimateInputs;
  /** The current week's estimate. */
  estimate: ExpenditureEstimate;
  /** From `estimate`, or from the earlier week of a suggestion that is still pending. */
  recommendation: Recommendation | null;
  suggestion: Suggestion | null;
  /** False when the estimate's date or `suggestion` differs from what the database holds. */
  isStored: boolean;
}

function areSuggestionsEqual(left: Suggestion | null, right: Suggestion | null): boolean {
  if (!left || !right) return left === right;
  return (Object.keys(left) as (keyof Suggestion)[]).every((key) => left[key] === right[key]);
}

/** Derives the coach's state from at most six weeks of the diary. Null before onboarding. */
export async function evaluateCoach(
  connection: Connection,
  today: LocalDate,
): Promise<CoachEvaluation | null> {
  const profile = await findProfile(connection);
  const targetSet = await findTargetSetForDate(connection, today);
  if (!profile || !targetSet) return null;

  const storedSuggestion = await findSuggestion(connection);
  const previous = storedSuggestion && expireSuggestion(storedSuggestion, today);
  const weekStart = getWeekStart(today);
  const isPendingFromEarlierWeek = previous?.status === 'pending' && previous.weekStart < weekStart;
  const firstWeekStart = isPendingFromEarlierWeek ? previous.weekStart : weekStart;
  const inputs = await loadEstimateInputs(connection, firstWeekStart, today);

  const estimate = estimateWeek(inputs, weekStart);
  const basis = estimate.confidence === 'ok' ? estimate : estimateWeek(inputs, firstWeekStart);
  const recommendation =
    basis.confidence === 'ok' ? recommendTargets(basis, profile, targetSet) : null;
  const suggestion = resolveSuggestion({ today, suggestion: previous, recommendation, targetSet });
  const isWindowStored =
    estimate.confidence === 'low' || estimate.calculatedOn === inputs.estimateDates.get(weekStart);
  const isStored = isWindowStored && areSuggestionsEqual(suggestion, storedSuggestion);
  return { profile, targetSet, inputs, estimate, recommendation, suggestion, isStored };
}
