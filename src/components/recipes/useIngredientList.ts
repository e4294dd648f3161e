import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import { createFoodLoggable, getDefaultAmount, toBasisQuantity } from '../../domain/amounts';
import { createFoodIngredient, type IngredientDraft } from '../../domain/recipes';
import type { Food } from '../../domain/records/food';
import type { RecipeIngredient } from '../../domain/records/recipe';
import { useRunWithPro } from '../../hooks/usePro';
import { getText } from '../../localization/text';
import { createScreenCallback } from '../../navigation/screenCallback';
import { showUndoToast } from '../feedback/toasts';
import {
  createIngredientItem,
  servingsSchema,
  type IngredientItem,
  type RecipeForm,
} from './useRecipeForm';

export type IngredientList = ReturnType<typeof useIngredientList>;

function insertItem(items: IngredientItem[], item: IngredientItem, index: number) {
  const otherItems = items.filter(({ key }) => key !== item.key);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}

export function useIngredientList(form: RecipeForm) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const runWithPro = useRunWithPro();
  const { field, fieldState } = useController({ control: form.control, name: 'ingredients' });

  // Another screen or a toast calls back after later renders, so the items are read at that time.
  const getItems = () => form.getValues('ingredients');

  function replaceItem(item: IngredientItem): void {
    field.onChange(getItems().map((current) => (current.key === item.key ? item : current)));
  }

  function moveItem(item: IngredientItem, index: number): void {
    field.onChange(insertItem(getItems(), item, index));
  }

  function removeItem(item: IngredientItem): void {
    const index = getItems().findIndex(({ key }) => key === item.key);
    field.onChange(getItems().filter(({ key }) => key !== item.key));
    haptics.playLightImpact();
    showUndoToast(getText('common.removed', { name: item.name }), async () =>
      moveItem(item, index),
    );
  }

  function askForAmount(food: Food): void {
    const grams = toBasisQuantity(getDefaultAmount(createFoodLoggable(food)));
    navigation.navigate('IngredientEditor', {
      ingredient: createFoodIngredient(food, grams),
      pickedFood: food,
      onSave: createScreenCallback((ingredient: IngredientDraft) =>
        field.onChange([...getItems(), createIngredientItem(ingredient, food)]),
      ),
    });
  }

  function addItem(): void {
    navigation.navigate('FoodPicker', {
      title: getText('recipeEditor.addIngredient'),
      onFood: createScreenCallback(askForAmount),
    });
  }

  function editItem(item: IngredientItem): void {
    navigation.navigate('IngredientEditor', {
      ingredient: item,
      pickedFood: item.pickedFood,
      onSave: createScreenCallback((ingredient: IngredientDraft) =>
        replaceItem({ ...item, ...ingredient }),
      ),
      onRemove: createScreenCallback<void>(() => removeItem(item)),
    });
  }

  function swapItem(item: IngredientItem & RecipeIngredient): void {
    const onFood = createScreenCallback((food: Food) => {
      replaceItem({ ...createFoodIngredient(food, item.grams), key: item.key, pickedFood: food });
      showUndoToast(getText('recipeEditor.swapped', { name: food.name }), async () =>
        replaceItem(item),
      );
    });
    const servings = servingsSchema.safeParse(form.getValues('servings')).data ?? 1;
    runWithPro(() =>
      navigation.navigate('Compare', {
        swap: { ingredient: item, pickedFood: item.pickedFood, servings, onFood },
      }),
    );
  }

  return {
    items: field.value,
    fieldRef: field.ref,
    error: fieldState.error?.message,
    addItem,
    editItem,
    moveItem,
    removeItem,
    swapItem,
  };
}
