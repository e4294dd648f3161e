import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';

import { createPhoneServices } from '../../src/services/createPhoneServices';
import { phoneSecureStore } from '../../src/services/device/phoneSecureStore';
import type { Host } from './host';

const QUERY_KEY = 'dev.options';

export function createPhoneHost(): Host {
  return {
    serverHostname: new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname,
    readQuery: async () => (await phoneSecureStore.getItem(QUERY_KEY)) ?? '',
    writeQuery: (query) => phoneSecureStore.setItem(QUERY_KEY, query),
    reloadApp: () => void reloadAppAsync(),
    createServices: (clock) => createPhoneServices({ clock, apiUrl: null }),
  };
}
