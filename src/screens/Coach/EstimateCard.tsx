import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { HeroFigure } from '../../components/charts/HeroFigure';
import { Notice } from '../../components/feedback/Notice';
import { isImplausibleEstimate } from '../../domain/expenditure';
import { formatEstimate, formatLikelyRange } from '../../localization/formatEstimates';
import { getText } from '../../localization/text';
import type { CoachOverview } from '../../services/coach/coachOverview';
import { CHART_HEIGHT, ExpenditureChart } from './ExpenditureChart';
import { useWeeklyEstimates } from './useWeeklyEstimates';

function describeEstimate({ estimate, formulaKcal }: CoachOverview) {
  if (estimate.confidence === 'ok') {
    return {
      label: getText('coach.burn'),
      value: formatEstimate(estimate.expenditureKcal),
      caption: getText('coach.likelyRange', formatLikelyRange(estimate)),
    };
  }
  return {
    label: getText('coach.startingGuess'),
    value: formatEstimate(formulaKcal),
    caption: getText('coach.startingGuessCaption'),
  };
}

/** `useWeeklyEstimates` renders its caller on each focus change, when `history` is the same. */
const MemoizedExpenditureChart = memo(ExpenditureChart);

/** Loads after the rest of the screen, in a space that is reserved when a chart is certain. */
function HistoryChart({ hasCurrentEstimate }: { hasCurrentEstimate: boolean }) {
  const history = useWeeklyEstimates();
  if (history?.some((estimate) => estimate.confidence === 'ok')) {
    return <MemoizedExpenditureChart history={history} />;
  }
  return hasCurrentEstimate ? <View style={{ height: CHART_HEIGHT }} /> : null;
}

export function EstimateCard({ overview }: { overview: CoachOverview }) {
  const navigation = useNavigation();
  const { estimate, formulaKcal } = overview;
  return (
    <Card>
      <HeroFigure
        {...describeEstimate(overview)}
        unit={getText('coach.kcalPerDay')}
        trailing={
          <IconButton
            icon="information-circle-outline"
            label={getText('coach.explain')}
            variant="accent"
            onPress={() => navigation.navigate('CoachExplanation')}
          />
        }
      />
      {formulaKcal !== null && isImplausibleEstimate(estimate, formulaKcal) && (
        <Notice tone="warning" message={getText('coach.implausible')} />
      )}
      <HistoryChart hasCurrentEstimate={estimate.confidence === 'ok'} />
    </Card>
  );
}
