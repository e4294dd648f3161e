import { ButtonRow } from '../../components/base/ButtonRow';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading } from '../../components/base/Text';
import { showToast } from '../../components/feedback/toasts';
import { NutrientColumns } from '../../components/nutrition/NutrientColumns';
import { useServices } from '../../context/ServicesContext';
import type { Recommendation } from '../../domain/suggestion';
import { getTargetGrams } from '../../domain/targets';
import { useAction } from '../../hooks/useAction';
import { useIsPro } from '../../hooks/usePro';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatKcal } from '../../localization/formatNumbers';
import { formatGoalPurpose } from '../../localization/formatWeights';
import { getText } from '../../localization/text';
import { acceptSuggestion, dismissSuggestion } from '../../services/coach/suggestions';
import { FloorNotice } from './FloorNotice';

interface SuggestionCardProps {
  recommendation: Recommendation;
  daysLeft: number;
  currentKcal: number;
}

export function SuggestionCard({ recommendation, daysLeft, currentKcal }: SuggestionCardProps) {
  const services = useServices();
  const unit = useWeightUnit();
  const isPro = useIsPro();
  const { targets, goalKgPerWeek, isFloored } = recommendation;

  const dismissAction = useAction(() => dismissSuggestion(services));
  const acceptAction = useAction(async () => {
    const newTargets = await acceptSuggestion(services);
    if (!newTargets) return;
    services.haptics.playLightImpact();
    showToast(getText('coach.suggestion.applied', { kcal: formatKcal(newTargets.kcal) }));
  });

  const acceptLabel = getText('coach.suggestion.accept');
  const change = getText(`coach.suggestion.${targets.kcal < currentKcal ? 'less' : 'more'}`, {
    kcal: formatKcal(Math.abs(targets.kcal - currentKcal)),
    purpose: isFloored ? getText('coach.purpose.floor') : formatGoalPurpose(goalKgPerWeek, unit),
  });

  return (
    <Card isHighlighted>
      <Column>
        <Row wraps gap="xs" justify="space-between">
          <Heading>{getText('coach.suggestion.title')}</Heading>
          <Caption>{getText('coach.suggestion.daysLeft', { count: daysLeft })}</Caption>
        </Row>
        <Caption>{change}</Caption>
      </Column>
      <NutrientColumns kcal={targets.kcal} grams={getTargetGrams(targets)} />
      {isFloored && <FloorNotice />}
      <ButtonRow
        buttons={[
          {
            title: getText('coach.suggestion.dismiss'),
            variant: 'secondary',
            onPress: dismissAction.run,
          },
          {
            title: acceptLabel,
            accessibilityLabel: isPro
              ? acceptLabel
              : getText('common.proFeature', { name: acceptLabel }),
            icon: isPro ? undefined : 'lock-closed',
            isLoading: acceptAction.isPending,
            onPress: acceptAction.run,
          },
        ]}
      />
    </Card>
  );
}
