import type { Clock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import type { DevOptions } from '../devOptions';

/** The parts of the development entry that differ between a phone and the browser. */
export interface Host {
  /** The machine that runs Metro and the development server. */
  serverHostname: string;
  readQuery(): Promise<string>;
  writeQuery(query: string): Promise<void>;
  reloadApp(): void;
  createServices(clock: Clock, getOptions: () => DevOptions): Omit<Services, 'apiUrl' | 'billing'>;
}
