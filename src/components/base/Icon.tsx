import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
