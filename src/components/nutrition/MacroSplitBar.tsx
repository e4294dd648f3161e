import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { KCAL_PER_GRAM, MACROS, type Macro } from '../../domain/nutrition';
import { radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** Shows each macro's share of the energy. Decorative: state the grams in text beside it. */
export function MacroSplitBar({ grams }: { grams: Record<Macro, number | null> }) {
  const styles = useStyles();
  const colors = useColors();
  const segments = MACROS.map((macro) => ({
    macro,
    kcal: (grams[macro] ?? 0) * KCAL_PER_GRAM[macro],
  })).filter(({ kcal }) => kcal > 0);

  return (
    <View style={[styles.bar, segments.length === 0 && styles.emptyBar]} aria-hidden>
      {segments.map(({ macro, kcal }) => (
        <View
          key={macro}
          style={[styles.segment, { flex: kcal, backgroundColor: colors[macro] }]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', height: 8, gap: 2, borderRadius: radii.pill },
  emptyBar: { backgroundColor: colors.track },
  segment: { borderRadius: radii.pill },
}));
