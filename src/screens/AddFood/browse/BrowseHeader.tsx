import { makeStyles } from '@rneui/themed';

import { Icon, type IconName } from '../../../components/base/Icon';
import { IconButton } from '../../../components/base/IconButton';
import { Row } from '../../../components/base/Stack';
import { Caption, Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { sumEntries } from '../../../domain/diary';
import { MEALS, type Meal } from '../../../domain/records/diaryEntry';
import { useDay } from '../../../hooks/useDay';
import { formatBalance } from '../../../localization/formatBalance';
import { formatRelativeDate } from '../../../localization/formatDates';
import { getText } from '../../../localization/text';
import { useToday } from '../../../stores/dateStore';
import { showMenu } from '../../../stores/dialogStore';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { formatAddTitle } from '../destinationText';
import type { StepProps } from '../stepProps';

const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'cafe-outline',
  lunch: 'sunny-outline',
  dinner: 'moon-outline',
  snacks: 'nutrition-outline',
};

export function BrowseHeader({ destination, onDestinationChange, onBack }: StepProps) {
  const styles = useStyles();
  const today = useToday();
  const day = useDay(destination.date);
  const title = formatAddTitle(destination, today);
  const balance = day && formatBalance(day.targets.kcal, sumEntries(day.entries, 'eaten').kcal);

  function showMealMenu() {
    showMenu(
      getText('addFood.chooseMeal'),
      MEALS.map((meal) => ({
        label: getText(`meals.${meal}`),
        icon: MEAL_ICONS[meal],
        onPress: () => onDestinationChange({ ...destination, meal }),
      })),
    );
  }

  return (
    <Row style={styles.header}>
      <Row wraps isFlexible justify="space-between">
        <Touchable
          aria-label={`${title}. ${getText('addFood.chooseMeal')}`}
          onPress={showMealMenu}
          style={styles.mealButton}
        >
          <Text variant="section" style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Touchable>
        <Caption>
          {destination.date === today ? balance : formatRelativeDate(destination.date, today)}
        </Caption>
      </Row>
      <IconButton icon="close" label={getText('addFood.close')} variant="plain" onPress={onBack} />
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flexShrink: 1 },
  mealButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
  },
}));
