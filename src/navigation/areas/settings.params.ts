import type { ScreenCallback } from '../screenCallback';

export type SettingsParams = {
  Onboarding: undefined;
  Targets: undefined;
  TargetsEditor: undefined;
  Profile: undefined;
  Paywall: { onUnlocked?: ScreenCallback<void> };
  About: undefined;
  Article: { name: 'privacy' | 'health' | 'terms' };
};
