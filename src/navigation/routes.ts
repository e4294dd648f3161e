import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/dates';
import type { Destination } from '../domain/diary';
import type { FoodDraft } from '../domain/foodDraft';
import type { IngredientDraft } from '../domain/recipes';
import type { Food } from '../domain/records/food';
import type { RecipeIngredient } from '../domain/records/recipe';
import type { SharedContent } from '../domain/sharePayload';
import type { ScreenCallback } from './screenCallback';

export type TabParams = {
  Today: undefined;
  Recipes: undefined;
  Weight: undefined;
  Coach: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  DayDetails: { date: LocalDate };
  FoodPicker: { title: string; onFood: ScreenCallback<Food> };
  Scanner: { onFood: ScreenCallback<Food> };
  FoodEditor: {
    foodId?: string;
    draft?: FoodDraft;
    isQuickLabel?: boolean;
    onFood?: ScreenCallback<Food>;
  };
  MyFoods: undefined;

  RecipeEditor: { recipeId?: string; fromMeal?: Destination };
  IngredientEditor: {
    ingredient: IngredientDraft;
    /** The ingredient's food, if it may not be saved yet. */
    pickedFood: Food | null;
    onSave: ScreenCallback<IngredientDraft>;
    /** Absent for an ingredient that is being added. */
    onRemove?: ScreenCallback<void>;
  };
  ShareQr: { content: SharedContent };
  ImportPreview: { payloadText: string };
  Estimate: Destination;

  Pantry: undefined;
  /** Edits the item of `food`, or adds one. `food` need not be saved. */
  PantryItemEditor: { food: Food };
  Compare: {
    swap?: {
      ingredient: RecipeIngredient;
      /** The ingredient's food, if it may not be saved yet. */
      pickedFood?: Food | null;
      servings: number;
      onFood: ScreenCallback<Food>;
    };
  };

  Trends: undefined;
  /** `date` selects the weigh-in to edit; without it the editor adds one. */
  WeighInEditor: { date: LocalDate } | undefined;
  WeighInHistory: undefined;
  GoalWeight: undefined;
  CoachExplanation: undefined;

  Targets: undefined;
  /** `isReview` starts from the suggested calories instead of the current ones. */
  TargetsEditor: { isReview?: boolean };
  Profile: undefined;
  Paywall: { onUnlocked?: ScreenCallback<void> };
  About: undefined;
  Article: { name: 'privacy' | 'health' | 'terms' };
  Account: undefined;
  YourData: undefined;
  Restore: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
