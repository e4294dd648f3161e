import { Card } from '../../components/base/Card';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { convertFromKg } from '../../domain/units';
import { useWeightUnit } from '../../hooks/useSettings';
import { appendUnit, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';

/** Percent of body weight a week. */
const GOAL_RATES = [0.25, 0.5, 0.75, 1];

interface GoalRateCardProps {
  value: number;
  trendKg: number | null;
  onChange: (ratePercent: number) => void;
}

export function GoalRateCard({ value, trendKg, onChange }: GoalRateCardProps) {
  const unit = useWeightUnit();
  const weeklyChange = trendKg && convertFromKg((trendKg * value) / 100, unit);
  return (
    <Card>
      <Row wraps gap="xs" justify="space-between">
        <Text variant="bodyMedium">{getText('profile.rate')}</Text>
        {weeklyChange !== null && (
          <Text color="textSecondary">
            {getText('profile.rateWeight', {
              weight: appendUnit(formatNumber(weeklyChange, 1), unit),
            })}
          </Text>
        )}
      </Row>
      <SegmentedControl
        label={getText('profile.rate')}
        options={GOAL_RATES.map((rate) => ({
          value: rate,
          label: getText('profile.ratePercent', { percent: formatNumber(rate, 2) }),
        }))}
        value={value}
        onChange={onChange}
      />
      <Caption>{getText('profile.rateHint')}</Caption>
    </Card>
  );
}
