import { useTheme } from '@rneui/themed';

import type { ColorName } from './colors';

export function useColors(): Record<ColorName, string> {
  return useTheme().theme.colors;
}
