import { makeStyles } from '@rneui/themed';
import { isSameYear } from 'date-fns';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { parseLocalDate, type DateRange } from '../../domain/dates';
import {
  MIN_TODAY_PCT_OF_TARGET,
  summarizeIntake,
  type IntakeDay,
} from '../../domain/intakeSummary';
import { useOpenDiary } from '../../hooks/useOpenDiary';
import { formatDate } from '../../localization/formatDates';
import { getText } from '../../localization/text';
import { useToday } from '../../stores/dateStore';
import { IntakeCard } from './IntakeCard';
import { MacroAveragesCard } from './MacroAveragesCard';
import { PERIODS, useTrends } from './useTrends';

function formatRange({ startDate, endDate }: DateRange): string {
  const isWithinOneYear = isSameYear(parseLocalDate(startDate), parseLocalDate(endDate));
  return getText('trends.range', {
    start: formatDate(startDate, isWithinOneYear ? 'dayMonth' : 'withYear'),
    end: formatDate(endDate, 'withYear'),
  });
}

function PeriodSummary({ range, days }: { range: DateRange; days: IntakeDay[] }) {
  const today = useToday();
  const openDiary = useOpenDiary();
  if (!days.some((day) => day.eaten)) {
    return (
      <Card>
        <EmptyState
          icon="stats-chart-outline"
          title={getText('trends.emptyTitle')}
          message={getText('trends.emptyMessage')}
        >
          <Button title={getText('trends.logFood')} onPress={() => openDiary(today)} />
        </EmptyState>
      </Card>
    );
  }
  const summary = summarizeIntake(days, today);
  return (
    <>
      <IntakeCard range={range} days={days} average={summary.kcal} />
      {summary.kcal && <MacroAveragesCard summary={summary} totalDayCount={days.length} />}
      <Caption align="center">
        {getText('trends.rule', { percent: MIN_TODAY_PCT_OF_TARGET })}
      </Caption>
    </>
  );
}

export function TrendsScreen() {
  const styles = useStyles();
  const { period, selectPeriod, pageIndex, setPageIndex, range, page } = useTrends();
  return (
    <Screen header={<ScreenHeader title={getText('trends.title')} />}>
      <SegmentedControl
        label={getText('trends.period')}
        options={PERIODS.map((value) => ({ value, label: getText(`trends.periods.${value}`) }))}
        value={period}
        onChange={selectPeriod}
      />
      <Row>
        <IconButton
          icon="chevron-back"
          label={getText('trends.earlier')}
          variant="accent"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.range}>
          {formatRange(range)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={getText('trends.later')}
          variant="accent"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
      {page ? <PeriodSummary {...page} /> : <LoadingState />}
    </Screen>
  );
}

const useStyles = makeStyles({ range: { flex: 1 } });
