import { makeStyles } from '@rneui/themed';
import { View, type ViewStyle } from 'react-native';

import { Card } from '../../components/base/Card';
import { Row } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { HeroFigure } from '../../components/charts/HeroFigure';
import type { DateRange } from '../../domain/dates';
import { isAveragedDay, type IntakeAverage, type IntakeDay } from '../../domain/intakeSummary';
import { joinDetails } from '../../localization/formatAmounts';
import { formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { useToday } from '../../stores/dateStore';
import { IntakeChart, UNCOUNTED_BAR_OPACITY } from './IntakeChart';

interface IntakeCardProps {
  range: DateRange;
  days: IntakeDay[];
  average: IntakeAverage | null;
}

function LegendItem({ label, swatchStyle }: { label: string; swatchStyle: ViewStyle }) {
  return (
    <Row gap="xs">
      <View style={swatchStyle} />
      <Caption>{label}</Caption>
    </Row>
  );
}

export function IntakeCard({ range, days, average }: IntakeCardProps) {
  const styles = useStyles();
  const today = useToday();
  const dayCount = getText('trends.dayCount', {
    count: average?.dayCount ?? 0,
    total: days.length,
  });
  const summary = average
    ? getText('trends.chartSummary', { average: formatKcal(average.eaten), days: dayCount })
    : getText('trends.uncountedSummary');

  return (
    <Card>
      <HeroFigure
        label={getText('trends.average')}
        value={average ? formatNumber(average.eaten) : getText('nutrients.unknown')}
        unit={getText('coach.kcalPerDay')}
        caption={joinDetails(
          dayCount,
          average && getText('trends.target', { kcal: formatKcal(average.target) }),
        )}
      />
      <IntakeChart key={range.startDate} range={range} days={days} summary={summary} />
      <Row wraps gap="md" aria-hidden>
        <LegendItem label={getText('trends.legendEaten')} swatchStyle={styles.bar} />
        <LegendItem label={getText('trends.legendTarget')} swatchStyle={styles.target} />
        {days.some((day) => day.eaten && !isAveragedDay(day, today)) && (
          <LegendItem
            label={getText('trends.legendUncounted')}
            swatchStyle={{ ...styles.bar, opacity: UNCOUNTED_BAR_OPACITY }}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.primary },
  target: { width: 12, height: 2, backgroundColor: colors.text },
}));
