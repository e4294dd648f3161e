import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { Column, Row } from '../../components/base/Stack';
import { Heading } from '../../components/base/Text';
import { LoadingState } from '../../components/feedback/LoadingState';
import { FoodTile } from '../../components/food/FoodTile';
import { OpenFoodFactsCredit } from '../../components/food/OpenFoodFactsCredit';
import { FormField } from '../../components/form/FormField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NutrientsCard } from '../../components/recipes/NutrientsCard';
import { findRecord } from '../../db/recordRows';
import { createFoodLoggable, type AmountUnit, type Loggable } from '../../domain/amounts';
import { findIngredientProblem } from '../../domain/recipes';
import { isOpenFoodFactsProduct, type Food } from '../../domain/records/food';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { runScreenCallback } from '../../navigation/screenCallback';
import { AmountField, NutrientFieldsCard } from './IngredientFields';
import { useIngredientForm } from './useIngredientForm';

const GRAM_UNIT: AmountUnit = { unit: 'g', basis: 'g', servingName: null, servingSize: null };

function IngredientEditor(props: ScreenProps<'IngredientEditor'> & { food: Food | null }) {
  const { navigation, route, food } = props;
  const { ingredient: original, onSave, onRemove } = route.params;
  const units: Loggable['units'] = food ? createFoodLoggable(food).units : [GRAM_UNIT];
  const editor = useIngredientForm(original, units[0]);
  const disableGuard = useDiscardGuard(editor.form.formState.isDirty);
  // The values of a food are edited in the Food Editor.
  const hasOwnValues = !food || findIngredientProblem(original) !== null;

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  const saveAction = useAction(
    editor.form.handleSubmit((ingredient) => {
      closeEditor();
      runScreenCallback(onSave, ingredient);
    }),
  );

  const removeAction = useAction(async () => {
    closeEditor();
    runScreenCallback(onRemove, undefined);
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={getText(onRemove ? 'ingredientEditor.editTitle' : 'recipeEditor.addIngredient')}
          actions={
            onRemove && (
              <IconButton
                icon="trash-outline"
                label={getText('ingredientEditor.remove')}
                onPress={removeAction.run}
              />
            )
          }
        />
      }
      footer={
        <Button title={getText(onRemove ? 'common.done' : 'common.add')} onPress={saveAction.run} />
      }
    >
      <Card>
        {hasOwnValues ? (
          <FormField
            control={editor.form.control}
            name="name"
            label={getText('recipeEditor.name')}
          />
        ) : (
          <Row gap="md">
            <FoodTile name={original.name} />
            <Column isFlexible>
              <Heading numberOfLines={3}>{original.name}</Heading>
            </Column>
          </Row>
        )}
        <AmountField editor={editor} units={units} onSubmit={saveAction.run} />
      </Card>
      {hasOwnValues ? (
        <NutrientFieldsCard editor={editor} />
      ) : (
        <NutrientsCard
          title={getText('ingredientEditor.nutrients')}
          nutrients={editor.ingredient}
        />
      )}
      {food && isOpenFoodFactsProduct(food) && <OpenFoodFactsCredit />}
    </Screen>
  );
}

export function IngredientEditorScreen(props: ScreenProps<'IngredientEditor'>) {
  const { ingredient, pickedFood } = props.route.params;
  const { foodId } = ingredient;
  const food = useDatabaseQuery({
    key: ['ingredientFood', props.route.key],
    tables: [],
    read: async (connection) =>
      pickedFood ?? (foodId ? findRecord(connection, 'food', foodId) : null),
  });

  if (food !== undefined) return <IngredientEditor {...props} food={food} />;
  return (
    <Screen header={<ScreenHeader />}>
      <LoadingState />
    </Screen>
  );
}
