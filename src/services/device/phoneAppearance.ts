import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from './appearance';

export const phoneAppearance: Appearance = {
  setColorScheme(colorScheme) {
    NativeAppearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};
