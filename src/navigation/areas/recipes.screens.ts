import { EstimateScreen } from '../../screens/Estimate/EstimateScreen';
import { ImportPreviewScreen } from '../../screens/ImportPreview/ImportPreviewScreen';
import { IngredientEditorScreen } from '../../screens/IngredientEditor/IngredientEditorScreen';
import { RecipeEditorScreen } from '../../screens/RecipeEditor/RecipeEditorScreen';
import { RecipesScreen } from '../../screens/Recipes/RecipesScreen';
import { ShareQrScreen } from '../../screens/ShareQr/ShareQrScreen';
import type { Area } from './area';

export const recipesArea: Area = {
  screens: {
    Estimate: EstimateScreen,
    ImportPreview: ImportPreviewScreen,
    IngredientEditor: IngredientEditorScreen,
    RecipeEditor: RecipeEditorScreen,
    ShareQr: ShareQrScreen,
  },
  tabs: { Recipes: RecipesScreen },
};
