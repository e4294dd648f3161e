import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import type { Area } from './area';

export const settingsArea: Area = {
  screens: { Onboarding: OnboardingScreen, Paywall: PaywallScreen },
  tabs: { Settings: SettingsScreen },
};
