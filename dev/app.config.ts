import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const releaseConfig = createAppConfig('../src/assets');

// Separate identifiers let the development build and the release share a phone.
export default {
  ...releaseConfig,
  name: 'Trendplate Dev',
  slug: 'trendplate-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...releaseConfig.ios, bundleIdentifier: 'app.trendplate.dev' },
  android: { ...releaseConfig.android, package: 'app.trendplate.dev' },
  // Expo resolves a relative favicon path against the working directory.
  web: { favicon: require.resolve('../src/assets/icon.png') },
} satisfies ExpoConfig;
