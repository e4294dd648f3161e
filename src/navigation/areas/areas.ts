import { accountArea } from './account.screens';
import { coachArea } from './coach.screens';
import { dataArea } from './data.screens';
import { diaryArea } from './diary.screens';
import { pantryArea } from './pantry.screens';
import { productsArea } from './products.screens';
import { recipesArea } from './recipes.screens';
import { settingsArea } from './settings.screens';

export const AREAS = [
  diaryArea,
  productsArea,
  coachArea,
  accountArea,
  dataArea,
  settingsArea,
  recipesArea,
  pantryArea,
];
