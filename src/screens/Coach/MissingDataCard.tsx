import { useNavigation } from '@react-navigation/native';

import { ButtonRow } from '../../components/base/ButtonRow';
import {
  MIN_COMPLETE_DAY_COUNT,
  MIN_WEIGH_IN_COUNT,
  type ExpenditureEstimate,
} from '../../domain/expenditure';
import { useOpenDiary } from '../../hooks/useOpenDiary';
import { getText } from '../../localization/text';
import { StatusCard } from './StatusCard';

export function MissingDataCard({ estimate }: { estimate: ExpenditureEstimate }) {
  const navigation = useNavigation();
  const openDiary = useOpenDiary();
  const requirements = [
    {
      textKey: 'coach.missing.days' as const,
      count: MIN_COMPLETE_DAY_COUNT - estimate.completeDates.length,
      title: getText('coach.missing.logFood'),
      onPress: () => openDiary(estimate.calculatedOn),
    },
    {
      textKey: 'coach.missing.weighIns' as const,
      count: MIN_WEIGH_IN_COUNT - estimate.weighInDates.length,
      title: getText('weight.add'),
      onPress: () => navigation.navigate('WeighInEditor'),
    },
  ].filter(({ count }) => count > 0);

  return (
    <StatusCard
      icon="hourglass-outline"
      title={getText('coach.missing.title')}
      message={requirements.map(({ textKey, count }) => getText(textKey, { count })).join(' ')}
    >
      <ButtonRow
        buttons={requirements.map(({ title, onPress }) => ({
          title,
          onPress,
          variant: 'secondary',
        }))}
      />
    </StatusCard>
  );
}
