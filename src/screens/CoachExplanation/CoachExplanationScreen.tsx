import { Button } from '../../components/base/Button';
import { Card, ListCard } from '../../components/base/Card';
import { Text } from '../../components/base/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import {
  MIN_COMPLETE_DAY_COUNT,
  MIN_COMPLETE_DAY_KCAL,
  MIN_WEIGH_IN_COUNT,
  WINDOW_DAYS,
} from '../../domain/expenditure';
import { useCoachOverview } from '../../hooks/useCoach';
import { formatEstimate } from '../../localization/formatEstimates';
import { appendUnit, formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import type { CoachOverview } from '../../services/coach/coachOverview';
import { EstimateSteps } from './EstimateSteps';
import { StepRow } from './StepRow';
import { TargetSteps } from './TargetSteps';

function Steps({ overview }: { overview: CoachOverview }) {
  const { estimate, formulaKcal, recommendation, currentTargets } = overview;
  if (estimate.confidence === 'ok') {
    return (
      <>
        <EstimateSteps estimate={estimate} />
        {recommendation && (
          <TargetSteps recommendation={recommendation} currentKcal={currentTargets.kcal} />
        )}
      </>
    );
  }
  return (
    <ListCard>
      <StepRow
        title={getText('coach.startingGuess')}
        subtitle={getText('coachExplanation.formula', {
          dayCount: MIN_COMPLETE_DAY_COUNT,
          weighInCount: MIN_WEIGH_IN_COUNT,
          windowDays: WINDOW_DAYS,
        })}
        value={appendUnit(formatEstimate(formulaKcal), 'kcal')}
      />
    </ListCard>
  );
}

export function CoachExplanationScreen({ navigation }: ScreenProps<'CoachExplanation'>) {
  const overview = useCoachOverview();
  return (
    <Screen header={<ScreenHeader title={getText('coach.explain')} />}>
      <Card>
        <Text>{getText('coachExplanation.intro')}</Text>
      </Card>
      {overview ? <Steps overview={overview} /> : <LoadingState />}
      <Notice
        message={getText('coachExplanation.limits', { kcal: formatKcal(MIN_COMPLETE_DAY_KCAL) })}
      />
      <Button
        title={getText('coachExplanation.changeGoal')}
        variant="secondary"
        onPress={() => navigation.navigate('Profile')}
      />
    </Screen>
  );
}
