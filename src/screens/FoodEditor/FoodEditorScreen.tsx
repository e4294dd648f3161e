import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { findRecord } from '../../db/recordRows';
import type { FoodDraft } from '../../domain/foodDraft';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { FoodEditorForm } from './FoodEditorForm';

export function FoodEditorScreen(props: ScreenProps<'FoodEditor'>) {
  const { draft: prefill, foodId = prefill?.id, isQuickLabel } = props.route.params;
  const savedFood = useDatabaseQuery({
    key: ['editedFood', props.route.key, foodId],
    // The form edits a snapshot, which a sync or its own delete must not replace.
    tables: [],
    read: async (connection) => (foodId ? findRecord(connection, 'food', foodId) : null),
  });

  if (savedFood === undefined || (foodId && !savedFood && !prefill)) {
    return (
      <Screen header={<ScreenHeader />}>
        {savedFood === undefined ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="trash-outline"
            title={getText('foodEditor.missingTitle')}
            message={getText('foodEditor.missingMessage')}
          />
        )}
      </Screen>
    );
  }

  const draft: FoodDraft = savedFood ?? { source: isQuickLabel ? 'label' : 'custom', ...prefill };
  // A retried lookup changes the reason, and the key then resets the form to the new draft.
  return <FoodEditorForm key={draft.reason} {...props} draft={draft} savedFood={savedFood} />;
}
