import account from './en/account.json';
import coach from './en/coach.json';
import common from './en/common.json';
import data from './en/data.json';
import diary from './en/diary.json';
import pantry from './en/pantry.json';
import products from './en/products.json';
import recipes from './en/recipes.json';
import settings from './en/settings.json';

export default {
  ...common,
  ...diary,
  ...products,
  ...coach,
  ...account,
  ...data,
  ...settings,
  ...recipes,
  ...pantry,
};
