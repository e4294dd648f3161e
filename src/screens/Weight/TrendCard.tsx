import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Card } from '../../components/base/Card';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Caption, Text } from '../../components/base/Text';
import { HeroFigure } from '../../components/charts/HeroFigure';
import { countDaysBetween } from '../../domain/dates';
import { MAX_TREND_GAP_DAYS } from '../../domain/trend';
import { useWeightUnit } from '../../hooks/useSettings';
import { formatWeightChange, formatWeightValue } from '../../localization/formatWeights';
import { formatDate } from '../../localization/formatDates';
import { getText } from '../../localization/text';
import type { WeightOverview } from '../../services/weight/weightOverview';
import { radii } from '../../theme/tokens';
import { WeightChart } from './WeightChart';

const DAY_COUNTS = [30, 90, 365];

interface TrendCardProps {
  overview: WeightOverview;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

function findHint({ weighIns, range }: WeightOverview): string | null {
  const latest = weighIns.at(-1);
  if (!latest) return null;
  if (countDaysBetween(latest.date, range.endDate) > MAX_TREND_GAP_DAYS) {
    return getText('weight.staleHint', { date: formatDate(latest.date, 'withYear') });
  }
  return weighIns.length === 1 ? getText('weight.firstHint') : null;
}

export function TrendCard({ overview, dayCount, onDayCountChange }: TrendCardProps) {
  const styles = useStyles();
  const unit = useWeightUnit();
  const { trendKg, weeklyRateKg, range } = overview;
  const hint = findHint(overview);

  return (
    <Card>
      <HeroFigure
        label={getText('weight.trend')}
        value={formatWeightValue(trendKg, unit)}
        unit={getText(`units.${unit}`)}
        trailing={
          weeklyRateKg !== null && (
            <View style={styles.rate}>
              <Text variant="captionStrong" color="primary">
                {getText('weight.weeklyRate', { change: formatWeightChange(weeklyRateKg, unit) })}
              </Text>
            </View>
          )
        }
      />
      <WeightChart key={range.startDate} overview={overview} unit={unit} />
      {hint && <Caption>{hint}</Caption>}
      <SegmentedControl
        label={getText('weight.period')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: getText('weight.dayCount', { count }),
        }))}
        value={dayCount}
        onChange={onDayCountChange}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  rate: {
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
