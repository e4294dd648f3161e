import type { Transaction } from '../../db/database';
import { replaceSuggestion, saveEstimateDate } from '../../db/repositories/coach';
import type { LocalDate } from '../../domain/dates';
import type { Targets } from '../../domain/records/targetSet';
import type { Suggestion } from '../../domain/suggestion';
import { requirePro } from '../billing/entitlement';
import { getToday } from '../clock';
import type { Services } from '../services';
import { addTargetSet } from '../targets/addTargetSet';
import { evaluateCoach, type CoachEvaluation } from './evaluateCoach';

type CoachServices = Pick<Services, 'database' | 'clock'>;

/** Writes only after a change, because each write refreshes the queries that lead here. */
async function storeEvaluation(
  transaction: Transaction,
  today: LocalDate,
): Promise<CoachEvaluation | null> {
  const evaluation = await evaluateCoach(transaction, today);
  if (!evaluation || evaluation.isStored) return evaluation;
  const { estimate, suggestion } = evaluation;
  if (estimate.confidence === 'ok') await saveEstimateDate(transaction, estimate.calculatedOn);
  await replaceSuggestion(transaction, suggestion);
  return evaluation;
}

/** Fixes the week's window at its first confident estimate and stores the current suggestion. */
export async function updateCoach({ database, clock }: CoachServices): Promise<void> {
  await database.write((transaction) => storeEvaluation(transaction, getToday(clock)));
}

/** Returns the new targets, or null when no suggestion is pending. Requires Pro. */
export async function acceptSuggestion(services: CoachServices): Promise<Targets | null> {
  await requirePro(services);
  const today = getToday(services.clock);
  return services.database.write(async (transaction) => {
    const evaluation = await storeEvaluation(transaction, today);
    if (evaluation?.suggestion?.status !== 'pending') return null;

    const { suggestion } = evaluation;
    const targetSet = await addTargetSet(transaction, today, suggestion, 'coach');
    const targetSetId = targetSet.id;
    await replaceSuggestion(transaction, { ...suggestion, status: 'accepted', targetSetId });
    return targetSet;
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
