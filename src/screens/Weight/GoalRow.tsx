import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import type { GoalProgress } from '../../domain/weightGoal';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatDate } from '../../localization/formatDates';
import { formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { WeightOverview } from '../../services/weight/weightOverview';

function describeProgress(progress: GoalProgress): string {
  if (progress.status !== 'projected') return getText(`weight.goal.${progress.status}`);
  return getText('weight.goal.projected', { date: formatDate(progress.date, 'withYear') });
}

export function GoalRow({ goal }: Pick<WeightOverview, 'goal'>) {
  const navigation = useNavigation();
  const unit = useWeightUnit();
  const title = goal
    ? getText('weight.goal.title', { weight: formatWeight(goal.weightKg, unit) })
    : getText('weight.goal.set');
  return (
    <ListCard>
      <ListRow
        icon={goal?.progress.status === 'reached' ? 'trophy-outline' : 'flag-outline'}
        title={title}
        subtitle={goal ? describeProgress(goal.progress) : getText('weight.goal.setHint')}
        hasChevron
        onPress={() => navigation.navigate('GoalWeight')}
      />
    </ListCard>
  );
}
