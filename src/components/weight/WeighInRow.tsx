import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../base/ListRow';
import { Column, Row } from '../base/Stack';
import { SwipeToDelete } from '../base/SwipeToDelete';
import { Caption, Text } from '../base/Text';
import type { SmoothedWeighIn } from '../../domain/trend';
import { runAction } from '../../hooks/useAction';
import { useDeleteWeighIn } from '../../hooks/useDeleteWeighIn';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatWeightValue } from '../../localization/formatWeights';
import { formatRelativeDate } from '../../localization/formatDates';
import { formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { useToday } from '../../stores/dateStore';

export function WeighInRow({ weighIn: { date, kg, trendKg } }: { weighIn: SmoothedWeighIn }) {
  const navigation = useNavigation();
  const today = useToday();
  const unit = useWeightUnit();
  const deleteWeighIn = useDeleteWeighIn();
  const Figures = useIsLargeText() ? Column : Row;

  return (
    <SwipeToDelete onDelete={() => void runAction(() => deleteWeighIn(date))}>
      {(deleteActionProps) => (
        <ListRow
          {...deleteActionProps}
          title={formatRelativeDate(date, today)}
          trailing={
            <Figures gap="sm" align="baseline">
              <Caption isTabular>
                {getText('weight.trendValue', { weight: formatWeightValue(trendKg, unit) })}
              </Caption>
              <Text variant="bodyStrong" isTabular>
                {formatWeight(kg, unit)}
              </Text>
            </Figures>
          }
          onPress={() => navigation.navigate('WeighInEditor', { date })}
        />
      )}
    </SwipeToDelete>
  );
}
