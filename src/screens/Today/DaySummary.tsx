import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/base/Card';
import { ProgressBar } from '../../components/base/ProgressBar';
import { ProgressRing } from '../../components/base/ProgressRing';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { sumEntries } from '../../domain/diary';
import { MACROS, type Macro } from '../../domain/nutrition';
import { getTargetGrams } from '../../domain/targets';
import type { Day } from '../../hooks/useDay';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatBalanceParts } from '../../localization/formatBalance';
import { formatGrams, formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/tokens';

const RING_SIZE = 136;

interface MacroProgress {
  macro: Macro;
  /** Null if no eaten entry has a value. */
  eaten: number | null;
  target: number;
}

function formatEaten(eaten: number | null): string {
  return eaten === null ? getText('nutrients.unknown') : formatNumber(eaten);
}

function MacroBar({ macro, eaten, target }: MacroProgress) {
  return (
    <Column gap="xs">
      <Row wraps justify="space-between">
        <Text variant="captionStrong">{getText(`nutrients.${macro}`)}</Text>
        <Caption isTabular>
          <Text variant="captionStrong">{formatEaten(eaten)}</Text>
          {getText('today.macroTarget', { target: formatGrams(target) })}
        </Caption>
      </Row>
      <ProgressBar fraction={(eaten ?? 0) / target} color={macro} />
    </Column>
  );
}

function describeMacro({ macro, eaten, target }: MacroProgress): string {
  return getText('today.macroProgress', {
    macro: getText(`nutrients.${macro}`),
    eaten: eaten === null ? getText('today.unknownGrams') : formatNumber(eaten),
    target: formatGrams(target),
  });
}

export const DaySummary = memo(function DaySummary({
  day: { date, entries, targets },
}: {
  day: Day;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const eaten = sumEntries(entries, 'eaten');
  const plannedKcal = sumEntries(entries, 'planned').kcal;
  const balance = formatBalanceParts(targets.kcal, eaten.kcal);
  const macros = MACROS.map((macro) => ({
    macro,
    eaten: eaten[macro],
    target: getTargetGrams(targets)[macro],
  }));
  const label = getText('today.summary', {
    eaten: formatNumber(eaten.kcal),
    target: formatKcal(targets.kcal),
    macros: macros.map(describeMacro).join(', '),
  });

  return (
    <Touchable aria-label={label} onPress={() => navigation.navigate('DayDetails', { date })}>
      <Card style={[styles.card, !isLargeText && styles.sideBySide]}>
        <ProgressRing
          fraction={eaten.kcal / targets.kcal}
          size={isLargeText ? RING_SIZE * COMPACT_FONT_SCALE_LIMIT : RING_SIZE}
          strokeWidth={12}
        >
          <Text
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatNumber(eaten.kcal)}
          </Text>
          <Caption
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {getText('today.ringTarget', { kcal: formatKcal(targets.kcal) })}
          </Caption>
        </ProgressRing>
        <View style={[styles.bars, isLargeText ? styles.stackedBars : styles.sideBars]}>
          <View>
            <Caption>
              <Text variant="bodyStrong">{balance.kcal}</Text> {balance.direction}
            </Caption>
            {plannedKcal > 0 && (
              <Caption>{getText('balance.planned', { kcal: formatKcal(plannedKcal) })}</Caption>
            )}
          </View>
          {macros.map((progress) => (
            <MacroBar key={progress.macro} {...progress} />
          ))}
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  card: { alignItems: 'center', gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  bars: { gap: spacing.sm },
  sideBars: { flex: 1 },
  stackedBars: { alignSelf: 'stretch' },
}));
