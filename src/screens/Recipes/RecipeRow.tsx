import { useNavigation } from '@react-navigation/native';

import { EstimateBadge } from '../../components/base/Badge';
import { Icon } from '../../components/base/Icon';
import { SwipeToDelete } from '../../components/base/SwipeToDelete';
import { FoodRow } from '../../components/food/FoodRow';
import { calculatePerServing } from '../../domain/recipes';
import type { Recipe } from '../../domain/records/recipe';
import { runAction } from '../../hooks/useAction';
import { useDeleteRecipe } from '../../hooks/useDeleteRecipe';
import { formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';

export function RecipeRow({ recipe }: { recipe: Recipe }) {
  const navigation = useNavigation();
  const deleteRecipeWithUndo = useDeleteRecipe();
  const { kcal } = calculatePerServing(recipe.ingredients, recipe.servings);
  return (
    <SwipeToDelete onDelete={() => void runAction(() => deleteRecipeWithUndo(recipe))}>
      {(deleteActionProps) => (
        <FoodRow
          {...deleteActionProps}
          name={recipe.name}
          badge={recipe.isEstimate && <EstimateBadge />}
          details={getText('recipes.perServing', {
            kcal: formatKcal(kcal),
            servings: formatNumber(recipe.servings, 2),
          })}
          trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
          onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
        />
      )}
    </SwipeToDelete>
  );
}
