import { z } from 'zod';

import {
  readLocalValue,
  writeLocalValue,
  type LocalValue,
} from '../../db/repositories/localValues';
import type { Services } from '../services';

const HAS_ESTIMATE_CONSENT: LocalValue<boolean> = {
  key: 'hasEstimateConsent',
  schema: z.boolean(),
  defaultValue: false,
};

/** Calls `askForConsent` until the user has agreed once on this device. */
export async function ensureEstimateConsent(
  { database }: Pick<Services, 'database'>,
  askForConsent: () => Promise<boolean>,
): Promise<boolean> {
  if (await database.read((connection) => readLocalValue(connection, HAS_ESTIMATE_CONSENT))) {
    return true;
  }
  if (!(await askForConsent())) return false;
  await database.write((transaction) => writeLocalValue(transaction, HAS_ESTIMATE_CONSENT, true));
  return true;
}
