import type { ScreenCallback } from '../screenCallback';

export type SettingsParams = {
  Onboarding: undefined;
  Targets: undefined;
  Profile: undefined;
  Paywall: { onUnlocked?: ScreenCallback<void> };
};
