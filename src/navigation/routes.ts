import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/dates';
import type { Food } from '../domain/records/food';
import type { AccountParams } from './areas/account.params';
import type { CoachParams } from './areas/coach.params';
import type { DataParams } from './areas/data.params';
import type { PantryParams } from './areas/pantry.params';
import type { ProductsParams } from './areas/products.params';
import type { RecipesParams } from './areas/recipes.params';
import type { SettingsParams } from './areas/settings.params';
import type { ScreenCallback } from './screenCallback';

export type TabParams = {
  Today: undefined;
  Recipes: undefined;
  Weight: undefined;
  Coach: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DayDetails: { date: LocalDate };
  FoodPicker: { title: string; onFood: ScreenCallback<Food> };
} & AccountParams &
  CoachParams &
  DataParams &
  PantryParams &
  ProductsParams &
  RecipesParams &
  SettingsParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
