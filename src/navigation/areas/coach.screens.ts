import { CoachUpdater } from '../../components/coach/CoachUpdater';
import { useHasCoachBadge } from '../../hooks/useCoach';
import { CoachScreen } from '../../screens/Coach/CoachScreen';
import { CoachExplanationScreen } from '../../screens/CoachExplanation/CoachExplanationScreen';
import { GoalWeightScreen } from '../../screens/GoalWeight/GoalWeightScreen';
import { TrendsScreen } from '../../screens/Trends/TrendsScreen';
import { WeighInEditorScreen } from '../../screens/WeighInEditor/WeighInEditorScreen';
import { WeighInHistoryScreen } from '../../screens/WeighInHistory/WeighInHistoryScreen';
import { WeightScreen } from '../../screens/Weight/WeightScreen';
import type { Area } from './area';

export const coachArea: Area = {
  screens: {
    CoachExplanation: CoachExplanationScreen,
    GoalWeight: GoalWeightScreen,
    Trends: TrendsScreen,
    WeighInEditor: WeighInEditorScreen,
    WeighInHistory: WeighInHistoryScreen,
  },
  tabs: { Weight: WeightScreen, Coach: CoachScreen },
  BackgroundTask: CoachUpdater,
  useHasCoachBadge,
};
