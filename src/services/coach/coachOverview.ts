import type { Connection } from '../../db/database';
import { parseLocalDate, type LocalDate } from '../../domain/dates';
import {
  isCompleteDay,
  listLowDays,
  type DailyIntake,
  type ExpenditureEstimate,
} from '../../domain/expenditure';
import type { Targets } from '../../domain/records/targetSet';
import {
  countDaysLeft,
  isWithinTolerance,
  type Recommendation,
  type Suggestion,
} from '../../domain/suggestion';
import { calculateFormulaExpenditure } from '../../domain/targets';
import { findTrendAt } from '../../domain/trend';
import { evaluateCoach, type CoachEvaluation } from './evaluateCoach';

type CoachAdvice =
  | { status: 'pending'; recommendation: Recommendation; daysLeft: number }
  | { status: 'onTarget'; recommendation: Recommendation }
  | { status: 'accepted' | 'dismissed' | 'expired'; suggestion: Suggestion }
  | { status: 'insufficientData' };

export interface CoachOverview {
  estimate: ExpenditureEstimate;
  /** Mifflin-St Jeor at the trend weight; null without a weigh-in. */
  formulaKcal: number | null;
  currentTargets: Targets;
  recommendation: Recommendation | null;
  advice: CoachAdvice;
  /** Days in the estimate's window that the user should review. */
  lowDays: DailyIntake[];
  /** Today's intake is outside the estimate's window, and enters it tomorrow. */
  isTodayComplete: boolean;
  /** False until `updateCoach` has stored this state. */
  isStored: boolean;
}

function selectAdvice(evaluation: CoachEvaluation, today: LocalDate): CoachAdvice {
  const { suggestion, recommendation, targetSet } = evaluation;
  if (!suggestion) {
    const isOnTarget = recommendation && evaluation.estimate.confidence === 'ok';
    return isOnTarget ? { status: 'onTarget', recommendation } : { status: 'insufficientData' };
  }
  const { status } = suggestion;
  const daysLeft = countDaysLeft(suggestion, today);
  if (status === 'expired') return { status, suggestion };
  if (status === 'pending') {
    return recommendation ? { status, recommendation, daysLeft } : { status: 'insufficientData' };
  }
  if (daysLeft <= 0) return { status: 'insufficientData' };
  if (status === 'dismissed' && recommendation) {
    if (isWithinTolerance(recommendation.targets, targetSet)) {
      return { status: 'onTarget', recommendation };
    }
  }
  return { status, suggestion };
}

/** Null before onboarding. */
export async function loadCoachOverview(
  connection: Connection,
  today: LocalDate,
): Promise<CoachOverview | null> {
  const evaluation = await evaluateCoach(connection, today);
  if (!evaluation) return null;
  const { estimate, inputs, profile, recommendation, targetSet } = evaluation;
  const weightKg = findTrendAt(inputs.smoothedWeighIns, today)?.trendKg;
  const currentYear = parseLocalDate(today).getFullYear();
  return {
    estimate,
    formulaKcal: weightKg
      ? calculateFormulaExpenditure({ ...profile, weightKg }, currentYear)
      : null,
    currentTargets: targetSet,
    recommendation,
    advice: selectAdvice(evaluation, today),
    isTodayComplete: inputs.dailyIntakes.some((day) => day.date === today && isCompleteDay(day)),
    isStored: evaluation.isStored,
    lowDays: listLowDays(estimate.calculatedOn, inputs.dailyIntakes).filter(
      (day) => !day.isReviewed,
    ),
  };
}
