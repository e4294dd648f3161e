import { findProfile } from '../db/repositories/profiles';
import { profiles } from '../db/schema/records';
import type { Profile } from '../domain/records/profile';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useProfile(): Profile | null | undefined {
  return useDatabaseQuery({ key: ['profile'], tables: [profiles], read: findProfile });
}
