import { makeStyles } from '@rneui/themed';
import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { calculatePerServing } from '../../domain/recipes';
import { getText } from '../../localization/text';
import { EstimateBadge } from '../base/Badge';
import { Card } from '../base/Card';
import { FormField } from '../form/FormField';
import { Screen } from '../layout/Screen';
import { IngredientsCard } from './IngredientsCard';
import { NutrientsCard } from './NutrientsCard';
import { ServingsStepper } from './ServingsStepper';
import { servingsSchema, type RecipeForm } from './useRecipeForm';

function TotalsCard({ form, isEstimate }: { form: RecipeForm; isEstimate: boolean }) {
  const [ingredients, servingsText] = useWatch({
    control: form.control,
    name: ['ingredients', 'servings'],
  });
  const servings = servingsSchema.safeParse(servingsText).data;
  return (
    <NutrientsCard
      title={getText(servings ? 'recipeEditor.perServing' : 'recipeEditor.wholeRecipe')}
      badge={isEstimate && <EstimateBadge />}
      nutrients={calculatePerServing(ingredients, servings ?? 1)}
    />
  );
}

interface RecipeFormScreenProps {
  form: RecipeForm;
  isEstimate: boolean;
  header: ReactNode;
  footer: ReactNode;
  notice?: ReactNode;
  /** Further fields, below the ingredients. */
  children?: ReactNode;
}

/** A screen with the name, servings, live totals and ingredients of a recipe form. */
export function RecipeFormScreen(props: RecipeFormScreenProps) {
  const { form, isEstimate, header, footer, notice, children } = props;
  const styles = useStyles();
  const scrollRef = useAnimatedRef<ScrollView>();
  // An animated ref returns a value, which a React ref callback must not.
  const attachScrollView = useCallback(
    (scrollView: ScrollView | null) => void scrollRef(scrollView),
    [scrollRef],
  );

  return (
    <Screen header={header} footer={footer} scrollRef={attachScrollView}>
      {notice}
      <Card style={styles.detailsCard}>
        <FormField
          control={form.control}
          name="name"
          label={getText('recipeEditor.name')}
          placeholder={getText('recipeEditor.namePlaceholder')}
          returnKeyType="done"
        />
        <ServingsStepper form={form} />
      </Card>
      <TotalsCard form={form} isEstimate={isEstimate} />
      <IngredientsCard form={form} scrollRef={scrollRef} />
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  detailsCard: { gap: spacing.sm, paddingBottom: spacing.sm },
}));
