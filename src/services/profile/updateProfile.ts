import { saveRecords } from '../../db/recordWrites';
import { findProfile } from '../../db/repositories/profiles';
import type { Profile } from '../../domain/records/profile';
import type { Services } from '../services';

export type ProfileAnswers = Omit<Profile, 'id' | 'goalWeightKg'>;

/** The inputs of `calculateSuggestedTargets` that the profile holds. */
const FORMULA_FIELDS = ['sex', 'birthYear', 'heightCm', 'activity', 'goal'] as const;

/** Never changes the targets. `affectsTargets` is true when the suggested ones have changed. */
export function updateProfile(
  { database }: Pick<Services, 'database'>,
  answers: ProfileAnswers,
): Promise<{ affectsTargets: boolean }> {
  return database.write(async (transaction) => {
    const profile = await findProfile(transaction);
    if (!profile) throw new Error('Cannot update the profile: no profile exists.');
    await saveRecords(transaction, 'profile', [{ ...profile, ...answers }]);
    return { affectsTargets: FORMULA_FIELDS.some((field) => profile[field] !== answers[field]) };
  });
}
