import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/base/Button';
import { Card, ListCard } from '../../components/base/Card';
import { ListRow } from '../../components/base/ListRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { WeighInRow } from '../../components/weight/WeighInRow';
import { profiles, weighIns } from '../../db/schema/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useWeighInHistory } from '../../hooks/useWeighInHistory';
import { getText } from '../../localization/text';
import { loadWeightOverview } from '../../services/weight/weightOverview';
import { useToday } from '../../stores/dateStore';
import { GoalRow } from './GoalRow';
import { TrendCard } from './TrendCard';

const DEFAULT_DAY_COUNT = 90;
const RECENT_ROW_COUNT = 7;

export function WeightScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const overview = useDatabaseQuery({
    key: ['weightOverview', today, dayCount],
    tables: [weighIns, profiles],
    read: (connection) => loadWeightOverview(connection, today, dayCount),
    keepsPreviousResult: true,
  });
  // The extra row shows whether there are more.
  const history = useWeighInHistory(RECENT_ROW_COUNT + 1);
  const header = <TabHeader title={getText('tabs.weight')} />;

  if (overview === undefined || !history) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }

  const addButton = (
    <Button
      title={getText('weight.add')}
      icon="add"
      onPress={() => navigation.navigate('WeighInEditor')}
    />
  );

  return (
    <Screen header={header}>
      {overview ? (
        <>
          <TrendCard overview={overview} dayCount={dayCount} onDayCountChange={setDayCount} />
          {addButton}
          <GoalRow goal={overview.goal} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="analytics-outline"
            title={getText('weight.emptyTitle')}
            message={getText('weight.emptyMessage')}
          >
            {addButton}
          </EmptyState>
        </Card>
      )}
      <ListCard>
        {history.slice(0, RECENT_ROW_COUNT).map((weighIn) => (
          <WeighInRow key={weighIn.date} weighIn={weighIn} />
        ))}
        {history.length > RECENT_ROW_COUNT && (
          <ListRow
            title={getText('weight.history')}
            hasChevron
            onPress={() => navigation.navigate('WeighInHistory')}
          />
        )}
      </ListCard>
    </Screen>
  );
}
