import { AccountScreen } from '../../screens/Account/AccountScreen';
import { BackgroundSync } from '../../screens/Account/BackgroundSync';
import type { Area } from './area';

export const accountArea: Area = {
  screens: { Account: AccountScreen },
  BackgroundTask: BackgroundSync,
};
