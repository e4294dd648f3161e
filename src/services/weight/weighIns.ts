import type { Connection } from '../../db/database';
import { deleteRecords, saveRecords } from '../../db/recordWrites';
import { findProfile } from '../../db/repositories/profiles';
import { listTrendWeighIns, listWeighInsAfter } from '../../db/repositories/weighIns';
import type { LocalDate } from '../../domain/dates';
import { deriveWeighInId } from '../../domain/ids';
import { isFarFromTrend, smoothWeighIns, type WeightSample } from '../../domain/trend';
import type { Services } from '../services';

export interface WeighInInput extends WeightSample {
  /** The date of the weigh-in that is being edited, which moves to `date`. */
  previousDate?: LocalDate;
  /** True saves a weight that is far from the trend. */
  isConfirmed?: boolean;
}

export type SaveWeighInResult = { status: 'saved' } | { status: 'farFromTrend'; trendKg: number };

/** The trend before `date`, or the next weigh-in if none is earlier, without the replaced ones. */
async function findReferenceKg(
  connection: Connection,
  { date, previousDate }: WeighInInput,
): Promise<number | null> {
  const isKept = (sample: WeightSample) => sample.date !== date && sample.date !== previousDate;
  const earlierSamples = await listTrendWeighIns(connection, { startDate: date, endDate: date });
  const trendKg = smoothWeighIns(earlierSamples.filter(isKept)).at(-1)?.trendKg;
  if (trendKg !== undefined) return trendKg;
  // One of the two may be at `previousDate`.
  const laterSamples = await listWeighInsAfter(connection, date, 2);
  return laterSamples.find(isKept)?.kg ?? null;
}

/** Replaces the weigh-in of `input.date`, if there is one. */
export function saveWeighIn(
  { database }: Pick<Services, 'database'>,
  input: WeighInInput,
): Promise<SaveWeighInResult> {
  const { date, kg, previousDate, isConfirmed } = input;
  return database.write(async (transaction) => {
    const trendKg = isConfirmed ? null : await findReferenceKg(transaction, input);
    if (trendKg !== null && isFarFromTrend(kg, trendKg)) return { status: 'farFromTrend', trendKg };

    if (previousDate && previousDate !== date) {
      await deleteRecords(transaction, 'weighIn', [deriveWeighInId(previousDate)]);
    }
    await saveRecords(transaction, 'weighIn', [{ id: deriveWeighInId(date), date, kg }]);
    return { status: 'saved' };
  });
}

/** Returns the function that undoes the deletion. */
export async function deleteWeighIn(
  { database }: Pick<Services, 'database'>,
  date: LocalDate,
): Promise<() => Promise<void>> {
  const weighIns = await database.write((transaction) =>
    deleteRecords(transaction, 'weighIn', [deriveWeighInId(date)]),
  );
  return () => database.write((transaction) => saveRecords(transaction, 'weighIn', weighIns));
}

/** Null removes the goal weight. */
export function setGoalWeight(
  { database }: Pick<Services, 'database'>,
  goalWeightKg: number | null,
): Promise<void> {
  return database.write(async (transaction) => {
    const profile = await findProfile(transaction);
    if (!profile) throw new Error(`Cannot set goalWeightKg=${goalWeightKg}: no profile exists`);
    await saveRecords(transaction, 'profile', [{ ...profile, goalWeightKg }]);
  });
}
