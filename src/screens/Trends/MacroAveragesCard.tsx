import { Card } from '../../components/base/Card';
import { ProgressBar } from '../../components/base/ProgressBar';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading, Text } from '../../components/base/Text';
import type { IntakeAverage, IntakeSummary } from '../../domain/intakeSummary';
import { MACROS, type Macro } from '../../domain/nutrition';
import { formatGrams, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';

function MacroAverage({ macro, average }: { macro: Macro; average: IntakeAverage }) {
  const { eaten, target } = average;
  return (
    <Column accessible gap="xs">
      <Row wraps justify="space-between">
        <Text variant="bodyMedium">{getText(`nutrients.${macro}`)}</Text>
        <Text color="textSecondary" isTabular>
          {getText('trends.eaten', { eaten: formatNumber(eaten), target: formatGrams(target) })}
        </Text>
      </Row>
      <ProgressBar fraction={eaten / target} color={macro} />
    </Column>
  );
}

interface MacroAveragesCardProps {
  summary: IntakeSummary;
  totalDayCount: number;
}

export function MacroAveragesCard({ summary, totalDayCount }: MacroAveragesCardProps) {
  const dayCount = summary.protein?.dayCount ?? 0;
  return (
    <Card>
      <Row wraps gap="xs" justify="space-between">
        <Heading>{getText('trends.macros')}</Heading>
        <Caption>{getText('trends.dayCount', { count: dayCount, total: totalDayCount })}</Caption>
      </Row>
      {MACROS.map((macro) => {
        const average = summary[macro];
        return average && <MacroAverage key={macro} macro={macro} average={average} />;
      })}
      {dayCount === 0 && <Caption>{getText('trends.noMacros')}</Caption>}
    </Card>
  );
}
