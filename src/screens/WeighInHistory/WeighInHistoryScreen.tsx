import { useState } from 'react';
import { FlatList } from 'react-native';

import { ListCardItem } from '../../components/base/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { LIST_CONTENT_STYLE, Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { WeighInRow } from '../../components/weight/WeighInRow';
import { useWeighInHistory } from '../../hooks/useWeighInHistory';
import { getText } from '../../localization/text';

const INITIAL_ROW_COUNT = 60;

export function WeighInHistoryScreen() {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const history = useWeighInHistory(rowCount);

  function loadMoreRows() {
    // Each read starts at the newest row, so doubling keeps the total work linear.
    if (history?.length === rowCount) setRowCount(rowCount * 2);
  }

  return (
    <Screen header={<ScreenHeader title={getText('weight.history')} />} hasOwnScroll>
      {history ? (
        <FlatList
          data={history}
          keyExtractor={(weighIn) => weighIn.date}
          renderItem={({ item, index }) => (
            <ListCardItem index={index} itemCount={history.length}>
              <WeighInRow weighIn={item} />
            </ListCardItem>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="analytics-outline"
              title={getText('weight.emptyTitle')}
              message={getText('weight.emptyMessage')}
            />
          }
          onEndReached={loadMoreRows}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
