import { makeStyles } from '@rneui/themed';
import Animated, { FadeIn, LayoutAnimationConfig, LinearTransition } from 'react-native-reanimated';

import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/base/Stack';
import { Caption, Heading } from '../../components/base/Text';
import type { LocalDate } from '../../domain/dates';
import { filterByStatus, sumEntries, type Destination } from '../../domain/diary';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import { joinDetails } from '../../localization/formatAmounts';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { openAddFood } from '../../stores/addFoodStore';
import { ANIMATION_DURATION_MS, radii } from '../../theme/tokens';
import { EntryRow } from './EntryRow';
import { RepeatMealButton } from './RepeatMealButton';
import { useEntryMenus } from './useEntryMenus';

const ENTERING = FadeIn.duration(ANIMATION_DURATION_MS);
const LAYOUT = LinearTransition.duration(ANIMATION_DURATION_MS);

interface MealSectionProps {
  destination: Destination;
  entries: DiaryEntry[];
  /** Differs from `destination.date` while that day loads. */
  entriesDate: LocalDate;
  /** What was eaten at this meal on the day before. */
  previousEntries: DiaryEntry[];
}

function formatSubtotal(entries: DiaryEntry[]): string {
  const hasEaten = filterByStatus(entries, 'eaten').length > 0;
  const hasPlanned = filterByStatus(entries, 'planned').length > 0;
  return joinDetails(
    hasEaten && formatKcal(sumEntries(entries, 'eaten').kcal),
    hasPlanned &&
      getText('balance.planned', { kcal: formatKcal(sumEntries(entries, 'planned').kcal) }),
  );
}

export function MealSection({
  destination,
  entries,
  entriesDate,
  previousEntries,
}: MealSectionProps) {
  const styles = useStyles();
  const { showMealMenu } = useEntryMenus();
  const meal = getText(`meals.${destination.meal}`);
  const hasEntries = entries.length > 0;

  return (
    <Animated.View role="group" aria-label={meal} layout={LAYOUT} style={styles.card}>
      <Row style={styles.header}>
        <Row wraps isFlexible align="baseline" style={styles.title}>
          <Heading>{meal}</Heading>
          {hasEntries && <Caption>{formatSubtotal(entries)}</Caption>}
        </Row>
        {hasEntries && (
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={18}
            label={getText('today.mealOptions', { meal })}
            variant="plain"
            onPress={() => showMealMenu(destination, entries)}
          />
        )}
        <IconButton
          icon="add"
          label={getText('addFood.addToMeal', { meal })}
          variant="secondary"
          diameter={32}
          onPress={() => openAddFood({ name: 'browse' }, destination)}
        />
      </Row>
      <LayoutAnimationConfig key={entriesDate} skipEntering>
        {entries.map((entry) => (
          <Animated.View key={entry.id} entering={ENTERING} layout={LAYOUT}>
            <EntryRow entry={entry} />
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      {!hasEntries && previousEntries.length > 0 && (
        <RepeatMealButton destination={destination} previousEntries={previousEntries} />
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  header: { paddingLeft: spacing.lg, paddingRight: 10 },
  title: { columnGap: 10 },
}));
