import { makeStyles } from '@rneui/themed';
import { FlashList } from '@shopify/flash-list';

import { Badge } from '../../components/base/Badge';
import { Button } from '../../components/base/Button';
import { Card, ListCardItem } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { LIST_CONTENT_STYLE, Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { TargetSummary } from '../../components/targets/TargetSummary';
import { listTargetSets } from '../../db/repositories/targetSets';
import { targetSets } from '../../db/schema/records';
import { useCurrentTargetSet } from '../../hooks/useCurrentTargetSet';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { listTargetPeriods, type TargetPeriod } from './targetHistory';
import { TargetHistoryRow } from './TargetHistoryRow';

function CurrentTargets({ targetSet, periodText }: TargetPeriod) {
  return (
    <Column gap="md" style={useStyles().current}>
      <Card>
        <Row wraps gap="sm" justify="space-between">
          <Caption>{periodText}</Caption>
          <Badge label={getText(`targets.origins.${targetSet.origin}`)} />
        </Row>
        <TargetSummary targets={targetSet} />
      </Card>
      <SectionLabel>{getText('targets.history')}</SectionLabel>
    </Column>
  );
}

export function TargetsScreen({ navigation }: ScreenProps<'Targets'>) {
  const currentSetId = useCurrentTargetSet()?.id;
  const periods = useDatabaseQuery({
    key: ['targetPeriods'],
    tables: [targetSets],
    read: async (connection) => listTargetPeriods(await listTargetSets(connection)),
  });
  const currentPeriod = periods?.find(({ targetSet }) => targetSet.id === currentSetId);
  const otherPeriods = periods?.filter((period) => period !== currentPeriod) ?? [];

  return (
    <Screen
      header={<ScreenHeader title={getText('targets.title')} />}
      footer={
        <Button
          title={getText('targets.change')}
          onPress={() => navigation.navigate('TargetsEditor', {})}
        />
      }
      hasOwnScroll
    >
      {currentPeriod ? (
        <FlashList
          data={otherPeriods}
          keyExtractor={({ targetSet }) => targetSet.id}
          contentContainerStyle={LIST_CONTENT_STYLE}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<CurrentTargets {...currentPeriod} />}
          ListEmptyComponent={
            <Card>
              <Caption>{getText('targets.noHistory')}</Caption>
            </Card>
          }
          renderItem={({ item, index }) => (
            <ListCardItem index={index} itemCount={otherPeriods.length}>
              <TargetHistoryRow {...item} />
            </ListCardItem>
          )}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ current: { paddingBottom: spacing.md } }));
