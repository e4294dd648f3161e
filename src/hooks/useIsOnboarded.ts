import { findProfile } from '../db/repositories/profiles';
import { hasTargetSet } from '../db/repositories/targetSets';
import { profiles, targetSets } from '../db/schema/records';
import { useDatabaseQuery } from './useDatabaseQuery';

/** True once a profile and targets exist, whether they came from onboarding, sync or a backup. */
export function useIsOnboarded(): boolean | undefined {
  return useDatabaseQuery({
    key: ['isOnboarded'],
    tables: [profiles, targetSets],
    read: async (connection) =>
      (await findProfile(connection)) !== null && (await hasTargetSet(connection)),
  });
}
