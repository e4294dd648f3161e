import { createFakeStore, type StoreMode } from '../../dev/standIns/fakeStore';
import { createOpenFoodFactsStandIn } from '../../dev/standIns/openFoodFacts';
import type { DevOptions } from '../../dev/devOptions';
import { createSettableNetwork } from '../../src/services/device/settableNetwork';
import type { Services } from '../../src/services/services';
import { createTestDatabase } from './createTestDatabase';
import {
  createMemorySecureStore,
  createTestAppearance,
  createTestCamera,
  createTestClock,
  createTestDatePicker,
  createTestFiles,
  createTestHaptics,
  createTestLinks,
  createTestPhotos,
} from './testDevices';

type ProductMode = NonNullable<DevOptions['products']>;

export interface TestServiceOptions extends Partial<
  Pick<Services, 'apiUrl' | 'database' | 'openFoodFacts'>
> {
  /** A string without an offset is local time. */
  now?: string | Date;
  store?: StoreMode;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** To replace any other service, spread the result: `{ ...services, billing }`. */
export async function createTestServices(options: TestServiceOptions = {}) {
  const clock = createTestClock(options.now);
  const network = createSettableNetwork();
  const billing = createFakeStore({ clock, network, secureStore: createMemorySecureStore() });
  await billing.setMode(options.store ?? 'free');
  let productMode: ProductMode = 'ok';

  const services = {
    clock,
    network,
    billing,
    apiUrl: options.apiUrl ?? null,
    database: options.database ?? (await createTestDatabase({ getNow: clock.getNow })),
    openFoodFacts:
      options.openFoodFacts ??
      createOpenFoodFactsStandIn(() => (network.isOnline() ? productMode : 'offline')),
    appearance: createTestAppearance(),
    camera: createTestCamera(),
    DatePicker: createTestDatePicker(),
    files: createTestFiles(),
    haptics: createTestHaptics(),
    links: createTestLinks(),
    photos: createTestPhotos(),
    secureStore: createMemorySecureStore(),
  } satisfies Services;

  return {
    ...services,
    setProductMode(mode: ProductMode) {
      productMode = mode;
    },
  };
}
