import type { Transaction } from '../../db/database';
import { saveRecords } from '../../db/recordWrites';
import { replaceSuggestion, saveEstimateDate } from '../../db/repositories/coach';
import { getWeekStart, type LocalDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { Targets } from '../../domain/records/targetSet';
import type { Suggestion } from '../../domain/suggestion';
import { requirePro } from '../billing/entitlement';
import { getToday } from '../clock';
import type { Services } from '../services';
import { evaluateCoach, type CoachEvaluation } from './evaluateCoach';

type CoachServices = Pick<Services, 'database' | 'clock'>;

function areSuggestionsEqual(left: Suggestion | null, right: Suggestion | null): boolean {
  if (!left || !right) return left === right;
  return (Object.keys(left) as (keyof Suggestion)[]).every((key) => left[key] === right[key]);
}

/** Writes only what changed: each write refreshes the queries, which call this again. */
async function storeEvaluation(
  transaction: Transaction,
  today: LocalDate,
): Promise<CoachEvaluation | null> {
  const evaluation = await evaluateCoach(transaction, today);
  if (!evaluation) return null;
  const { estimate, inputs, suggestion, storedSuggestion } = evaluation;
  const fixedDate = inputs.estimateDates.get(getWeekStart(today));
  if (estimate.confidence === 'ok' && estimate.calculatedOn !== fixedDate) {
    await saveEstimateDate(transaction, estimate.calculatedOn);
  }
  if (!areSuggestionsEqual(suggestion, storedSuggestion)) {
    await replaceSuggestion(transaction, suggestion);
  }
  return evaluation;
}

/** Fixes the week's window at its first confident estimate and stores the current suggestion. */
export async function updateCoach(services: CoachServices): Promise<Suggestion | null> {
  const today = getToday(services.clock);
  const evaluation = await services.database.write((transaction) =>
    storeEvaluation(transaction, today),
  );
  return evaluation?.suggestion ?? null;
}

/** Returns the new targets, or null when no suggestion is pending. Requires Pro. */
export async function acceptSuggestion(services: CoachServices): Promise<Targets | null> {
  await requirePro(services);
  const today = getToday(services.clock);
  return services.database.write(async (transaction) => {
    const evaluation = await storeEvaluation(transaction, today);
    if (evaluation?.suggestion?.status !== 'pending') return null;

    const { suggestion } = evaluation;
    const { kcal, proteinG, carbsG, fatG } = suggestion;
    const targets = { kcal, proteinG, carbsG, fatG };
    const id = createId();
    const createdAt = new Date(
      Math.max(transaction.startedAt.getTime(), Date.parse(evaluation.targetSet.createdAt) + 1),
    ).toISOString();
    await saveRecords(transaction, 'targetSet', [
      { ...targets, id, origin: 'coach', effectiveFrom: today, createdAt },
    ]);
    await replaceSuggestion(transaction, { ...suggestion, status: 'accepted', targetSetId: id });
    return targets;
  });
}

function changeSuggestionStatus(
  { database, clock }: CoachServices,
  expectedStatus: Suggestion['status'],
  status: Suggestion['status'],
): Promise<void> {
  return database.write(async (transaction) => {
    const suggestion = (await storeEvaluation(transaction, getToday(clock)))?.suggestion;
    if (suggestion?.status !== expectedStatus) return;
    await replaceSuggestion(transaction, { ...suggestion, status });
  });
}

export function dismissSuggestion(services: CoachServices): Promise<void> {
  return changeSuggestionStatus(services, 'pending', 'dismissed');
}

export function restoreSuggestion(services: CoachServices): Promise<void> {
  return changeSuggestionStatus(services, 'dismissed', 'pending');
}
