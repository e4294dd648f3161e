import { Notice } from '../../components/feedback/Notice';
import { FooterButtons } from '../../components/layout/FooterButtons';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RecipeFormScreen } from '../../components/recipes/RecipeFormScreen';
import { useRecipeForm } from '../../components/recipes/useRecipeForm';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { askToDiscard, useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatRelativeDate } from '../../localization/formatDates';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import type { RecipeDraft } from '../../services/recipes/recipeDraft';
import { saveRecipe } from '../../services/recipes/recipeWrites';
import { openQuantitySheet } from '../../stores/addFoodStore';
import { useToday } from '../../stores/dateStore';
import { askConfirmation } from '../../stores/dialogStore';

interface ReviewStepProps extends ScreenProps<'Estimate'> {
  draft: RecipeDraft;
  onChangeInput: () => void;
}

export function ReviewStep({ navigation, route, draft, onChangeInput }: ReviewStepProps) {
  const services = useServices();
  const today = useToday();
  const form = useRecipeForm(draft);
  const disableGuard = useDiscardGuard(true);
  const { isDirty } = form.formState;
  const destination = route.params;

  const saveAction = useAction(
    form.handleSubmit(async ({ recipe, pickedFoods }) => {
      await saveRecipe(services, recipe, pickedFoods);
      disableGuard();
      const shouldLog = await askConfirmation({
        title: getText('estimate.logOffer.title'),
        message: getText('estimate.logOffer.message', {
          meal: getText(`meals.${destination.meal}`),
          date: formatRelativeDate(destination.date, today),
        }),
        confirmLabel: getText('estimate.logOffer.confirm'),
        cancelLabel: getText('estimate.logOffer.cancel'),
      });
      if (shouldLog) openQuantitySheet({ kind: 'recipe', recipe }, destination);
      else navigation.goBack();
    }),
  );

  const changeInputAction = useAction(async () => {
    if (!isDirty || (await askToDiscard())) onChangeInput();
  });

  return (
    <RecipeFormScreen
      form={form}
      isEstimate={draft.isEstimate}
      header={<ScreenHeader title={getText('estimate.reviewTitle')} />}
      footer={
        <FooterButtons
          secondary={{ title: getText('estimate.changeInput'), onPress: changeInputAction.run }}
          primary={{ title: getText('estimate.save'), onPress: saveAction.run }}
        />
      }
      notice={<Notice icon="sparkles-outline" message={getText('estimate.reviewNotice')} />}
    />
  );
}
