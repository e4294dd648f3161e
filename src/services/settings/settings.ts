import { z } from 'zod';

import {
  readLocalValue,
  writeLocalValue,
  type LocalValue,
} from '../../db/repositories/localValues';
import { UNIT_SYSTEMS } from '../../domain/units';
import type { Services } from '../services';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS).default('metric'),
  theme: z.enum(THEME_PREFERENCES).default('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS: LocalValue<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: settingsSchema.parse({}),
};

export function updateSettings(
  { database }: Pick<Services, 'database'>,
  changes: Partial<Settings>,
): Promise<void> {
  return database.write(async (transaction) => {
    const settings = await readLocalValue(transaction, SETTINGS);
    await writeLocalValue(transaction, SETTINGS, { ...settings, ...changes });
  });
}
