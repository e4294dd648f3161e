import type { ReactNode } from 'react';

import type { Targets } from '../../domain/records/targetSet';
import { getTargetGrams } from '../../domain/targets';
import { formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { MacroSplitBar } from '../nutrition/MacroSplitBar';
import { NutrientColumns } from '../nutrition/NutrientColumns';

export const UNKNOWN_GRAMS = { protein: null, carbs: null, fat: null };

interface TargetSummaryProps {
  targets: Targets | null;
  /** Replaces the kcal figure. */
  kcalField?: ReactNode;
}

/** The contents of a `Card`. */
export function TargetSummary({ targets, kcalField }: TargetSummaryProps) {
  const grams = targets ? getTargetGrams(targets) : UNKNOWN_GRAMS;
  return (
    <>
      {kcalField ?? (
        <Row accessible wraps gap="xs" align="baseline" justify="center">
          <Text variant="hero">
            {targets ? formatNumber(targets.kcal) : getText('nutrients.unknown')}
          </Text>
          <Text color="textSecondary">{getText('targets.kcalPerDay')}</Text>
        </Row>
      )}
      <MacroSplitBar grams={grams} />
      <NutrientColumns grams={grams} />
    </>
  );
}
