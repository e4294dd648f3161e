import type { Transaction } from '../../db/database';
import { saveRecordIfMissing, saveRecords } from '../../db/recordWrites';
import { readLocalValue, writeLocalValue } from '../../db/repositories/localValues';
import { findProfile } from '../../db/repositories/profiles';
import { findWeighIn } from '../../db/repositories/weighIns';
import { deriveWeighInId, PROFILE_ID } from '../../domain/ids';
import type { WeighIn } from '../../domain/records/weighIn';
import type { UnitSystem } from '../../domain/units';
import { getToday } from '../clock';
import type { ProfileAnswers } from '../profile/updateProfile';
import type { Services } from '../services';
import { SETTINGS } from '../settings/settings';
import { addTargetSet } from '../targets/addTargetSet';
import type { TargetChoice } from '../targets/changeTargets';

export interface OnboardingAnswers extends TargetChoice {
  profile: ProfileAnswers;
  weightKg: number;
  unitSystem: UnitSystem;
}

/** Above the 0.05 kg by which rounding moves a prefilled weight, and below a 0.1 kg edit. */
const PREFILL_TOLERANCE_KG = 0.075;

/** An imported weigh-in of the same date is replaced only if the user typed another weight. */
async function saveFirstWeighIn(transaction: Transaction, weighIn: WeighIn): Promise<void> {
  const existingWeighIn = await findWeighIn(transaction, weighIn.date);
  if (existingWeighIn && Math.abs(existingWeighIn.kg - weighIn.kg) > PREFILL_TOLERANCE_KG) {
    await saveRecords(transaction, 'weighIn', [weighIn]);
  } else {
    await saveRecordIfMissing(transaction, 'weighIn', weighIn);
  }
}

/** Saves the profile, today's weigh-in, the first targets and the units in one transaction. */
export function completeOnboarding(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  { profile, weightKg, targets, origin, unitSystem }: OnboardingAnswers,
): Promise<void> {
  const date = getToday(clock);
  return database.write(async (transaction) => {
    const goalWeightKg = (await findProfile(transaction))?.goalWeightKg ?? null;
    await saveRecords(transaction, 'profile', [{ ...profile, id: PROFILE_ID, goalWeightKg }]);
    await saveFirstWeighIn(transaction, { id: deriveWeighInId(date), date, kg: weightKg });
    await addTargetSet(transaction, date, targets, origin);
    const settings = await readLocalValue(transaction, SETTINGS);
    await writeLocalValue(transaction, SETTINGS, { ...settings, unitSystem });
  });
}
