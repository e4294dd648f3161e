import { showToast } from '../../components/feedback/toasts';
import type { RecipeForm } from '../../components/recipes/useRecipeForm';
import { useServices } from '../../context/ServicesContext';
import { createRecipeLoggable, getDefaultAmount } from '../../domain/amounts';
import { createId } from '../../domain/ids';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Food } from '../../domain/records/food';
import type { Recipe } from '../../domain/records/recipe';
import { useAction } from '../../hooks/useAction';
import { useDeleteRecipe } from '../../hooks/useDeleteRecipe';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import type { RecipeDraft } from '../../services/recipes/recipeDraft';
import { saveRecipe } from '../../services/recipes/recipeWrites';
import { openAddFood, useAddFoodStore } from '../../stores/addFoodStore';

function createCopyName(name: string): string {
  const copyName = getText('recipeEditor.copyName', { name });
  return copyName.length <= MAX_NAME_LENGTH ? copyName : name;
}

export function useRecipeEditorActions(
  { navigation, route }: ScreenProps<'RecipeEditor'>,
  form: RecipeForm,
  draft: RecipeDraft,
) {
  const services = useServices();
  const deleteRecipeWithUndo = useDeleteRecipe();
  const { isDirty } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);

  /** Skips an unchanged recipe, whose write would override a newer edit from another device. */
  async function saveChanges(recipe: Recipe, pickedFoods: Food[]): Promise<void> {
    if (isDirty || recipe.id !== route.params.recipeId) {
      await saveRecipe(services, recipe, pickedFoods);
      showToast(getText('recipes.saved', { name: recipe.name }));
    }
    disableGuard();
  }

  const saveAction = useAction(
    form.handleSubmit(async ({ recipe, pickedFoods }) => {
      await saveChanges(recipe, pickedFoods);
      navigation.goBack();
    }),
  );

  const logAction = useAction(
    form.handleSubmit(async ({ recipe, pickedFoods }) => {
      await saveChanges(recipe, pickedFoods);
      // An editor that was opened from Add Food keeps that sheet's date and meal.
      const { isOpen, request } = useAddFoodStore.getState();
      const amount = getDefaultAmount(createRecipeLoggable(recipe));
      openAddFood(
        { name: 'quantity', item: { kind: 'recipe', recipe }, amount },
        isOpen ? request?.destination : undefined,
      );
    }),
  );

  const shareAction = useAction(
    form.handleSubmit(({ recipe }) =>
      navigation.navigate('ShareQr', { content: { type: 'recipe', recipe } }),
    ),
  );

  // Unsaved edits go to the copy, and the original stays as it was saved.
  const duplicateAction = useAction(
    form.handleSubmit(async ({ recipe, pickedFoods }) => {
      const name = recipe.name === draft.name ? createCopyName(recipe.name) : recipe.name;
      const copy = { ...recipe, id: createId(), name };
      await saveChanges(copy, pickedFoods);
      navigation.replace('RecipeEditor', { recipeId: copy.id });
    }),
  );

  const deleteAction = useAction(async () => {
    await deleteRecipeWithUndo(draft);
    disableGuard();
    navigation.goBack();
  });

  return { saveAction, logAction, shareAction, duplicateAction, deleteAction };
}
