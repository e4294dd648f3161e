import { Card } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { NumberField } from '../../components/form/FormField';
import { FooterButtons } from '../../components/layout/FooterButtons';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RecipeFormScreen } from '../../components/recipes/RecipeFormScreen';
import { useRecipeForm } from '../../components/recipes/useRecipeForm';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import type { RecipeDraft } from '../../services/recipes/recipeDraft';
import { showMenu } from '../../stores/dialogStore';
import { useRecipeEditorActions } from './useRecipeEditorActions';

export function RecipeEditorForm(props: ScreenProps<'RecipeEditor'> & { draft: RecipeDraft }) {
  const { draft, route } = props;
  const form = useRecipeForm(draft);
  const { saveAction, logAction, shareAction, duplicateAction, deleteAction } =
    useRecipeEditorActions(props, form, draft);
  const isSaved = route.params.recipeId !== undefined;

  function showOptions(): void {
    showMenu(draft.name, [
      {
        label: getText('recipeEditor.duplicate'),
        icon: 'copy-outline',
        onPress: duplicateAction.run,
      },
      {
        label: getText('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: deleteAction.run,
      },
    ]);
  }

  const headerActions = isSaved && (
    <>
      <IconButton
        icon="qr-code-outline"
        label={getText('shareQr.title')}
        onPress={shareAction.run}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={getText('recipeEditor.options')}
        onPress={showOptions}
      />
    </>
  );

  return (
    <RecipeFormScreen
      form={form}
      isEstimate={draft.isEstimate}
      header={
        <ScreenHeader
          title={getText(isSaved ? 'recipeEditor.editTitle' : 'recipes.new')}
          actions={headerActions}
          hasTwoActions={isSaved}
        />
      }
      footer={
        <FooterButtons
          secondary={{
            title: getText('recipeEditor.logServing'),
            isLoading: logAction.isPending,
            onPress: logAction.run,
          }}
          primary={{
            title: getText('common.save'),
            isLoading: saveAction.isPending,
            onPress: saveAction.run,
          }}
        />
      }
    >
      <Card>
        <NumberField
          control={form.control}
          name="cookedGrams"
          label={getText('recipeEditor.cookedWeight')}
          hint={getText('recipeEditor.cookedWeightHint')}
          suffix={getText('units.g')}
        />
      </Card>
    </RecipeFormScreen>
  );
}
