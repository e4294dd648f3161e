import type { Destination } from '../../domain/diary';
import type { IngredientDraft } from '../../domain/recipes';
import type { Food } from '../../domain/records/food';
import type { SharedContent } from '../../domain/sharePayload';
import type { ScreenCallback } from '../screenCallback';

export type RecipesParams = {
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
};
