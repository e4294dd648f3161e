import type { Database } from '../db/database';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { Appearance } from './device/appearance';
import type { Camera } from './device/camera';
import type { DatePicker } from './device/datePicker';
import type { Files } from './device/files';
import type { Haptics } from './device/haptics';
import type { Links } from './device/links';
import type { Network } from './device/network';
import type { Photos } from './device/photos';
import type { SecureStore } from './device/secureStore';
import type { OpenFoodFactsClient } from './openFoodFacts/client';

/** Everything outside the JavaScript runtime that the app uses. An entry point passes it to `App`. */
export interface Services {
  database: Database;
  clock: Clock;
  billing: Billing;
  /** The base URL of the Trendplate server, or null in a build without one. */
  apiUrl: string | null;
  openFoodFacts: OpenFoodFactsClient;
  appearance: Appearance;
  camera: Camera;
  DatePicker: DatePicker;
  files: Files;
  haptics: Haptics;
  links: Links;
  network: Network;
  photos: Photos;
  secureStore: SecureStore;
}
