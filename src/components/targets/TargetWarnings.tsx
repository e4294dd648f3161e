import { MIN_TARGET_KCAL } from '../../domain/limits';
import { calculateMacroKcal } from '../../domain/nutrition';
import type { Targets } from '../../domain/records/targetSet';
import { getTargetGrams, listTargetWarnings } from '../../domain/targets';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { Notice } from '../feedback/Notice';

export function TargetWarnings({ targets }: { targets: Targets | null }) {
  if (!targets) return null;
  const figures = {
    kcal: formatKcal(targets.kcal),
    minKcal: formatKcal(MIN_TARGET_KCAL),
    macroKcal: formatKcal(calculateMacroKcal(getTargetGrams(targets))),
  };
  return listTargetWarnings(targets).map((warning) => (
    <Notice
      key={warning}
      tone="warning"
      message={getText(`targets.warnings.${warning}`, figures)}
    />
  ));
}
