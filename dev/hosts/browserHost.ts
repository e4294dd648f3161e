import { TextInput } from 'react-native';

import { createDatabase } from '../../src/db/database';
import type { Network } from '../../src/services/device/network';
import { createSettableNetwork } from '../../src/services/device/settableNetwork';
import { createSqliteExecutor } from '../../src/services/device/sqlite';
import { BrowserDatePicker } from '../standIns/BrowserDatePicker';
import { browserFiles } from '../standIns/browserFiles';
import { createBrowserPhotos } from '../standIns/browserPhotos';
import { BrowserScannerView } from '../standIns/BrowserScannerView';
import { createOpenFoodFactsStandIn } from '../standIns/openFoodFacts';
import type { Host } from './host';

const PHONE_LIKE_CSS = `
  input:focus, textarea:focus { outline: none; }
  input { min-width: 0; }
  * { -webkit-tap-highlight-color: transparent; scrollbar-width: none; }
  body { overscroll-behavior: none; }
`;

function adaptBrowser(): void {
  // react-native-web lacks this function, which the bottom sheet's text input calls on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  const style = document.createElement('style');
  style.textContent = PHONE_LIKE_CSS;
  document.head.append(style);
}

function createBrowserNetwork(): Network {
  const network = createSettableNetwork();
  const updateState = () => network.setOnline(navigator.onLine);
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  updateState();
  return network;
}

export function createBrowserHost(): Host {
  adaptBrowser();
  return {
    serverHostname: location.hostname,
    readQuery: async () => location.search,
    async writeQuery(query) {
      const url = new URL(location.href);
      url.search = query;
      history.replaceState(history.state, '', url);
    },
    reloadApp: () => location.reload(),

    createServices(clock, getOptions) {
      const network = createBrowserNetwork();
      const getCameraAccess = () => getOptions().camera ?? 'granted';
      return {
        clock,
        network,
        database: createDatabase(createSqliteExecutor(), () => clock.getNow()),
        openFoodFacts: createOpenFoodFactsStandIn(() => {
          const { offline, products = 'ok' } = getOptions();
          return offline || !network.isOnline() ? 'offline' : products;
        }),
        camera: {
          requestAccess: async () => getCameraAccess(),
          hasTorch: () => true,
          ScannerView: BrowserScannerView,
        },
        DatePicker: BrowserDatePicker,
        files: browserFiles,
        photos: createBrowserPhotos(getCameraAccess),
        haptics: { playLightImpact: () => undefined },
        links: {
          openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
          openSystemSettings: async () =>
            window.alert('A phone opens its settings here. Use the camera switch of the panel.'),
        },
        secureStore: {
          getItem: async (key) => localStorage.getItem(key),
          setItem: async (key, value) => localStorage.setItem(key, value),
          deleteItem: async (key) => localStorage.removeItem(key),
        },
      };
    },
  };
}
