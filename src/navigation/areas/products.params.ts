import type { FoodDraft } from '../../domain/foodDraft';
import type { Food } from '../../domain/records/food';
import type { ScreenCallback } from '../screenCallback';

export type ProductsParams = {
  Scanner: { onFood: ScreenCallback<Food> };
  FoodEditor: {
    foodId?: string;
    draft?: FoodDraft;
    isQuickLabel?: boolean;
    onFood?: ScreenCallback<Food>;
  };
  MyFoods: undefined;
};
