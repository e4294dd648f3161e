import { useNavigation } from '@react-navigation/native';

import { ButtonRow } from '../../components/base/ButtonRow';
import { MIN_COMPLETE_DAY_COUNT, MIN_WEIGH_IN_COUNT } from '../../domain/expenditure';
import { useOpenDiary } from '../../hooks/useOpenDiary';
import { getText } from '../../localization/text';
import type { CoachOverview } from '../../services/coach/coachOverview';
import { StatusCard } from './StatusCard';

export function MissingDataCard({ overview }: { overview: CoachOverview }) {
  const { estimate, isTodayComplete } = overview;
  const navigation = useNavigation();
  const openDiary = useOpenDiary();
  const requirements = [
    {
      textKey: `coach.missing.${isTodayComplete ? 'daysAfterToday' : 'days'}` as const,
      count: MIN_COMPLETE_DAY_COUNT - estimate.completeDates.length - (isTodayComplete ? 1 : 0),
      button: {
        title: getText('coach.missing.logFood'),
        onPress: () => openDiary(estimate.calculatedOn),
      },
    },
    {
      textKey: 'coach.missing.weighIns' as const,
      count: MIN_WEIGH_IN_COUNT - estimate.weighInDates.length,
      button: { title: getText('weight.add'), onPress: () => navigation.navigate('WeighInEditor') },
    },
  ].filter(({ count }) => count > 0);
  const title = getText('coach.missing.title');
  if (requirements.length === 0) {
    const message = getText('coach.missing.tomorrow');
    return <StatusCard icon="hourglass-outline" title={title} message={message} />;
  }

  return (
    <StatusCard
      icon="hourglass-outline"
      title={title}
      message={requirements.map(({ textKey, count }) => getText(textKey, { count })).join('\n')}
    >
      <ButtonRow
        buttons={requirements.map(({ button }) => ({
          ...button,
          variant: 'secondary',
        }))}
      />
    </StatusCard>
  );
}
