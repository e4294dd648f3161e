import { z } from 'zod';

import type { Targets } from '../../domain/records/targetSet';
import { calculatePresetTargets, PRESETS, type PresetName } from '../../domain/targets';
import { formatInputNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { TargetChoice } from '../../services/targets/changeTargets';
import { createNumberSchema } from '../form/fieldSchemas';

const MAX_TARGET_KCAL = 15_000;
const MAX_TARGET_GRAMS = 2000;

export const MANUAL_ORIGINS = ['suggested_start', 'preset', 'custom'] as const;
export const PRESET_NAMES = Object.keys(PRESETS) as PresetName[];

const kcalSchema = createNumberSchema({ max: MAX_TARGET_KCAL, isPositive: true, isInteger: true });
const gramsSchema = createNumberSchema({ max: MAX_TARGET_GRAMS });

const valuesSchema = z.object({
  origin: z.enum(MANUAL_ORIGINS),
  presetName: z.enum(PRESET_NAMES),
  presetKcal: z.string(),
  kcal: z.string(),
  proteinG: z.string(),
  carbsG: z.string(),
  fatG: z.string(),
});

export type TargetsValues = z.infer<typeof valuesSchema>;

/** Validates only the fields of the selected origin. `suggestedTargets` is null without a weight. */
export function createTargetsSchema(
  suggestedTargets: Targets | null,
): z.ZodType<TargetChoice, TargetsValues> {
  return z
    .discriminatedUnion('origin', [
      valuesSchema.extend({ origin: z.literal('suggested_start') }),
      valuesSchema.extend({ origin: z.literal('preset'), presetKcal: kcalSchema }),
      valuesSchema.extend({
        origin: z.literal('custom'),
        kcal: kcalSchema,
        proteinG: gramsSchema,
        carbsG: gramsSchema,
        fatG: gramsSchema,
      }),
    ])
    .transform((values, context) => {
      const { origin } = values;
      if (origin === 'preset') {
        return { origin, targets: calculatePresetTargets(values.presetName, values.presetKcal) };
      }
      if (origin === 'custom') {
        const { kcal, proteinG, carbsG, fatG } = values;
        return { origin, targets: { kcal, proteinG, carbsG, fatG } };
      }
      if (suggestedTargets) return { origin, targets: suggestedTargets };
      context.addIssue({ code: 'custom', path: ['origin'], message: getText('targets.noWeight') });
      return z.NEVER;
    });
}

export function createTargetsValues(
  targets: Targets | null,
  origin: TargetsValues['origin'],
  presetName: PresetName = 'balanced',
): TargetsValues {
  const kcal = formatInputNumber(targets?.kcal, 0);
  return {
    origin,
    presetName,
    presetKcal: kcal,
    kcal,
    proteinG: formatInputNumber(targets?.proteinG, 0),
    carbsG: formatInputNumber(targets?.carbsG, 0),
    fatG: formatInputNumber(targets?.fatG, 0),
  };
}
