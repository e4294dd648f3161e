import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatDate } from '../../localization/formatDates';
import { formatKcal } from '../../localization/formatNumbers';
import { formatGoalPurpose } from '../../localization/formatWeights';
import { getText } from '../../localization/text';
import type { CoachOverview } from '../../services/coach/coachOverview';
import { restoreSuggestion } from '../../services/coach/suggestions';
import { FloorNotice } from './FloorNotice';
import { StatusCard } from './StatusCard';
import { SuggestionCard } from './SuggestionCard';

export function AdviceCard({ overview: { advice, currentTargets } }: { overview: CoachOverview }) {
  const services = useServices();
  const navigation = useNavigation();
  const unit = useWeightUnit();
  const restoreAction = useAction(() => restoreSuggestion(services));
  const kcal = formatKcal(currentTargets.kcal);

  switch (advice.status) {
    case 'insufficientData':
      return null;
    case 'pending':
      return <SuggestionCard {...advice} currentKcal={currentTargets.kcal} />;
    case 'onTarget': {
      const { goalKgPerWeek, isFloored } = advice.recommendation;
      const purpose = formatGoalPurpose(goalKgPerWeek, unit);
      return (
        <StatusCard
          icon="checkmark-circle-outline"
          title={getText('coach.onTarget.title')}
          message={getText(`coach.onTarget.${isFloored ? 'floorMessage' : 'message'}`, {
            kcal,
            purpose,
          })}
        >
          {isFloored && <FloorNotice />}
        </StatusCard>
      );
    }
    case 'accepted':
      return (
        <StatusCard
          icon="checkmark-done-outline"
          title={getText('coach.accepted.title')}
          message={getText('coach.accepted.message', { kcal })}
          action={{
            title: getText('coach.accepted.action'),
            onPress: () => navigation.navigate('Targets'),
          }}
        />
      );
    case 'dismissed':
      return (
        <StatusCard
          icon="close-circle-outline"
          title={getText('coach.dismissed.title')}
          message={getText('coach.dismissed.message', { kcal })}
          action={{ title: getText('coach.dismissed.action'), onPress: restoreAction.run }}
        />
      );
    case 'expired':
      return (
        <StatusCard
          icon="time-outline"
          title={getText('coach.expired.title')}
          message={getText('coach.expired.message', {
            kcal: formatKcal(advice.suggestion.kcal),
            date: formatDate(advice.suggestion.createdOn, 'dayMonth'),
          })}
        />
      );
  }
}
