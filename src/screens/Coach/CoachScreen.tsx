import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { useCoachOverview } from '../../hooks/useCoach';
import { getText } from '../../localization/text';
import { AdviceCard } from './AdviceCard';
import { CoverageCard } from './CoverageCard';
import { EstimateCard } from './EstimateCard';
import { LowDaysCard } from './LowDaysCard';
import { MissingDataCard } from './MissingDataCard';

export function CoachScreen() {
  const overview = useCoachOverview();
  return (
    <Screen header={<TabHeader title={getText('tabs.coach')} />}>
      {overview ? (
        <>
          <EstimateCard overview={overview} />
          <AdviceCard overview={overview} />
          {overview.estimate.confidence === 'low' && <MissingDataCard overview={overview} />}
          {overview.lowDays.length > 0 && <LowDaysCard days={overview.lowDays} />}
          <CoverageCard estimate={overview.estimate} />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
