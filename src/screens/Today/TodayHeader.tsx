import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';

import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import type { LocalDate } from '../../domain/dates';
import { getLastPlannableDate } from '../../domain/diary';
import type { Day } from '../../hooks/useDay';
import { formatDate, formatRelativeDate } from '../../localization/formatDates';
import { getText } from '../../localization/text';
import { showDatePicker } from '../../stores/datePickerStore';
import { selectDate, useToday } from '../../stores/dateStore';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/tokens';
import { useEntryMenus } from './useEntryMenus';

export function TodayHeader({ date, day }: { date: LocalDate; day: Day | undefined }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { showDayMenu } = useEntryMenus();
  const title = formatRelativeDate(date, today);

  return (
    <Row gap="sm" style={styles.header}>
      <Touchable
        aria-label={getText('today.openCalendar', { date: title })}
        onPress={() =>
          showDatePicker({ value: date, maxDate: getLastPlannableDate(today), onPick: selectDate })
        }
        style={styles.titleButton}
      >
        <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {formatDate(date, 'long')}
        </Caption>
        <Row gap="xs">
          <Text
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Row>
      </Touchable>
      {date !== today && (
        <IconButton
          icon="today-outline"
          label={getText('today.backToToday')}
          variant="secondary"
          onPress={() => selectDate(today)}
        />
      )}
      <IconButton
        icon="stats-chart-outline"
        iconSize={20}
        label={getText('today.trends')}
        onPress={() => navigation.navigate('Trends')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={getText('today.dayOptions')}
        onPress={() => day && showDayMenu(day)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titleButton: { flex: 1 },
  title: { flexShrink: 1 },
}));
