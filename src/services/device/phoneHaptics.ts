import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './haptics';

export const phoneHaptics: Haptics = {
  playLightImpact() {
    // Feedback is optional, so a device without a vibrator is not an error.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
