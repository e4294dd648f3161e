import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import { createDatabase } from '../db/database';
import { createAccountBilling } from './billing/accountBilling';
import { phoneAppearance } from './device/phoneAppearance';
import { createPhoneCamera } from './device/phoneCamera';
import { PhoneDatePicker } from './device/PhoneDatePicker';
import { phoneFiles } from './device/phoneFiles';
import { phoneHaptics } from './device/phoneHaptics';
import { phoneLinks } from './device/phoneLinks';
import { createPhoneNetwork } from './device/phoneNetwork';
import { phonePhotos } from './device/phonePhotos';
import { phoneSecureStore } from './device/phoneSecureStore';
import { createSqliteExecutor } from './device/sqlite';
import { createOpenFoodFactsClient } from './openFoodFacts/client';
import type { Services } from './services';

export function createPhoneServices({
  apiUrl,
  clock,
}: Pick<Services, 'apiUrl' | 'clock'>): Services {
  return {
    apiUrl,
    clock,
    database: createDatabase(createSqliteExecutor(), () => clock.getNow()),
    billing: createAccountBilling({ apiUrl, secureStore: phoneSecureStore, clock }),
    openFoodFacts: createOpenFoodFactsClient({
      clock,
      language: getLocales()[0].languageCode ?? 'en',
      appVersion: Constants.expoConfig?.version ?? 'unknown',
      contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    }),
    appearance: phoneAppearance,
    camera: createPhoneCamera(),
    DatePicker: PhoneDatePicker,
    files: phoneFiles,
    haptics: phoneHaptics,
    links: phoneLinks,
    network: createPhoneNetwork(),
    photos: phonePhotos,
    secureStore: phoneSecureStore,
  };
}
