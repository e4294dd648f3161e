import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { FlashList } from '@shopify/flash-list';

import { Button } from '../../components/base/Button';
import { Card, ListCardItem } from '../../components/base/Card';
import { Column } from '../../components/base/Stack';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { LIST_CONTENT_STYLE, Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { getText } from '../../localization/text';
import { GoalRow } from './GoalRow';
import { TrendCard } from './TrendCard';
import { useWeightScreen } from './useWeightScreen';
import { WeighInRow } from './WeighInRow';

/** A new weigh-in is inserted at the top, which must not scroll the chart away. */
const SCROLL_ANCHORING = { disabled: true };

export function WeightScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { overview, history, dayCount, setDayCount, loadMoreHistory } = useWeightScreen();

  const summary = (
    <Column gap="md" style={styles.summary}>
      {overview ? (
        <TrendCard overview={overview} dayCount={dayCount} onDayCountChange={setDayCount} />
      ) : (
        <Card>
          <EmptyState
            icon="analytics-outline"
            title={getText('weight.emptyTitle')}
            message={getText('weight.emptyMessage')}
          />
        </Card>
      )}
      <Button
        title={getText('weight.add')}
        icon="add"
        onPress={() => navigation.navigate('WeighInEditor')}
      />
      {overview && <GoalRow goal={overview.goal} />}
    </Column>
  );

  return (
    <Screen header={<TabHeader title={getText('tabs.weight')} />} hasOwnScroll>
      {overview === undefined || !history ? (
        <LoadingState />
      ) : (
        <FlashList
          data={history}
          keyExtractor={(weighIn) => weighIn.date}
          renderItem={({ item, index }) => (
            <ListCardItem index={index} itemCount={history.length}>
              <WeighInRow weighIn={item} />
            </ListCardItem>
          )}
          ListHeaderComponent={summary}
          onEndReached={loadMoreHistory}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ summary: { paddingBottom: spacing.md } }));
