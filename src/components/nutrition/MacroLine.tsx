import { makeStyles } from '@rneui/themed';

import { MACROS, type Macro } from '../../domain/nutrition';
import { formatGrams, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { Row } from '../base/Stack';
import { Caption } from '../base/Text';
import { MacroDot } from './MacroDot';

interface MacroLineProps {
  /** Text before the macros, such as the amount. */
  prefix: string;
  grams: Record<Macro, number | null>;
}

/** "1 serving • 33P • 51C • 9F". Unknown macros are left out. */
export function MacroLine({ prefix, grams }: MacroLineProps) {
  const styles = useStyles();
  return (
    <Row wraps style={styles.line}>
      <Caption>{prefix}</Caption>
      {MACROS.map((macro) => {
        const value = grams[macro];
        if (value === null) return null;
        return (
          <Row key={macro} gap="xs">
            <MacroDot macro={macro} />
            <Caption accessibilityLabel={`${getText(`nutrients.${macro}`)} ${formatGrams(value)}`}>
              {getText(`nutrients.short.${macro}`, { grams: formatNumber(value) })}
            </Caption>
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ line: { columnGap: spacing.sm } }));
