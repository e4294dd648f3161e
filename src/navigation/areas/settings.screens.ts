import { AboutScreen } from '../../screens/About/AboutScreen';
import { ArticleScreen } from '../../screens/Article/ArticleScreen';
import { OnboardingScreen } from '../../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../../screens/Paywall/PaywallScreen';
import { ProfileScreen } from '../../screens/Profile/ProfileScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { TargetsScreen } from '../../screens/Targets/TargetsScreen';
import { TargetsEditorScreen } from '../../screens/TargetsEditor/TargetsEditorScreen';
import type { Area } from './area';

export const settingsArea: Area = {
  screens: {
    About: AboutScreen,
    Article: ArticleScreen,
    Onboarding: OnboardingScreen,
    Paywall: PaywallScreen,
    Profile: ProfileScreen,
    Targets: TargetsScreen,
    TargetsEditor: TargetsEditorScreen,
  },
  tabs: { Settings: SettingsScreen },
};
