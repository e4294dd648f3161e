import { DayDetailsScreen } from '../../screens/DayDetails/DayDetailsScreen';
import { FoodPickerScreen } from '../../screens/FoodPicker/FoodPickerScreen';
import { TodayScreen } from '../../screens/Today/TodayScreen';
import type { Area } from './area';

export const diaryArea: Area = {
  screens: { DayDetails: DayDetailsScreen, FoodPicker: FoodPickerScreen },
  tabs: { Today: TodayScreen },
};
