import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { findRecord } from '../../db/recordRows';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { createMealDraft, createRecipeDraft } from '../../services/recipes/recipeDraft';
import { RecipeEditorForm } from './RecipeEditorForm';

export function RecipeEditorScreen(props: ScreenProps<'RecipeEditor'>) {
  const { recipeId, fromMeal } = props.route.params;
  const draft = useDatabaseQuery({
    key: ['editedRecipe', props.route.key, recipeId, fromMeal],
    // The form edits a snapshot, which a sync or its own delete must not replace.
    tables: [],
    async read(connection) {
      if (recipeId) return findRecord(connection, 'recipe', recipeId);
      return fromMeal ? createMealDraft(connection, fromMeal) : createRecipeDraft();
    },
  });

  if (draft) return <RecipeEditorForm key={draft.id} {...props} draft={draft} />;
  return (
    <Screen header={<ScreenHeader />}>
      {draft === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="trash-outline"
          title={getText('recipeEditor.missingTitle')}
          message={getText('recipeEditor.missingMessage')}
        />
      )}
    </Screen>
  );
}
