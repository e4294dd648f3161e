import type { ComponentType } from 'react';

import type { RootStackParams, ScreenProps, TabParams } from '../routes';

export interface Area {
  screens: { [Name in keyof RootStackParams]?: ComponentType<ScreenProps<Name>> };
  tabs?: { [Name in keyof TabParams]?: ComponentType };
  /** Mounted for as long as the app runs, inside every provider. */
  BackgroundTask?: ComponentType;
  useHasCoachBadge?: () => boolean;
}
