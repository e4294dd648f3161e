import type { ApiServices } from '../api/callApi';
import type { Services } from '../services';

export type SyncServices = ApiServices & Pick<Services, 'clock' | 'database'>;
