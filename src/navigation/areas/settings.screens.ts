import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import type { Area } from './area';

export const settingsArea: Area = {
  screens: { Paywall: PaywallScreen },
  tabs: { Settings: SettingsScreen },
};
