import { PROFILE_ID } from '../../domain/ids';
import type { Profile } from '../../domain/records/profile';
import type { Connection } from '../database';
import { findRecord } from '../recordRows';

export function findProfile(connection: Connection): Promise<Profile | null> {
  return findRecord(connection, 'profile', PROFILE_ID);
}
