import { ImportScreen } from '../../screens/Import/ImportScreen';
import { RestoreScreen } from '../../screens/Restore/RestoreScreen';
import { YourDataScreen } from '../../screens/YourData/YourDataScreen';
import type { Area } from './area';

export const dataArea: Area = {
  screens: { YourData: YourDataScreen, Restore: RestoreScreen, Import: ImportScreen },
};
