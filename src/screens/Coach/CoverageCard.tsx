import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Badge } from '../../components/base/Badge';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading } from '../../components/base/Text';
import { listDates, type DateRange, type LocalDate } from '../../domain/dates';
import {
  getIntakeWindow,
  getWeighInWindow,
  MIN_COMPLETE_DAY_COUNT,
  MIN_COMPLETE_DAY_KCAL,
  MIN_WEIGH_IN_COUNT,
  WINDOW_DAYS,
  type ExpenditureEstimate,
} from '../../domain/expenditure';
import { formatDate } from '../../localization/formatDates';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { useToday } from '../../stores/dateStore';

interface CoverageRowProps {
  label: string;
  range: DateRange;
  coveredDates: readonly LocalDate[];
  requiredCount: number;
}

function CoverageRow({ label, range, coveredDates, requiredCount }: CoverageRowProps) {
  const styles = useStyles();
  return (
    <Column accessible gap="xs">
      <Row wraps justify="space-between">
        <Caption>{label}</Caption>
        <Caption>
          {getText('coach.coverage.count', { count: coveredDates.length, required: requiredCount })}
        </Caption>
      </Row>
      <Row style={styles.cells}>
        {listDates(range).map((date) => (
          <View key={date} style={[styles.cell, coveredDates.includes(date) && styles.covered]} />
        ))}
      </Row>
    </Column>
  );
}

/** Shows the windows of `estimate`, which stay fixed for the week once they hold enough data. */
export function CoverageCard({ estimate }: { estimate: ExpenditureEstimate }) {
  const { calculatedOn, confidence, completeDates, weighInDates } = estimate;
  const isFromToday = calculatedOn === useToday();
  const hasEnoughData = confidence === 'ok';

  return (
    <Card>
      <Row wraps gap="xs" justify="space-between">
        <Heading>
          {getText(isFromToday ? 'coach.coverage.title' : 'coach.coverage.fixedTitle', {
            count: WINDOW_DAYS,
            date: formatDate(calculatedOn, 'dayMonth'),
          })}
        </Heading>
        <Badge
          label={getText(hasEnoughData ? 'coach.coverage.enough' : 'coach.coverage.notEnough')}
          tone={hasEnoughData ? 'primary' : 'warning'}
        />
      </Row>
      <CoverageRow
        label={getText('coach.coverage.days')}
        range={getIntakeWindow(calculatedOn)}
        coveredDates={completeDates}
        requiredCount={MIN_COMPLETE_DAY_COUNT}
      />
      <CoverageRow
        label={getText('coach.coverage.weighIns')}
        range={getWeighInWindow(calculatedOn)}
        coveredDates={weighInDates}
        requiredCount={MIN_WEIGH_IN_COUNT}
      />
      {!hasEnoughData && (
        <Caption>
          {getText('coach.coverage.rule', {
            kcal: formatKcal(MIN_COMPLETE_DAY_KCAL),
            windowDays: WINDOW_DAYS,
          })}
        </Caption>
      )}
      {!isFromToday && <Caption>{getText('coach.coverage.fixedRule')}</Caption>}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cells: { gap: 3 },
  cell: { flex: 1, height: 14, borderRadius: 4, backgroundColor: colors.track },
  covered: { backgroundColor: colors.primary },
}));
