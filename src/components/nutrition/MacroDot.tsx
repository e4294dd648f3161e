import { View } from 'react-native';

import type { Macro } from '../../domain/nutrition';
import { useColors } from '../../theme/useColors';

const DIAMETER = 6;

export function MacroDot({ macro }: { macro: Macro }) {
  const backgroundColor = useColors()[macro];
  return (
    <View
      style={{ width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2, backgroundColor }}
    />
  );
}
