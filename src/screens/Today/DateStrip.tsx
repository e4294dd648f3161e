import { makeStyles } from '@rneui/themed';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ProgressRing } from '../../components/base/ProgressRing';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { listDates, parseLocalDate, shiftDate, type LocalDate } from '../../domain/dates';
import { getLastPlannableDate } from '../../domain/diary';
import { formatDate } from '../../localization/formatDates';
import { formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { selectDate, useToday } from '../../stores/dateStore';
import { COMPACT_FONT_SCALE_LIMIT, radii } from '../../theme/tokens';
import { getStripRange, STRIP_DAY_COUNT, useStripIntakes } from './useStripIntakes';

const SWIPE_ACTIVATION_DISTANCE = 24;

export function DateStrip({ selectedDate }: { selectedDate: LocalDate }) {
  const styles = useStyles();
  const today = useToday();
  const lastDate = getLastPlannableDate(today);
  const range = getStripRange(selectedDate, today);
  const intakes = useStripIntakes(range);

  function shiftWeek(direction: 1 | -1) {
    const date = shiftDate(selectedDate, direction * STRIP_DAY_COUNT);
    selectDate(date > lastDate ? lastDate : date);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful) shiftWeek(translationX < 0 ? 1 : -1);
    });

  const weekActionProps = {
    accessibilityActions: [
      { name: 'previousWeek', label: getText('today.previousWeek') },
      { name: 'nextWeek', label: getText('today.nextWeek') },
    ],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      shiftWeek(nativeEvent.actionName === 'nextWeek' ? 1 : -1),
  };

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="tablist" style={styles.strip}>
        {listDates(range).map((date) => {
          const { kcal = 0, targetKcal = 0 } = intakes.get(date) ?? {};
          return (
            <Touchable
              key={date}
              role="tab"
              aria-selected={date === selectedDate}
              aria-label={getText('today.stripDay', {
                date: formatDate(date, 'long'),
                kcal: formatKcal(kcal),
              })}
              disabled={date > lastDate}
              onPress={() => selectDate(date)}
              style={[styles.day, date === selectedDate && styles.selectedDay]}
              {...weekActionProps}
            >
              <Text
                variant="badge"
                color={date === today ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatDate(date, 'weekdayInitial')}
              </Text>
              <ProgressRing fraction={kcal / targetKcal} size={34} strokeWidth={3}>
                <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                  {formatNumber(parseLocalDate(date).getDate())}
                </Text>
              </ProgressRing>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selectedDay: { backgroundColor: colors.surface },
}));
