import { openSettings, openURL } from 'expo-linking';

import type { Links } from './links';

export const phoneLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
