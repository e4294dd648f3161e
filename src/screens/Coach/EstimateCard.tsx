import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { HeroFigure } from '../../components/charts/HeroFigure';
import type { ExpenditureEstimate } from '../../domain/expenditure';
import { formatEstimate, formatLikelyRange } from '../../localization/formatEstimates';
import { getText } from '../../localization/text';
import type { CoachOverview } from '../../services/coach/coachOverview';
import { ExpenditureChart } from './ExpenditureChart';

interface EstimateCardProps {
  overview: CoachOverview;
  history: ExpenditureEstimate[];
}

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

export function EstimateCard({ overview, history }: EstimateCardProps) {
  const navigation = useNavigation();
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
      {history.some((estimate) => estimate.confidence === 'ok') && (
        <ExpenditureChart history={history} />
      )}
    </Card>
  );
}
