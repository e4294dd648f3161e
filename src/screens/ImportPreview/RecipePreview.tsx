import { Card, ListCard } from '../../components/base/Card';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/toasts';
import { FoodRow } from '../../components/food/FoodRow';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { NutrientsCard } from '../../components/recipes/NutrientsCard';
import { SharedItemHeading } from '../../components/recipes/SharedItemHeading';
import { useServices } from '../../context/ServicesContext';
import { calculatePerServing } from '../../domain/recipes';
import type { SharedRecipe } from '../../domain/sharePayloadData';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { formatIngredientAmount } from '../../localization/formatRecipes';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { findIdenticalRecipe, importRecipe } from '../../services/share/importRecipe';
import { PreviewFrame } from './PreviewFrame';

export function RecipePreview(props: ScreenProps<'ImportPreview'> & { recipe: SharedRecipe }) {
  const { navigation, route, recipe } = props;
  const services = useServices();
  const identicalRecipe = useDatabaseQuery({
    key: ['identicalRecipe', route.params.payloadText],
    // The import itself would otherwise show up as a duplicate while the screen closes.
    tables: [],
    read: (connection) => findIdenticalRecipe(connection, recipe),
  });

  const saveAction = useAction(async () => {
    await importRecipe(services, recipe);
    navigation.goBack();
    showToast(getText('recipes.saved', { name: recipe.name }));
  });

  if (identicalRecipe === undefined) {
    return (
      <PreviewFrame>
        <LoadingState />
      </PreviewFrame>
    );
  }

  return (
    <PreviewFrame
      primaryButton={{
        title: getText(identicalRecipe ? 'importPreview.saveCopy' : 'common.save'),
        isLoading: saveAction.isPending,
        onPress: saveAction.run,
      }}
    >
      {identicalRecipe && (
        <Notice
          message={getText('importPreview.duplicateRecipe')}
          action={{
            label: getText('importPreview.open'),
            onPress: () => navigation.replace('RecipeEditor', { recipeId: identicalRecipe.id }),
          }}
        />
      )}
      {/* Focusable, so that a hardware keyboard can scroll a page without controls. */}
      <Card tabIndex={0}>
        <SharedItemHeading content={{ type: 'recipe', recipe }} />
      </Card>
      <NutrientsCard
        title={getText('recipeEditor.perServing')}
        nutrients={calculatePerServing(recipe.ingredients, recipe.servings)}
      />
      <SectionLabel>{getText('recipeEditor.ingredients')}</SectionLabel>
      <ListCard>
        {recipe.ingredients.map((ingredient, index) => (
          <FoodRow
            key={index}
            name={ingredient.name}
            details={formatIngredientAmount(ingredient)}
          />
        ))}
      </ListCard>
    </PreviewFrame>
  );
}
