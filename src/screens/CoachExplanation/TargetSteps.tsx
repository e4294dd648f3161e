import { ListCard } from '../../components/base/Card';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { TARGET_TOLERANCE_KCAL, type Recommendation } from '../../domain/suggestion';
import { PROTEIN_GRAMS_PER_KG } from '../../domain/targets';
import { useWeightUnit } from '../../hooks/useSettings';
import { appendUnit, formatGrams, formatKcal } from '../../localization/formatNumbers';
import { formatGoalPurpose, formatSignedNumber } from '../../localization/formatWeights';
import { getText } from '../../localization/text';
import { StepRow } from './StepRow';

interface TargetStepsProps {
  recommendation: Recommendation;
  currentKcal: number;
}

export function TargetSteps({ recommendation, currentKcal }: TargetStepsProps) {
  const unit = useWeightUnit();
  const { targets, goalKcal, goalKgPerWeek, isFloored } = recommendation;
  return (
    <>
      <SectionLabel>{getText('coachExplanation.target')}</SectionLabel>
      <ListCard>
        <StepRow
          title={getText('coachExplanation.goal')}
          subtitle={getText('coachExplanation.goalPurpose', {
            purpose: formatGoalPurpose(goalKgPerWeek, unit),
          })}
          value={appendUnit(formatSignedNumber(goalKcal), 'kcal')}
        />
        <StepRow
          title={getText('coachExplanation.targetKcal')}
          subtitle={getText(isFloored ? 'coachExplanation.floored' : 'coachExplanation.rounded')}
          value={formatKcal(targets.kcal)}
          isResult
        />
        <StepRow
          title={getText('nutrients.protein')}
          subtitle={getText('coachExplanation.proteinRule', {
            grams: formatGrams(PROTEIN_GRAMS_PER_KG, 1),
          })}
          value={formatGrams(targets.proteinG)}
        />
        <StepRow
          title={getText('coachExplanation.currentTarget')}
          subtitle={getText('coachExplanation.tolerance', {
            kcal: formatKcal(TARGET_TOLERANCE_KCAL),
          })}
          value={formatKcal(currentKcal)}
        />
      </ListCard>
    </>
  );
}
