import { makeStyles } from '@rneui/themed';

import { MACROS, type Macro } from '../../domain/nutrition';
import { formatGrams, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { Column, Row } from '../base/Stack';
import { Caption, Text } from '../base/Text';
import { MacroDot } from './MacroDot';

interface NutrientColumnsProps {
  /** Omit it to show the macros only. */
  kcal?: number;
  grams: Record<Macro, number | null>;
}

function NutrientColumn({ value, label, macro }: { value: string; label: string; macro?: Macro }) {
  return (
    <Column accessible align="center" style={useStyles().column}>
      <Text variant="figure" isTabular>
        {value}
      </Text>
      <Row gap="xs">
        {macro && <MacroDot macro={macro} />}
        <Caption>{label}</Caption>
      </Row>
    </Column>
  );
}

export function NutrientColumns({ kcal, grams }: NutrientColumnsProps) {
  return (
    <Row wraps gap="sm">
      {kcal !== undefined && (
        <NutrientColumn value={formatNumber(kcal)} label={getText('units.kcal')} />
      )}
      {MACROS.map((macro) => (
        <NutrientColumn
          key={macro}
          value={formatGrams(grams[macro])}
          label={getText(`nutrients.${macro}`)}
          macro={macro}
        />
      ))}
    </Row>
  );
}

const useStyles = makeStyles({ column: { flexGrow: 1, minWidth: 60 } });
