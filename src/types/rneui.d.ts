import '@rneui/themed';

import type { ColorName } from '../theme/colors';

declare module '@rneui/themed' {
  export interface Colors extends Record<ColorName, string> {
    primary: string;
  }
}
