import { createDatabase } from '../../src/db/database';
import type { Network } from '../../src/services/device/network';
import { createSettableNetwork } from '../../src/services/device/settableNetwork';
import { createSqliteExecutor } from '../../src/services/device/sqlite';
import { BrowserDatePicker } from '../standIns/BrowserDatePicker';
import { browserFiles } from '../standIns/browserFiles';
import { createBrowserPhotos } from '../standIns/browserPhotos';
import { BrowserScannerView } from '../standIns/BrowserScannerView';
import { createOpenFoodFactsStandIn } from '../standIns/openFoodFacts';
import { adaptBrowser } from './adaptBrowser';
import type { Host } from './host';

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
        appearance: { setColorScheme: () => undefined },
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
