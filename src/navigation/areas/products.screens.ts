import { FoodEditorScreen } from '../../screens/FoodEditor/FoodEditorScreen';
import { MyFoodsScreen } from '../../screens/MyFoods/MyFoodsScreen';
import { ScannerScreen } from '../../screens/Scanner/ScannerScreen';
import type { Area } from './area';

export const productsArea: Area = {
  screens: { Scanner: ScannerScreen, FoodEditor: FoodEditorScreen, MyFoods: MyFoodsScreen },
};
