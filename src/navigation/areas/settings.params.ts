import type { ScreenCallback } from '../screenCallback';

export type SettingsParams = {
  Onboarding: undefined;
  Targets: undefined;
  /** `isReview` starts from the suggested calories instead of the current ones. */
  TargetsEditor: { isReview?: boolean };
  Profile: undefined;
  Paywall: { onUnlocked?: ScreenCallback<void> };
  About: undefined;
  Article: { name: 'privacy' | 'health' | 'terms' };
};
