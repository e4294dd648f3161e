import { DayDetailsScreen } from '../../screens/DayDetails/DayDetailsScreen';
import { TodayScreen } from '../../screens/Today/TodayScreen';
import type { Area } from './area';

export const diaryArea: Area = {
  screens: { DayDetails: DayDetailsScreen },
  tabs: { Today: TodayScreen },
};
