import { makeStyles } from '@rneui/themed';

import { Badge } from '../../components/base/Badge';
import { Column, Row } from '../../components/base/Stack';
import { Text } from '../../components/base/Text';
import { MacroLine } from '../../components/nutrition/MacroLine';
import { getTargetGrams } from '../../domain/targets';
import { formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { TargetPeriod } from './targetHistory';

export function TargetHistoryRow({ targetSet, periodText }: TargetPeriod) {
  return (
    <Column accessible style={useStyles().row}>
      <Row gap="sm" justify="space-between">
        <Column isFlexible>
          <Text variant="bodyMedium">{periodText}</Text>
        </Column>
        <Badge label={getText(`targets.origins.${targetSet.origin}`)} />
      </Row>
      <MacroLine prefix={formatKcal(targetSet.kcal)} grams={getTargetGrams(targetSet)} />
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
