import { makeStyles } from '@rneui/themed';

import { IconTile } from '../../components/base/IconTile';
import { Column } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { useServices } from '../../context/ServicesContext';
import { sumEntries, type Destination } from '../../domain/diary';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import { useAction } from '../../hooks/useAction';
import { useDiaryActions } from '../../hooks/useDiaryActions';
import { joinDetails } from '../../localization/formatAmounts';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { copyEntries } from '../../services/diary/editEntries';
import { useToday } from '../../stores/dateStore';

interface RepeatMealButtonProps {
  destination: Destination;
  previousEntries: DiaryEntry[];
}

export function RepeatMealButton({ destination, previousEntries }: RepeatMealButtonProps) {
  const styles = useStyles();
  const services = useServices();
  const { reportAddition } = useDiaryActions();
  const isToday = destination.date === useToday();
  const repeatAction = useAction(async () =>
    reportAddition(await copyEntries(services, previousEntries, destination.date)),
  );
  const title = getText(isToday ? 'today.sameAsYesterday' : 'today.sameAsDayBefore');
  const foods = joinDetails(
    formatKcal(sumEntries(previousEntries, 'eaten').kcal),
    previousEntries.map(({ name }) => name).join(', '),
  );

  return (
    <Touchable
      aria-label={getText('today.repeatMeal', {
        action: title,
        meal: getText(`meals.${destination.meal}`),
        foods,
      })}
      onPress={() => repeatAction.run()}
      style={styles.button}
    >
      <IconTile icon="repeat" />
      <Column isFlexible>
        <Text variant="bodyMedium" color="primary">
          {title}
        </Text>
        <Caption numberOfLines={1}>{foods}</Caption>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
