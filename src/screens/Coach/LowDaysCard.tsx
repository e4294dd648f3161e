import { makeStyles } from '@rneui/themed';

import { ButtonRow } from '../../components/base/ButtonRow';
import { Icon } from '../../components/base/Icon';
import { Column, Row } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { showUndoToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import type { DailyIntake } from '../../domain/expenditure';
import { useAction } from '../../hooks/useAction';
import { useOpenDiary } from '../../hooks/useOpenDiary';
import { formatDate } from '../../localization/formatDates';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { clearDayStatus, setDayIncomplete } from '../../services/coach/dayStatus';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { StatusCard } from './StatusCard';

function LowDay({ day }: { day: DailyIntake }) {
  const styles = useStyles();
  const services = useServices();
  const openDiary = useOpenDiary();
  const date = formatDate(day.date, 'short');
  const reviewAction = useAction(async (isIncomplete: boolean) => {
    await setDayIncomplete(services, day.date, isIncomplete);
    const message = getText(`coach.lowDays.${isIncomplete ? 'excluded' : 'kept'}`, { date });
    showUndoToast(message, () => clearDayStatus(services, day.date));
  });

  return (
    <Column>
      <Touchable onPress={() => openDiary(day.date)}>
        <Row gap="sm" style={styles.link}>
          <Text variant="bodyMedium" style={styles.date}>
            {date}
          </Text>
          <Text variant="bodyStrong">{formatKcal(day.kcal)}</Text>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
      </Touchable>
      <ButtonRow
        buttons={[
          {
            title: getText('coach.lowDays.incomplete'),
            accessibilityLabel: getText('coach.lowDays.markIncomplete', { date }),
            variant: 'secondary',
            onPress: () => reviewAction.run(true),
          },
          {
            title: getText('coach.lowDays.complete'),
            accessibilityLabel: getText('coach.lowDays.markComplete', { date }),
            variant: 'secondary',
            onPress: () => reviewAction.run(false),
          },
        ]}
      />
    </Column>
  );
}

export function LowDaysCard({ days }: { days: readonly DailyIntake[] }) {
  return (
    <StatusCard
      icon="help-circle-outline"
      title={getText('coach.lowDays.title', { count: days.length })}
      message={getText('coach.lowDays.message')}
    >
      {days.map((day) => (
        <LowDay key={day.date} day={day} />
      ))}
    </StatusCard>
  );
}

const useStyles = makeStyles({ link: { minHeight: MIN_TOUCH_TARGET }, date: { flex: 1 } });
